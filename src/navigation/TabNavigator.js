import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { useActiveTripNavigation } from '../hooks/useActiveTripNavigation';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { colors, fonts, spacing } from '../styles/tokens';
import { tabScreens } from './screens';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS = { Home: 'home', Reservations: 'calendar', Earnings: 'wallet', Profile: 'person' };

const Tabs = createBottomTabNavigator();

/** Stays mounted under every signed-in screen, so hooks that navigate from anywhere run here. */
export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useActiveTripNavigation();
  useNotificationTaps();

  const getScreenOptions = ({ route: { name } }) => ({
    headerShown: false,
    title: t(`app.tabs.${name}`),
    tabBarAccessibilityLabel: t(`app.tabs.${name}`),
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  });

  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      {Object.entries(tabScreens).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
});
