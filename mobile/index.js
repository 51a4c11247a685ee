import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from './App';
import { createBackend } from './src/api/backend';
import { device } from './src/device';

const dependencies = {
  backend: createBackend({
    firebaseConfig: Constants.expoConfig.extra.firebase,
    authPersistence: getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  device,
  reportError: console.error,
};

registerRootComponent(() => <App dependencies={dependencies} />);
