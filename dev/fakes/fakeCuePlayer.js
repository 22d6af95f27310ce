// Records cues in fakeStore.
import { appendRecord } from './fakeState';

export function createFakeCuePlayer({ fakeStore }) {
  return {
    playHaptic: async (cueName) => appendRecord(fakeStore, 'cues', `haptic:${cueName}`),
    playTone: async (cueName) => appendRecord(fakeStore, 'cues', `tone:${cueName}`),
    speakText: async (text) => appendRecord(fakeStore, 'cues', `speech:${text}`),
  };
}
