import { device } from '@mapire/mobile/src/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { derivePorts } from '../../environment';
import { createDevDependencies } from '../createDevDependencies';
import { putFile } from './putFile';
import { relayPushes } from './relayPushes';

export async function createPhoneDependencies() {
  // On a phone, localhost is the phone. The emulators run where Expo runs.
  const [host, port] = Constants.expoConfig.hostUri.split(':');
  const environment = { host, ports: derivePorts('app', port) };
  const authPersistence = getReactNativePersistence(AsyncStorage);

  const dependencies = createDevDependencies({
    environment,
    authPersistence,
    storage: AsyncStorage,
    device,
    putFile,
  });
  relayPushes(environment, dependencies.backend.auth);
  return dependencies;
}
