import { createContext, type ReactNode, use, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '@/stores/preferences';
import { darkColors, lightColors } from '@/theme/colors';

const LIGHT_THEME = { colors: lightColors, isDark: false };
const DARK_THEME = { colors: darkColors, isDark: true };

const AppThemeContext = createContext(LIGHT_THEME);

// react-native-web's useColorScheme resubscribes on every render, and can miss a change.
function subscribeToAppearance(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

interface AppThemeProviderProps {
  /** Overrides the reader's preference for this subtree. */
  appearance?: 'light' | 'dark';
  children: ReactNode;
}

export function AppThemeProvider({ appearance, children }: AppThemeProviderProps) {
  const systemScheme = useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme(),
  );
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
