import { DEFAULT_SETTINGS } from '../../domain/settings';
import { getLocale } from '..';

const ARABIC_INDIC = getLocale({ ...DEFAULT_SETTINGS, numberingSystem: 'arab' });
const ENGLISH = getLocale({ ...DEFAULT_SETTINGS, language: 'en' });

test.each([
  [1, 'يوم واحد في سلسلتك'],
  [2, 'يومان متتاليان'],
  [3, '٣ أيام متتالية'],
  [11, '١١ يومًا متتاليًا'],
  [100, '١٠٠ يوم على التوالي'],
])('selects the Arabic plural form for a streak of %i', (count, expected) => {
  expect(ARABIC_INDIC.t('today.streak', { count })).toBe(expected);
});

test('keeps the number in the English text for a streak of 0', () => {
  expect(ENGLISH.t('today.streak', { count: 0 })).toBe('0 days: a fresh start');
});

test.each([
  ['male', 'حاول مجددًا'],
  ['female', 'حاولي مجددًا'],
])('selects the Arabic imperative for sex %s', (sex, expected) => {
  expect(getLocale({ ...DEFAULT_SETTINGS, sex }).t('common.retry')).toBe(expected);
});

test('inserts interpolation syntax in a value as text', () => {
  expect(ENGLISH.t('common.estimated', { label: '$t(common.back) {{value}} <b> $&' })).toBe(
    '$t(common.back) {{value}} <b> $& (est.)',
  );
});

test('formats a number with Arabic-Indic digits and separators', () => {
  expect(ARABIC_INDIC.formatNumber(12345.6, 1)).toBe('١٢٬٣٤٥٫٦');
});

test('isolates a duration so that minutes stay left of seconds', () => {
  expect(ARABIC_INDIC.formatDuration(90)).toBe('\u2066٠١:٣٠\u2069');
});

test('adds hours to a duration from 3,600 seconds', () => {
  expect(ENGLISH.formatDuration(3600)).toBe('\u20661:00:00\u2069');
});

test('isolates a percentage together with its sign', () => {
  expect(ARABIC_INDIC.formatPercent(-12)).toBe('\u2066-١٢٪\u2069');
});

test('formats a distance in miles for imperial units', () => {
  const locale = getLocale({ ...DEFAULT_SETTINGS, language: 'en', units: 'imperial' });

  expect(locale.formatDistance(5000)).toBe('3.1 mi');
});

test('formats an hour on a 12-hour clock', () => {
  expect(getLocale(DEFAULT_SETTINGS, false).formatHour(21)).toBe('\u20669:00\u2069 م');
});
