// These libraries serve iOS features only, so Android does not link them.
module.exports = {
  dependencies: {
    'react-native-cloud-storage': { platforms: { android: null } },
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
