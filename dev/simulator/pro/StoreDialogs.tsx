export function StoreDialogs() {
  return null;
}
