import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  isOnboardingDone: boolean;
  shelfLayout: 'spines' | 'list';
}

/** Hydrated by `App` before the first screen. Change values with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', isOnboardingDone: false, shelfLayout: 'spines' }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
