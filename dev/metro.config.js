const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const WEB_RESOLUTION = {
  preferNativePlatform: false,
  mainFields: ['browser', 'module', 'main'],
  unstable_conditionNames: [],
};

// The only mapped module is the renderer.
module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '..')), {
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, ...WEB_RESOLUTION },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
});
