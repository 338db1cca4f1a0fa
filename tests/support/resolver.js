const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

// Firestore's browser transport needs XMLHttpRequest, so tests load its Node build.
// @firebase/auth keeps its React Native build, which exports getReactNativePersistence.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth)|uuid$)/;

module.exports = function resolveModule(request, options) {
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
