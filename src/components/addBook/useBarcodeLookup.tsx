import { isValidIsbn13 } from '@hushleaf/contract/isbn';
import { useRef, useState } from 'react';
import { useServices } from '@/contexts/services';
import { useOpenSheet } from '@/contexts/sheets';
import { playStepHaptic } from '@/hooks/haptics';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/routes';
import { AddBookSheet } from './AddBookSheet';

/** How long the last ISBN must be out of view before it counts as a new scan. */
const RESCAN_INTERVAL_MS = 1_500;

/** Turns the camera's stream of codes into one look-up per book, and opens its outcome. */
export function useBarcodeLookup(navigation: ScreenProps<'ScanBarcode'>['navigation']) {
  const { library, device } = useServices();
  const openSheet = useOpenSheet();
  const [isOtherCodeSeen, setIsOtherCodeSeen] = useState(false);
  const isSheetOpenRef = useRef(false);
  const lastScanRef = useRef({ code: '', seenAt: 0 });

  const lookup = useAction(async (isbn13: string) => {
    lastScanRef.current = { code: isbn13, seenAt: device.clock.now() };
    playStepHaptic();
    const result = await library.lookUpIsbn(isbn13);
    if (!navigation.isFocused()) return;
    if (result.status === 'unavailable') return navigation.replace('ManualEntry', { isbn13 });
    if (result.status === 'owned')
      return navigation.replace('Book', { bookId: result.book.id, isDuplicate: true });
    isSheetOpenRef.current = true;
    openSheet(<AddBookSheet book={result.book} source="scan" />, () => {
      isSheetOpenRef.current = false;
      lastScanRef.current.seenAt = device.clock.now();
    });
  });

  function handleScan(code: string) {
    const lastScan = lastScanRef.current;
    if (code === lastScan.code) {
      const elapsedMs = Math.abs(device.clock.now() - lastScan.seenAt);
      lastScan.seenAt = device.clock.now();
      if (elapsedMs < RESCAN_INTERVAL_MS) return;
    }
    if (isSheetOpenRef.current) return;
    setIsOtherCodeSeen(!isValidIsbn13(code));
    if (isValidIsbn13(code)) lookup.run(code);
  }

  const status = lookup.isPending ? 'lookingUp' : isOtherCodeSeen ? 'notIsbn' : 'scanning';
  return { status, handleScan } as const;
}
