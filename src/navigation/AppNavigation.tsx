import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { SessionFrame } from '@/components/sessions/SessionFrame';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastArea } from '@/components/ui/ToastHost';
import { useAppTheme } from '@/contexts/theme';
import { LinkHandler } from './LinkHandler';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const { colors, isDark } = useAppTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, text, accentText } = colors;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background,
        border,
        text,
        card: background,
        primary: accentText,
      },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <SheetHost>
        <SessionFrame>
          <ToastArea>
            <RootNavigator />
          </ToastArea>
        </SessionFrame>
        <BackgroundTasks />
        <LinkHandler />
      </SheetHost>
    </NavigationContainer>
  );
}
