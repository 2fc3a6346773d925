import { AppState } from 'react-native';
import type { Lifecycle } from '../lifecycle';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
