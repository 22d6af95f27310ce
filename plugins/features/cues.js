// Tones and speech. Nothing is recorded. Walk cues need the iOS audio background mode, but not the
// Android media service that enableBackgroundPlayback would also add.
module.exports = {
  infoPlist: { UIBackgroundModes: ['audio'] },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};
