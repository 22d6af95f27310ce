// Haptics, tones and speech. Every method returns a promise and rejects on a native error.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

const TONE_ASSETS = {
  tick: require('../../assets/tones/tick.wav'),
  transition: require('../../assets/tones/transition.wav'),
  success: require('../../assets/tones/success.wav'),
};

const HAPTIC_PLAYERS = {
  tick: () => Haptics.selectionAsync(),
  transition: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A `cueName` is 'tick', 'transition' or 'success'. */
export function createCuePlayer() {
  const audioPlayerByCue = {};

  // iOS rejects duckOthers unless playsInSilentMode is set. Walk cues play with the screen locked.
  function enableDucking() {
    return setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
  }

  return {
    playHaptic: (cueName) => HAPTIC_PLAYERS[cueName](),

    async playTone(cueName) {
      await enableDucking();
      audioPlayerByCue[cueName] ??= createAudioPlayer(TONE_ASSETS[cueName]);
      await audioPlayerByCue[cueName].seekTo(0);
      audioPlayerByCue[cueName].play();
    },

    /** Replaces the current utterance. Stays silent without a voice for `language` ('ar' or 'en'). */
    async speakText(text, language) {
      const voices = await Speech.getAvailableVoicesAsync();
      if (!voices.some((voice) => voice.language.split(/[-_]/)[0] === language)) return;
      await enableDucking();
      await Speech.stop();
      // With its own audio session, iOS ducks other audio for the length of the utterance.
      Speech.speak(text, { language, useApplicationAudioSession: false });
    },
  };
}
