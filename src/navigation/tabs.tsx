import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, type IconName } from '../components/ui';
import { maxFontScale, spacing } from '../theme';
import type { TabParamList } from './types';

export const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS = {
  Jobs: 'briefcase',
  Buildings: 'business',
  Suppliers: 'people',
  Attendance: 'calendar',
  Profile: 'person-circle',
} as const satisfies Record<keyof TabParamList, IconName>;

type GetTabOptions = (props: { route: { name: keyof TabParamList } }) => BottomTabNavigationOptions;

/** Returns the `screenOptions` of a role's tab navigator. */
export function useTabOptions(): GetTabOptions {
  const insets = useSafeAreaInsets();
  return ({ route: { name } }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: name,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: spacing.xs / 2 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={focused ? 'primary' : 'secondary'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="tag"
        color={focused ? 'primary' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.fixed}
      >
        {name}
      </AppText>
    ),
  });
}
