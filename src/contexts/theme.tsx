import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { darkColors, lightColors } from '@/theme/colors';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const AppThemeContext = createContext(LIGHT_THEME);

interface AppThemeProviderProps {
  /** Overrides the reader's preference for this subtree. */
  appearance?: 'light' | 'dark';
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps) {
  const systemScheme = useColorScheme();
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
