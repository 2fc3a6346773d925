import type { ReactNode } from 'react';
import { create } from 'zustand';
import './singleTabGuard.css';

const useTabLock = create(() => ({ isHeld: false }));

let hasOtherTabWritten = false;
addEventListener('storage', () => (hasOtherTabWritten = true), { once: true });

void navigator.locks.request('hushleaf-simulator', () => {
  // The fake device read its state when this page loaded.
  if (hasOtherTabWritten) location.reload();
  else useTabLock.setState({ isHeld: true });
  // The browser releases the lock when the page closes.
  return new Promise(() => {});
});

/** Renders `children` in one tab at a time, because SQLite's browser storage has a single owner. */
export function SingleTabGuard({ children }: { children: ReactNode }) {
  const { isHeld } = useTabLock();
  if (isHeld) return children;
  return (
    <div className="other-tab-notice">
      <h1>Hushleaf is open in another tab</h1>
      <p>Close that tab to continue here.</p>
    </div>
  );
}
