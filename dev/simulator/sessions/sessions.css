.home-screen,
.lock-screen {
  background:
    radial-gradient(90% 60% at 100% 100%, #c9607f, transparent),
    radial-gradient(100% 70% at 0 70%, #2b7a8c, transparent), linear-gradient(#191540, #42308a);
  color: #fff;
}
:where(.home-screen, .foreground-app, .app-picker) button,
:where(.status-card) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.foreground-app :is(h2, button),
.app-picker h2,
.status-card strong,
.status-value,
.lock-screen time {
  font-family: Manrope_700Bold, system-ui, sans-serif;
  font-weight: normal;
}
.app-icon {
  flex: none;
  display: grid;
  place-items: center;
  border-radius: 24%;
  background: linear-gradient(135deg, #6200ee, #8a2be2);
}

.home-screen {
  gap: 22px;
  padding: min(68px, 8vh) 20px 18px;
}
.home-grid {
  flex: 1;
  display: grid;
  grid-template-columns: repeat(4, 60px);
  place-content: start space-between;
  row-gap: 18px;
  padding: 0 6px;
}
.home-app {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 5px;
  font-size: 12px;
}
.home-app .app-icon {
  box-shadow: 0 3px 10px rgb(0 0 0 / 25%);
}
.home-app[data-blocked='true'] .app-icon {
  filter: saturate(0.4) brightness(0.5);
}
.home-app:active,
.status-card:active {
  opacity: 0.75;
}
.home-dock {
  display: flex;
  justify-content: center;
  gap: 28px;
  padding: 16px;
  border-radius: 30px;
  background: rgb(255 255 255 / 20%);
}
.home-dock .home-app > span {
  display: none;
}
.home-dock .home-app:last-child .app-icon {
  filter: grayscale(0.9);
}

.foreground-app {
  align-items: center;
  padding: 64px 28px 44px;
  background: #1b1b1f;
  color: #fff;
  font-size: 16px;
  line-height: 24px;
  text-align: center;
}
.foreground-app[data-blocked='true'] {
  background: linear-gradient(#2a0f5c, #0f0a1a);
}
.foreground-app > :is(.app-icon, button) {
  margin-top: auto;
}
.foreground-app h2 {
  margin: 28px 0 12px;
  font-size: 26px;
}
.foreground-app p {
  margin: 0;
  color: #d3c8e8;
  overflow-wrap: anywhere;
  text-wrap: balance;
}
.foreground-app button {
  width: 100%;
  padding: 14px;
  border-radius: 16px;
  background: rgb(255 255 255 / 16%);
}

.status-card {
  box-sizing: border-box;
  width: 100%;
  flex: none;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px 10px 10px;
  border-radius: 16px;
  background: #17141f;
  color: #fff;
  text-align: left;
}
.status-cover {
  flex: none;
  width: 36px;
  aspect-ratio: 2 / 3;
  display: grid;
  place-items: center;
  border-radius: 3px 6px 6px 3px;
  background: #7434d9;
  box-shadow: inset 3px 0 rgb(0 0 0 / 18%);
}
.status-texts {
  flex: 1;
  min-width: 0;
  display: grid;
}
.status-texts > strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.status-texts > span {
  color: #bdb6cc;
  font-size: 0.92em;
}
.status-progress {
  margin-top: 7px;
  border-radius: 3px;
  background: rgb(255 255 255 / 16%);
}
.status-progress > div {
  height: 5px;
  border-radius: inherit;
  background: #955ae9;
}
.status-value {
  color: #c7a6f8;
  font-size: 1.7em;
  font-variant-numeric: tabular-nums;
}
.home-screen > .status-card:first-child {
  padding: 20px;
  gap: 14px;
  border-radius: 24px;
  font-size: 15px;
  line-height: 22px;
}
.home-screen .status-cover {
  width: min(64px, 8vh);
}
.notification {
  background: rgb(255 255 255 / 90%);
  color: #202020;
}
.notification .status-texts > span {
  max-height: 54px;
  overflow: hidden;
  color: inherit;
}

.lock-screen {
  box-sizing: border-box;
  width: 100%;
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 8px;
  border-radius: 20px;
}
.lock-screen time {
  font-size: 24px;
  line-height: 32px;
  text-align: center;
}

.app-picker {
  position: absolute;
  inset: 56px 0 0;
  display: flex;
  flex-direction: column;
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  font-size: 16px;
}
.app-picker header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.app-picker h2 {
  margin: 0;
  font-size: 17px;
}
.app-picker header button {
  width: 88px;
  height: 56px;
  color: var(--accent);
}
.app-picker header button:disabled {
  opacity: 0.45;
  cursor: default;
}
.app-picker p {
  margin: 0 16px 12px;
  color: var(--muted);
  font-size: 13px;
  text-align: center;
}
.app-picker p[data-invalid='true'] {
  color: light-dark(#b00020, #ff7a88);
}
.app-picker-list {
  overflow-y: auto;
  padding: 0 20px 28px;
  scrollbar-width: thin;
}
.app-picker label {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 9px 0;
  border-top: 1px solid var(--control);
  cursor: pointer;
}
.app-picker input {
  width: 20px;
  height: 20px;
  margin-left: auto;
}
