import { device } from '@mapire/mobile/src/device';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { derivePorts } from '../../environment';
import { putWithFetch } from '../../fakes/mediaStore';
import { createDevDependencies } from '../createDevDependencies';
import * as appearance from './appearance';
import { loadBrowserFiles } from './files';
import * as notifications from './notifications';
import * as printing from './printing';
import * as sharing from './sharing';
import * as videos from './videos';

async function putFile(url, { uri }, options) {
  return putWithFetch(url, await (await fetch(uri)).blob(), options);
}

/** The browser preview gets its own version of each device module that needs a phone. */
export async function createBrowserDependencies() {
  return createDevDependencies({
    environment: { host: location.hostname, ports: derivePorts('app', location.port) },
    authPersistence: browserLocalPersistence,
    storage: AsyncStorage,
    device: {
      ...device,
      appearance,
      files: await loadBrowserFiles(),
      notifications,
      printing,
      sharing,
      videos,
    },
    putFile,
  });
}
