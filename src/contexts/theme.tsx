import { createContext, type ReactNode, use } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '@/stores/preferences';
import { darkColors, lightColors } from '@/theme/colors';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const AppThemeContext = createContext(LIGHT_THEME);

// Not useColorScheme: it reads the media query on each render, which in Chromium can suppress the
// change event for every other subscriber.
const useSystemScheme = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState({ colorScheme }));

interface AppThemeProviderProps {
  /** Overrides the reader's preference for this subtree. */
  appearance?: 'light' | 'dark';
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps) {
  const systemScheme = useSystemScheme().colorScheme;
  const preference = usePreferences((preferences) => preferences.appearance);
  const scheme = appearance ?? (preference === 'system' ? systemScheme : preference);
  return (
    <AppThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </AppThemeContext>
  );
}

export function useAppTheme() {
  return use(AppThemeContext);
}
