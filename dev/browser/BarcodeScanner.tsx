export function BarcodeScanner() {
  return null;
}
