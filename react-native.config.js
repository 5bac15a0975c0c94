// Each of these packages serves one platform; see the `.android` files in src/services/native/.
module.exports = {
  dependencies: {
    'react-native-compass-heading': { platforms: { android: null } },
    'react-native-sensors': { platforms: { ios: null } },
    'react-native-share': { platforms: { ios: null } },
  },
};
