// Each of these libraries is used, and therefore linked, on one platform only.
module.exports = {
  dependencies: {
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
    'react-native-maps': { platforms: { android: null } },
  },
};
