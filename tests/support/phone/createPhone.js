import { randomUUID } from 'node:crypto';
import { App } from '@mapire/mobile/App';
import { device } from '@mapire/mobile/src/device';
import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createDevDependencies } from '../../../dev/mobile/createDevDependencies';
import { putFile } from '../../../dev/mobile/phone/putFile';
import { TEST_ENVIRONMENT } from '../../../dev/runtime/testEnvironment';
import { createGestures } from './gestures';
import { createPhoneNetwork } from './network';
import { createLimitedStorage } from './storage';

/**
 * A phone with its own storage and connection, which outlive the app's process.
 * `dependencyOverrides` replaces dependencies of `App`.
 */
export function createPhone(dependencyOverrides) {
  const storage = createLimitedStorage();
  const network = createPhoneNetwork();
  const appName = randomUUID();
  let stopProcess = null;

  const phone = {
    storage,
    network,
    /** The Testing Library queries of the running app. */
    screen: null,
    reportedErrors: [],
    ...createGestures(() => phone.screen),

    launchApp() {
      const host = `${randomUUID()}.localhost`;
      const detachHost = network.attachHost(host);
      const processStorage = { ...storage };
      const dependencies = {
        ...createDevDependencies({
          environment: { ...TEST_ENVIRONMENT, host },
          appName,
          authPersistence: getReactNativePersistence(processStorage),
          storage: processStorage,
          device: { ...device, network: network.deviceModule },
          putFile,
        }),
        reportError: (error) => phone.reportedErrors.push(error),
        ...dependencyOverrides,
      };
      phone.screen = render(<App dependencies={dependencies} />);

      stopProcess = async () => {
        // A killed process runs no clean-up, so nothing that unmounting triggers may be saved.
        Object.keys(processStorage).forEach(
          (method) => (processStorage[method] = () => new Promise(() => {})),
        );
        detachHost();
        phone.screen.unmount();
        // Not awaited: it never settles when Auth was still starting.
        deleteApp(dependencies.backend.app);
      };
    },

    async killApp() {
      await stopProcess?.();
      stopProcess = null;
    },

    async restartApp() {
      await phone.killApp();
      phone.launchApp();
    },

    goOffline: () => act(async () => network.setOnline(false)),
    goOnline: () => act(async () => network.setOnline(true)),
  };
  return phone;
}
