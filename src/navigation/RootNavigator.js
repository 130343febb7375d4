import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { COLORS } from '../config/theme';
import { useDevice } from '../context/DeviceContext';
import RearDisplayScreen from '../screens/RearDisplayScreen';
import ResetSettingsScreen from '../screens/ResetSettingsScreen';
import SafetyNoticeScreen from '../screens/SafetyNoticeScreen';
import SetupCheckScreen from '../screens/SetupCheckScreen';
import { selectSettings } from '../store/settingsSlice';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.accent, background: COLORS.background, card: COLORS.tabBar, border: COLORS.border },
};

// No `orientation` option: it would override expo-screen-orientation on iOS and overwrite it on Android.
const REAR_DISPLAY_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'fade',
  gestureEnabled: false,
  navigationBarHidden: true,
  autoHideHomeIndicator: true,
};

// iOS detaches the root view under a full-screen modal, so the root provider's insets do not follow a rotation.
const renderWithOwnInsets = ({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>;

const RootNavigator = () => {
  const { screen } = useDevice();
  const isAcknowledged = useSelector((state) => selectSettings(state).safetyAcknowledged);

  return (
    <NavigationContainer theme={THEME} onReady={screen.hideSplash}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isAcknowledged ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RearDisplay" component={RearDisplayScreen} options={REAR_DISPLAY_OPTIONS} layout={renderWithOwnInsets} />
            <Stack.Screen name="SetupCheck" component={SetupCheckScreen} />
            <Stack.Screen name="SafetyReview" component={SafetyNoticeScreen} />
            <Stack.Screen
              name="ResetSettings"
              component={ResetSettingsScreen}
              options={{ presentation: 'transparentModal', animation: 'fade' }}
            />
          </>
        ) : (
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
