import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './src/components/CrashBoundary';
import { COLORS } from './src/config/theme';
import { DeviceContext } from './src/context/DeviceContext';
import LanguageProvider from './src/context/LanguageProvider';
import StoreProvider from './src/context/StoreProvider';
import useAppFonts from './src/hooks/useAppFonts';
import RootNavigator from './src/navigation/RootNavigator';

const App = ({ device }) => {
  const areFontsSettled = useAppFonts();

  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <SafeAreaProvider>
          <LanguageProvider>
            <StoreProvider>
              <CrashBoundary>{areFontsSettled && <RootNavigator />}</CrashBoundary>
            </StoreProvider>
          </LanguageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});

export default App;
