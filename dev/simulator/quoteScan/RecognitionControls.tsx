export function RecognitionControls() {
  return null;
}
