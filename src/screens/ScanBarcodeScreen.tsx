import { Screen } from '@/components/ui/Screen';

export function ScanBarcodeScreen() {
  return <Screen title="ScanBarcode">{null}</Screen>;
}
