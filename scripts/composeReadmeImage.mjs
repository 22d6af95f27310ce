// Joins some results of `npm run screenshots` into the README's picture.
import sharp from 'sharp';

const SCREEN = { width: 390, height: 844 };
const GAP = 12;
const COLUMN_COUNT = 5;
const SCREENSHOT_NAMES = [
  'ar-dark/today',
  'ar-dark/workouts-plans',
  'ar-dark/session-exercise',
  'ar-dark/badges',
  'ar-dark/story-year',
  'en-light/today',
  'en-light/walk-live',
  'en-light/history-month',
  'en-light/health',
  'en-light/settings',
];

const screens = SCREENSHOT_NAMES.map((name, index) => ({
  input: `screenshots/${name}.png`,
  left: GAP + (index % COLUMN_COUNT) * (SCREEN.width + GAP),
  top: GAP + Math.floor(index / COLUMN_COUNT) * (SCREEN.height + GAP),
}));
const { left, top } = screens.at(-1);
const size = { width: left + SCREEN.width + GAP, height: top + SCREEN.height + GAP };

await sharp({ create: { ...size, channels: 3, background: '#39424E' } })
  .composite(screens)
  .webp({ quality: 90 })
  .toFile('docs/screens.webp');
