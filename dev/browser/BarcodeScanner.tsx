import { useState } from 'react';
import type { BarcodeScannerProps } from '@/platform/platformComponents';
import './barcodeScanner.css';

const SAMPLE_CODES = {
  'Known book': '9780451529176',
  'Unknown ISBN': '9780000000002',
  'Not a book': '2001234567893',
};

/** Stands in for the camera: the person at the browser picks or types the code in view. */
export function BarcodeScanner({ isTorchOn, onScan }: BarcodeScannerProps) {
  const [typedCode, setTypedCode] = useState('');

  /** A camera reports a code on every frame in which it is in view. */
  function reportCode(code: string) {
    onScan(code);
    onScan(code);
  }

  return (
    <div className="barcode-scanner" data-torch={isTorchOn}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          reportCode(typedCode.replace(/\D/g, ''));
        }}
      >
        <input
          aria-label="Barcode digits"
          placeholder="Type 13 digits"
          inputMode="numeric"
          required
          value={typedCode}
          onChange={({ target }) => setTypedCode(target.value)}
        />
        <button>Scan</button>
      </form>
      <div className="barcode-label" />
      <div role="group" aria-label="Barcode in view">
        {Object.entries(SAMPLE_CODES).map(([label, code]) => (
          <button key={code} title={code} onClick={() => reportCode(code)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
