import type { ReactNode } from 'react';

export function SessionFrame({ children }: { children: ReactNode }) {
  return children;
}
