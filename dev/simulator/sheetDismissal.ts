import { common } from '@/i18n/en/common';

/** Returns the backdrop of each open sheet, topmost first. */
function listBackdrops(): HTMLElement[] {
  return [
    ...document.querySelectorAll<HTMLElement>(`[aria-label="${common.closeSheet}"]`),
  ].reverse();
}

/** Makes Escape and the browser's Back button close sheets, as Android's back button does. */
export function registerSheetDismissal(): void {
  addEventListener('popstate', () => listBackdrops().forEach((backdrop) => backdrop.click()));
  // Text inputs stop the propagation of key events.
  addEventListener('keydown', ({ key }) => key === 'Escape' && listBackdrops()[0]?.click(), {
    capture: true,
  });
}
