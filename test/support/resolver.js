const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Jest takes one resolver, and both React Native and Worklets need theirs.
module.exports = (request, options) => {
  const { defaultResolver } = options;
  const next = (name, nextOptions) => resolveReactNative(name, { ...nextOptions, defaultResolver });
  return resolveWorklets(request, { ...options, defaultResolver: next });
};
