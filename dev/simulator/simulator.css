.simulator {
  color-scheme: light dark;
  --surface: light-dark(#fcfcfc, #1e1c24);
  --control: light-dark(#ece9f2, #322f3b);
  --muted: light-dark(#5d5968, #aaa5b6);
  --accent: light-dark(#7434d9, #b388f5);
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: light-dark(#e8e5ef, #131118);
  color: light-dark(#202020, #fff);
  font:
    13px/18px Manrope_500Medium,
    system-ui,
    sans-serif;
  accent-color: var(--accent);
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: clip;
  border-radius: 44px;
  box-shadow:
    0 0 0 7px #26232d,
    0 18px 48px rgb(0 0 0 / 30%);
}
.phone-layer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
}
.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: 48px;
  display: flex;
  align-items: center;
  gap: 7px;
  padding: 0 32px;
  font:
    14px Manrope_600SemiBold,
    system-ui,
    sans-serif;
  pointer-events: none;
}
.status-bar > span {
  flex: 1;
}
.panel {
  width: 320px;
  max-height: min(858px, 100vh - 18px);
  overflow-y: auto;
  scrollbar-width: thin;
}
.panel-section {
  margin-bottom: 8px;
  break-inside: avoid;
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  gap: 6px;
  padding: 10px 12px 12px;
  border-radius: 14px;
  background: var(--surface);
}
.panel-section > h2,
.panel-section > p {
  width: 100%;
  margin: 0;
}
.panel-section > h2 {
  color: var(--muted);
  font:
    11px/16px Manrope_700Bold,
    system-ui,
    sans-serif;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.panel-button,
.panel-select select {
  padding: 6px 10px;
  border: 0;
  border-radius: 9px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel-button {
  flex: auto;
}
.panel-button:hover:enabled {
  color: var(--accent);
}
.panel-button:disabled {
  opacity: 0.45;
  cursor: default;
}
.panel-checkbox,
.panel-select {
  display: flex;
  align-items: center;
  gap: 2px;
}
.panel-select {
  width: 100%;
  justify-content: space-between;
}
.panel-handle {
  display: none;
}
.system-backdrop {
  align-items: center;
  justify-content: center;
  background: rgb(0 0 0 / 50%);
}
.system-dialog {
  box-sizing: border-box;
  width: 290px;
  max-height: 85%;
  overflow-y: auto;
  display: grid;
  gap: 10px;
  padding: 20px;
  border-radius: 22px;
  background: var(--surface);
  font-size: 15px;
  line-height: 21px;
}
.system-dialog > h2 {
  margin: 0;
  font:
    17px/24px Manrope_700Bold,
    system-ui,
    sans-serif;
}
.system-dialog > p {
  margin: 0;
  color: var(--muted);
}
.system-dialog .panel-button {
  padding: 12px;
  border-radius: 14px;
}
.system-dialog .panel-checkbox {
  gap: 8px;
}
.date-picker {
  margin: 12px 0;
  padding: 14px 20px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#efe6fc, #2a2038);
  font:
    24px Manrope_700Bold,
    system-ui,
    sans-serif;
}

@media (min-width: 1180px) {
  .panel {
    width: 648px;
  }
  .panel > .panel-columns {
    columns: 2;
    column-gap: 8px;
  }
}

@media (max-width: 759.98px) {
  .phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }
  .panel {
    position: absolute;
    inset: 0 0 0 auto;
    box-sizing: border-box;
    max-width: 100%;
    max-height: none;
    padding: 8px 16px 8px 8px;
    background: var(--control);
    box-shadow: 0 0 32px rgb(0 0 0 / 40%);
  }
  .simulator[data-panel-open='false'] .panel {
    display: none;
  }
  .panel-handle {
    display: block;
    position: absolute;
    top: 45%;
    right: 0;
    width: 14px;
    height: 56px;
    padding: 0;
    border: 0;
    border-right: 4px solid var(--accent);
    background: none;
    opacity: 0.5;
    cursor: pointer;
  }
}

/* Focusing a field of a sheet that is sliding in would scroll these `overflow: hidden` views. */
.phone [aria-modal] > div,
.phone div:has(> [aria-modal]) {
  overflow: clip !important;
}
