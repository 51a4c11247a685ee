import { createBackend } from '@mapire/mobile/src/api/backend';
import { connectEmulators } from '../connectEmulators';
import { FIREBASE_CONFIG, getMediaBaseUrl } from '../environment';
import { createFakeCardTokenizer } from '../fakes/cardTokenizer';
import { createFakeMediaStore } from '../fakes/mediaStore';

/** Returns the dependencies of `App` for the emulators and the fake providers. */
export function createDevDependencies({
  environment,
  appName,
  authPersistence,
  storage,
  device,
  putFile,
}) {
  const backend = createBackend({
    firebaseConfig: FIREBASE_CONFIG,
    authPersistence,
    appName,
  });
  connectEmulators(backend, environment);

  return {
    backend,
    storage,
    device,
    mediaStore: createFakeMediaStore(getMediaBaseUrl(environment), putFile),
    cardTokenizer: createFakeCardTokenizer(),
    reportError: console.error,
  };
}
