import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '@/app/home/home-screen';
import { StatsScreen } from '@/app/stats/stats-screen';
import { Icon, type IconName } from '@/components/ui/icon';
import { SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { TabParamList } from '@/lib/navigation/routes';
import { useTheme } from '@/lib/theme';

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'tertiaryText'} />,
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.tertiaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPOGRAPHY.tabLabel, fontWeight: 'normal' },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: SIZE.tabBar + insets.bottom, paddingTop: SPACING.xxs },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={getTabOptions('Home', 'flag-triangle-right')}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={getTabOptions('Stats', 'chart-column')}
      />
    </Tab.Navigator>
  );
}
