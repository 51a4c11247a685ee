import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { BRAND_COLORS, FONTS, TEXT_STYLES } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { useQueuedItems } from '../context/UserContext';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { TAB_ROUTES } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const badgeCounts = {
    Reports: useQueuedItems(({ kind }) => kind === 'report').length,
    Chat: useUnreadMessageCount(),
  };

  function buildTabOptions({ name, icon, focusedIcon }) {
    const label = t(`common.tabs.${name}`);
    const badgeCount = badgeCounts[name];
    return {
      title: label,
      tabBarAccessibilityLabel: badgeCount
        ? t('common.tabWithBadge', { label, badgeCount })
        : label,
      tabBarBadge: badgeCount || undefined,
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? focusedIcon : icon} size="lg" color={color} />
      ),
    };
  }

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TAB_ROUTES.map((route) => (
        <Tabs.Screen
          key={route.name}
          name={route.name}
          getComponent={route.getComponent}
          options={buildTabOptions(route)}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { elevation: 0 },
  label: { ...TEXT_STYLES.badge, fontFamily: FONTS.semibold, fontWeight: 'normal' },
  badge: {
    fontFamily: FONTS.bold,
    fontSize: TEXT_STYLES.badge.fontSize,
    color: BRAND_COLORS.white,
  },
});
