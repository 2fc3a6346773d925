import { type ReactNode, useCallback } from 'react';
import { type OpenSheet, OpenSheetContext, useOpenSheet } from '@/contexts/sheets';
import { AppThemeProvider } from '@/contexts/theme';

/** Applies the dark theme to `children` and to every sheet that they open. */
export function DarkAppearance({ children }: { children: ReactNode }) {
  const openSheet = useOpenSheet();
  const openDarkSheet = useCallback<OpenSheet>(
    (sheet, onClose) => openSheet(<DarkAppearance>{sheet}</DarkAppearance>, onClose),
    [openSheet],
  );
  return (
    <AppThemeProvider appearance="dark">
      <OpenSheetContext value={openDarkSheet}>{children}</OpenSheetContext>
    </AppThemeProvider>
  );
}
