// Timer tones play in the foreground only and nothing is recorded.
module.exports = {
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};
