import { parseLocalizedNumber } from '../digits';

test.each([
  ['٧٢٫٥', 72.5],
  ['٦٬٠٠٠', 6000],
  ['6,000', 6000],
  ['6.000', 6000],
  ['6\u202F000', 6000],
  ['١٢', 12],
  ['۷۲/۵', 72.5],
  ['72,5', 72.5],
  ['٧٢،٥', 72.5],
  ['\u200F ٨٠٠٠\u061C ', 8000],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['0.750', 0.75],
  ['72.', 72],
  ['-5', -5],
])('parses %j as %d', (text, expected) => {
  expect(parseLocalizedNumber(text)).toBe(expected);
});

test('reads a single separator as decimal when isDecimal is set', () => {
  expect(parseLocalizedNumber('72.500', { isDecimal: true })).toBe(72.5);
});

test.each(['', ' ', '.', 'abc', '12abc', '1e3', '0x10', '1,2,3', '7..2'])(
  'returns NaN for %j',
  (text) => {
    expect(parseLocalizedNumber(text)).toBeNaN();
  },
);
