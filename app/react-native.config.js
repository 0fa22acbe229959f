module.exports = {
  dependencies: {
    // On iOS the app's own CallAudio module holds the audio session.
    'react-native-incall-manager': { platforms: { ios: null } },
  },
};
