// Plays cues according to the sound and voice settings. A failed cue never interrupts its caller.

export function createCueService({ adapters, runLogged, settings }) {
  const { cuePlayer } = adapters;

  /** `cueName` is 'tick', 'transition' or 'success'. */
  function playHaptic(cueName) {
    runLogged(`Haptic ${cueName}`, () => cuePlayer.playHaptic(cueName));
  }

  /** Plays the haptic and the tone of `cueName`, and speaks the optional `spokenText`. */
  function playCue(cueName, spokenText) {
    const { isSoundEnabled, isVoiceEnabled, language } = settings.getSettings();
    playHaptic(cueName);
    if (isSoundEnabled) runLogged(`Tone ${cueName}`, () => cuePlayer.playTone(cueName));
    if (isVoiceEnabled && spokenText) {
      runLogged('Speech', () => cuePlayer.speakText(spokenText, language));
    }
  }

  return { playHaptic, playCue };
}
