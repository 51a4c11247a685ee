const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// The app gets Firebase's React Native build, as it does from Metro.
module.exports = function resolveModule(request, options) {
  const conditions = /^@?firebase\//.test(request)
    ? ['require', 'react-native', 'default']
    : options.conditions;
  return resolveWithWorklets(request, {
    ...options,
    conditions,
    defaultResolver: (path, pathOptions) =>
      resolveForReactNative(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
};
