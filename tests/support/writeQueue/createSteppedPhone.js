import { openUserData } from '../../../mobile/src/offline/userData';
import { createLimitedStorage } from '../phone/storage';

const { setImmediate: flushPromises } = jest.requireActual('node:timers/promises');

/**
 * Runs the real write queue one step at a time. Each storage write, file deletion and network call
 * takes two steps, its effect and its reply, so a fault can fall before, between or after them.
 */
export async function createSteppedPhone(server) {
  const fileNames = new Set();
  let storage = createLimitedStorage();
  let app;

  async function startApp() {
    const steps = { disk: [], network: [] };
    const deferEffect = (channel, applyEffect) =>
      new Promise((resolve, reject) => {
        function runEffect() {
          const reply = Promise.resolve().then(applyEffect);
          const addReplyStep = () => steps[channel].unshift({ run: () => resolve(reply), reject });
          reply.then(addReplyStep, addReplyStep);
        }
        steps[channel].push({ run: runEffect, reject });
      });

    const dependencies = {
      storage: {
        getItem: (key) => storage.getItem(key),
        getAllKeys: () => storage.getAllKeys(),
        multiGet: (keys) => storage.multiGet(keys),
        multiSet: (entries) => deferEffect('disk', () => storage.multiSet(entries)),
        multiRemove: (keys) => deferEffect('disk', () => storage.multiRemove(keys)),
      },
      device: {
        files: {
          getFileUri: (name) => (fileNames.has(name) ? `file:///${name}` : null),
          deleteFile: (name) => deferEffect('disk', () => fileNames.delete(name)),
        },
      },
      backend: { call: (name, input) => deferEffect('network', () => server[name](input)) },
      mediaStore: {
        upload: (_file, path) => deferEffect('network', () => `https://media.test/${path}`),
      },
      reportError: jest.fn(),
    };
    const { writeQueue } = await openUserData(dependencies, 'a');
    app = { steps, writeQueue };
    writeQueue.start();
  }

  const takeNetworkStep = (index) =>
    app.steps.network.splice(index % app.steps.network.length, 1)[0];

  await startApp();
  return {
    fileNames,
    flushPromises,
    getQueue: () => app.writeQueue,
    listStorageKeys: () => storage.getAllKeys(),
    hasPendingSteps: () => app.steps.disk.length + app.steps.network.length > 0,
    // AsyncStorage runs its operations in order. The network keeps no order.
    runDiskStep: () => app.steps.disk.shift()?.run(),
    runNetworkStep: (index) => takeNetworkStep(index)?.run(),
    dropNetworkStep: (index) => takeNetworkStep(index)?.reject(new Error('simulated timeout')),
    fillStorage: () => storage.exhaustCapacity(),
    async freeStorage() {
      const entries = await storage.multiGet(await storage.getAllKeys());
      storage = createLimitedStorage();
      await storage.multiSet(entries);
    },
    /** The killed app's pending steps and timers never run. Requires Jest's fake timers. */
    killAndRestart() {
      jest.clearAllTimers();
      return startApp();
    },
  };
}
