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
    // Metro's watcher exits if a directory is removed while it is being scanned.
    blockList: [/[/\\]test-results([/\\]|$)/],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, ...WEB_RESOLUTION },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
});
