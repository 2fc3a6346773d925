import type { Links } from '@/platform/links';

export function createFakeLinks() {
  const listeners = new Set<(url: string) => void>();
  const links: Links = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...links,
    /** Returns whether a running app received `url`. */
    deliverUrl(url: string): boolean {
      listeners.forEach((listener) => listener(url));
      return listeners.size > 0;
    },
  };
}
