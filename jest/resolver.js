const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** These packages must load their Node builds, so that msw can intercept requests. */
const NODE_PACKAGES = /^(msw|@mswjs\/|axios)/;

module.exports = (request, options) => {
  if (NODE_PACKAGES.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
