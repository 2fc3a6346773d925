import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { StatsScreen } from '@/screens/StatsScreen';
import { durationsMs } from '@/theme/metrics';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();
const TAB_ICONS = { Library: 'library', Stats: 'stats-chart' } as const;

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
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
