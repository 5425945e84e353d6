import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/display/Icon';
import { FONTS } from '../constants/tokens';
import { useTheme } from '../theme/ThemeProvider';
import { TAB_ROUTES } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      {TAB_ROUTES.map(({ name, component, tabIcons }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tabIcons.active : tabIcons.inactive}
                color={focused ? 'primary' : 'muted'}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { elevation: 0 },
  // Lets the longest label fit at 320 dp.
  label: {
    fontFamily: FONTS.medium,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 16,
    marginHorizontal: -6,
    maxWidth: 90,
  },
});
