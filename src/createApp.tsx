import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/DialogHost';
import { ToastHost } from './components/ToastHost';
import { DataProvider } from './data/DataProvider';
import { usePreferences } from './data/preferences';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/account/CrashBoundary';
import { LaunchGate } from './screens/account/LaunchGate';
import { ServicesContext, type Services } from './services';
import { useTheme } from './theme';
import { FONT_FILES } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

const ThemedStatusBar = () => <StatusBar style={useTheme().dark ? 'light' : 'dark'} />;

function Interface() {
  const { locale, theme } = usePreferences();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);

  if (!fontsLoaded && !fontError) return null;
  return (
    <ThemeProvider choice={theme}>
      <ThemedStatusBar />
      <CrashBoundary>
        <LaunchGate>
          <RootNavigator />
        </LaunchGate>
      </CrashBoundary>
      <DialogHost />
      <ToastHost />
    </ThemeProvider>
  );
}

/** The root component, over the services that an entry point hands in. */
export function createApp(services: Services) {
  // The launch gate lifts the splash screen once it knows which screen comes first.
  void preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <DataProvider>
                <Interface />
              </DataProvider>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
