import {
  BottomTabBar,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { ThemeProvider, useTheme } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackgroundTheme } from '@/components/pro/ShelfBackgroundTheme';
import { Icon } from '@/components/ui/Icon';
import { useAppTheme } from '@/contexts/theme';
import { useActiveBackground } from '@/hooks/queries/proQueries';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { StatsScreen } from '@/screens/StatsScreen';
import { durationsMs } from '@/theme/metrics';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_ICONS = { Library: 'library', Stats: 'stats-chart' } as const;

function ThemedTabBar(props: BottomTabBarProps) {
  const { background, border } = useAppTheme().colors;
  const theme = useTheme();
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, card: background, border } }}>
      <BottomTabBar {...props} />
    </ThemeProvider>
  );
}

/** Below Library, the tab bar takes the theme of the shelf background. */
function TabBar(props: BottomTabBarProps) {
  const background = useActiveBackground();
  const { routes, index } = props.state;
  return (
    <BackgroundTheme background={routes[index]?.name === 'Library' ? background : null}>
      <ThemedTabBar {...props} />
    </BackgroundTheme>
  );
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        animation: 'fade',
        transitionSpec: { animation: 'timing', config: { duration: durationsMs.tab } },
        tabBarShowLabel: false,
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarIconStyle: { flex: 1 },
        tabBarLabelPosition: 'below-icon',
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={25}
            color={focused ? 'accentText' : 'mutedText'}
          />
        ),
      })}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
    </Tab.Navigator>
  );
}
