.barcode-scanner {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: minmax(0, 1fr) auto minmax(0, 1fr) / minmax(0, 1fr);
  padding: 12px;
  background: radial-gradient(circle, #35564c, #121c19);
}
.barcode-scanner[data-torch='true'] {
  background: radial-gradient(circle, #6fa291, #1c2d28);
}
.barcode-scanner form,
.barcode-scanner [role='group'] {
  display: flex;
  gap: 6px;
}
.barcode-scanner form {
  align-self: start;
  margin-right: 52px;
}
.barcode-scanner [role='group'] {
  align-self: end;
}
.barcode-scanner :is(button, input) {
  flex: auto;
  min-width: 44px;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 12px;
  background: #0a0a0a;
  color: #ffffff;
  font:
    13px Manrope_600SemiBold,
    system-ui,
    sans-serif;
}
.barcode-scanner input {
  width: 100px;
  flex-grow: 9;
}
.barcode-scanner input::placeholder {
  color: #a3a3a3;
}
.barcode-scanner button {
  cursor: pointer;
}
.barcode-label {
  justify-self: center;
  width: 160px;
  height: 76px;
  border: 14px solid #f7f4ec;
  border-radius: 4px;
  background:
    repeating-linear-gradient(90deg, #111 0 2px, transparent 2px 7px),
    repeating-linear-gradient(90deg, #111 0 3px, transparent 3px 17px),
    repeating-linear-gradient(90deg, #111 0 1px, #f7f4ec 1px 11px);
}
