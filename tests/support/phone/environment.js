const { createRequire } = require('node:module');
const path = require('node:path');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** React Native's Jest environment, with Node's own `fetch` and `require` within reach. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
    this.global.nodeFetch = fetch;
    // The Admin SDK, loaded outside the sandbox, recognises only Node's own Date.
    this.global.Date = Date;
    this.global.requireNodeModule = createRequire(path.resolve('package.json'));
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  // Firestore leaves a 45 s timer after deleteApp, which would keep the worker from exiting.
  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
