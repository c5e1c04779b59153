import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GuidesScreen } from '@/app/guides/guides-screen';
import { HomeScreen } from '@/app/home/home-screen';
import { LogScreen } from '@/app/log/log-screen';
import { SocialScreen } from '@/app/social/social-screen';
import { StatsScreen } from '@/app/stats/stats-screen';
import { Icon, type IconName } from '@/components/ui/icon';
import { SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useUnreadTotals } from '@/lib/data/threads';
import type { TabParamList } from '@/lib/navigation/routes';
import { ScreenActivity } from '@/lib/navigation/screen-activity';
import { useReminderNavigation } from '@/lib/reminders/use-reminder-navigation';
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
  const { threadCount: unreadCount } = useUnreadTotals();
  useReminderNavigation();

  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenActivity>{children}</ScreenActivity>}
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
        name="Log"
        component={LogScreen}
        options={getTabOptions('Log', 'notebook-text')}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={getTabOptions('Stats', 'chart-column')}
      />
      <Tab.Screen
        name="Guides"
        component={GuidesScreen}
        options={getTabOptions('Guides', 'circle-play')}
      />
      <Tab.Screen
        name="Social"
        component={SocialScreen}
        options={{
          ...getTabOptions('Fairway', 'users'),
          tabBarBadge: unreadCount > 0 ? unreadCount : undefined,
          tabBarBadgeStyle: {
            top: -SPACING.xs,
            end: -SPACING.sm,
            color: colors.brandShadow,
            backgroundColor: colors.flag,
            fontSize: TYPOGRAPHY.caption.fontSize,
            fontWeight: TYPOGRAPHY.caption.fontWeight,
            outlineWidth: 2 * SIZE.border,
            outlineStyle: 'solid',
            outlineColor: colors.card,
          },
          tabBarAccessibilityLabel: unreadCount > 0 ? `Fairway, ${unreadCount} unread` : undefined,
        }}
      />
    </Tab.Navigator>
  );
}
