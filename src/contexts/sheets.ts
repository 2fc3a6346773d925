import type { ReactElement } from 'react';
import { createRequiredContext } from './createRequiredContext';

/**
 * Shows `sheet`, a component that renders `<Sheet>`, above every screen and earlier sheet. Its
 * props are fixed at the call, so it reads changing data through hooks. `onClose` runs once,
 * however the sheet closes. The returned function closes it.
 */
export type OpenSheet = (sheet: ReactElement, onClose?: () => void) => () => void;

export const [OpenSheetContext, useOpenSheet] =
  createRequiredContext<OpenSheet>('OpenSheetContext');

/** Closes every sheet and returns true, unless one holds unsaved input or running work. */
export const [DismissSheetsContext, useDismissSheets] =
  createRequiredContext<() => boolean>('DismissSheetsContext');

export const [CurrentSheetContext, useCurrentSheet] = createRequiredContext<{
  isClosing: boolean;
  closeSheet(): void;
  setIsGuarded(isGuarded: boolean): void;
}>('CurrentSheetContext');
