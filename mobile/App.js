import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toast } from './src/components/Toast';
import { FONT_ASSETS } from './src/constants/fonts';
import { DependenciesContext } from './src/context/DependenciesContext';
import { NetworkProvider } from './src/context/NetworkContext';
import { StoreProvider } from './src/context/StoreContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { i18n } from './src/locales/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

/** `dependencies` is `{ backend, storage, device, reportError }` and the optional providers. */
export function App({ dependencies }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ToastProvider>
                <NetworkProvider>
                  <StoreProvider scope="device" keyPrefix="device:">
                    <ThemeProvider>
                      <ErrorBoundary>
                        {(areFontsLoaded || fontError) && <RootNavigator />}
                      </ErrorBoundary>
                      <Toast />
                    </ThemeProvider>
                  </StoreProvider>
                </NetworkProvider>
              </ToastProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DependenciesContext>
  );
}
