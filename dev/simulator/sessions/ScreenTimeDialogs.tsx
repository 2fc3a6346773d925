export function ScreenTimeDialogs() {
  return null;
}
