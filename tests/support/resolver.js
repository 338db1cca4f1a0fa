const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// @firebase/auth keeps its React Native build, which exports getReactNativePersistence.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth)|uuid$)/;

module.exports = function resolveModule(request, options) {
  // The browser build uses WebChannel, as a phone does, but over fetch instead of XMLHttpRequest.
  // The Node build uses gRPC, whose streams the emulator corrupts during concurrent writes.
  if (request === '@firebase/firestore') {
    return resolveReactNativeModule(request, { ...options, conditions: ['browser', 'require'] });
  }
  if (NODE_BUILD_PATTERN.test(request)) {
    const conditions = ['node', 'require', 'default'];
    return resolveReactNativeModule(request, { ...options, conditions });
  }
  if (`${options.basedir} ${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveReactNativeModule(request, { ...options, extensions });
  }
  return resolveReactNativeModule(request, options);
};
