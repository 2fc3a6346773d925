import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import {
  CurrentSheetContext,
  DismissSheetsContext,
  type OpenSheet,
  OpenSheetContext,
} from '@/contexts/sheets';
import { durationsMs } from '@/theme/metrics';

interface SheetEntry {
  id: number;
  element: ReactElement;
  isClosing: boolean;
  closeSheet(): void;
  setIsGuarded(isGuarded: boolean): void;
}

/** Renders the stack of open sheets above `children`. Only the top layer is accessible. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextIdRef = useRef(0);
  const openSheetsRef = useRef(new Set<{ isGuarded: boolean; closeSheet(): void }>());

  const openSheet = useCallback<OpenSheet>((element, onClose) => {
    const id = nextIdRef.current++;
    const sheet = { isGuarded: false, closeSheet };
    const setIsGuarded = (isGuarded: boolean) => void (sheet.isGuarded = isGuarded);
    openSheetsRef.current.add(sheet);
    function closeSheet() {
      if (!openSheetsRef.current.delete(sheet)) return;
      Keyboard.dismiss();
      setEntries((current) =>
        current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      );
      setTimeout(
        () => setEntries((current) => current.filter((entry) => entry.id !== id)),
        durationsMs.sheet,
      );
      onClose?.();
    }
    Keyboard.dismiss();
    toast.dismiss();
    setEntries((current) => [
      ...current,
      { id, element, isClosing: false, closeSheet, setIsGuarded },
    ]);
    return closeSheet;
  }, []);

  const dismissSheets = useCallback(() => {
    const openSheets = [...openSheetsRef.current];
    if (openSheets.some((sheet) => sheet.isGuarded)) return false;
    openSheets.forEach((sheet) => sheet.closeSheet());
    return true;
  }, []);

  const topEntry = entries.filter((entry) => !entry.isClosing).pop();
  return (
    <OpenSheetContext value={openSheet}>
      {/* A collapsable view would reparent the native screens whenever `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.content}>
        <DismissSheetsContext value={dismissSheets}>{children}</DismissSheetsContext>
      </View>
      {entries.map((entry) => (
        <View
          key={entry.id}
          aria-hidden={entry !== topEntry}
          style={[styles.layer, entry.isClosing && styles.closingLayer]}
        >
          <CurrentSheetContext value={entry}>{entry.element}</CurrentSheetContext>
        </View>
      ))}
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Absorbs the second tap of a double tap, which would otherwise reach the screen below.
  closingLayer: { pointerEvents: 'box-only' },
});
