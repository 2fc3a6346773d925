export function SessionSections() {
  return null;
}
