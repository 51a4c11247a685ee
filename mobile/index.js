import { readFirebaseConfig } from '@mapire/domain/configuration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './App';
import { createBackend } from './src/api/backend';
import { device } from './src/device';
import { startCrashReporting } from './src/device/crashReporting';

const settings = Constants.expoConfig.extra;

const dependencies = {
  reportError: startCrashReporting(settings.SENTRY_DSN),
  backend: createBackend({
    firebaseConfig: readFirebaseConfig(settings),
    authPersistence: getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  device,
};

registerRootComponent(() => <App dependencies={dependencies} />);
