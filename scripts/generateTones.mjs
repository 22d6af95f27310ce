// Synthesizes the cue tones into assets/tones/ as 16-bit mono WAV files.
import { mkdir, writeFile } from 'node:fs/promises';
import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 11025;
const PEAK_AMPLITUDE = 22000;
const ATTACK_SEC = 0.005;
const NOTES_BY_TONE = {
  tick: [{ frequencyHz: 784, durationSec: 0.12 }],
  transition: [{ frequencyHz: 1175, durationSec: 0.35 }],
  success: [
    { frequencyHz: 784, durationSec: 0.12 },
    { frequencyHz: 988, durationSec: 0.12 },
    { frequencyHz: 1319, durationSec: 0.4 },
  ],
};

function synthesizeNote({ frequencyHz, durationSec }) {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeSec / ATTACK_SEC) * (1 - timeSec / durationSec) ** 2;
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec));
  });
}

await mkdir('assets/tones', { recursive: true });
for (const [toneName, notes] of Object.entries(NOTES_BY_TONE)) {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesizeNote));
  await writeFile(`assets/tones/${toneName}.wav`, file.toBuffer());
}
