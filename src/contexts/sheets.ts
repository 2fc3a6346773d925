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

export const [CurrentSheetContext, useCurrentSheet] = createRequiredContext<{
  isClosing: boolean;
  closeSheet(): void;
}>('CurrentSheetContext');
