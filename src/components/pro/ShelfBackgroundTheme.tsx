import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { AppThemeProvider } from '@/contexts/theme';
import type { Background } from '@/domain/pro/background';
import { useActiveBackground } from '@/hooks/queries/proQueries';

/** These keep the reader's theme. The light theme's scrims would wash out the others. */
const LIGHT_BACKGROUNDS: Background['name'][] = ['none', 'forest', 'dunes', 'waves'];

function requiresDarkTheme(background: Background | null): boolean {
  return background !== null && !LIGHT_BACKGROUNDS.includes(background.name);
}

interface BackgroundThemeProps {
  background: Background | null;
  children: ReactNode;
}

export function BackgroundTheme({ background, children }: BackgroundThemeProps) {
  return (
    <AppThemeProvider appearance={requiresDarkTheme(background) ? 'dark' : undefined}>
      {children}
    </AppThemeProvider>
  );
}

/** Gives Library, and the status bar above it, the theme that suits the shelf background. */
export function ShelfBackgroundTheme({ children }: { children: ReactNode }) {
  const background = useActiveBackground();
  const isFocused = useIsFocused();
  return (
    <BackgroundTheme background={background}>
      {isFocused && requiresDarkTheme(background) && <StatusBar style="light" />}
      {children}
    </BackgroundTheme>
  );
}
