import { addEventListener } from 'expo-linking';
import type { Links } from '../links';

export const links: Links = {
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
