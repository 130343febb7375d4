import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { COLORS, FONTS } from '../config/theme';
import useMeasuredSize from '../hooks/useMeasuredSize';
import DemoScreen from '../screens/DemoScreen';
import RideScreen from '../screens/RideScreen';
import SettingsScreen from '../screens/SettingsScreen';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Ride', component: RideScreen, icon: 'navigation', labelKey: 'ride' },
  { name: 'Demo', component: DemoScreen, icon: 'play-circle', labelKey: 'demo' },
  { name: 'Settings', component: SettingsScreen, icon: 'sliders', labelKey: 'settings' },
];

// The default heights clip Thai marks in portrait, and are below the minimum touch target in landscape.
const TAB_BAR_HEIGHT_PT = { portrait: 56, landscape: 49 };

// The default button has no pressed state on iOS.
const renderTabButton = ({ children, role, style, onPress, 'aria-label': label, 'aria-selected': isSelected }) => (
  <Touchable role={role} label={label} aria-selected={isSelected} style={style} onPress={onPress}>
    {children}
  </Touchable>
);

const TabNavigator = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const isLandscape = width > height;

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: COLORS.accent,
    tabBarInactiveTintColor: COLORS.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarButton: renderTabButton,
    tabBarLabelPosition: isLandscape ? 'beside-icon' : 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: TAB_BAR_HEIGHT_PT[isLandscape ? 'landscape' : 'portrait'] + insets.bottom },
  };

  return (
    <View style={styles.navigator} onLayout={handleLayout}>
      <Tab.Navigator screenOptions={screenOptions}>
        {TABS.map(({ name, component, icon, labelKey }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(labelKey),
              tabBarAccessibilityLabel: t(labelKey),
              tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
            }}
          />
        ))}
      </Tab.Navigator>
    </View>
  );
};

const styles = StyleSheet.create({
  navigator: { flex: 1 },
  label: { fontFamily: FONTS.medium, fontWeight: 'normal', fontSize: 12, lineHeight: 20 },
});

export default TabNavigator;
