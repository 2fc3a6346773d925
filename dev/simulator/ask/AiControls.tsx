export function AiControls() {
  return null;
}
