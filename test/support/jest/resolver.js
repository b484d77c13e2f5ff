const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/**
 * Selects the source build of @gorhom/bottom-sheet, as Metro does. The worklets of its CommonJS
 * build capture the whole `react-native` module, which loads native modules that Jest lacks.
 */
function selectBottomSheetSource(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    packageFilter: selectBottomSheetSource,
    defaultResolver: (modulePath, nestedOptions) =>
      resolveReactNative(modulePath, {...nestedOptions, defaultResolver: options.defaultResolver}),
  });
};
