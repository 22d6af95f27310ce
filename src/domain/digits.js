// Conversions between digit sets, and parsing of numbers as keyboards produce them.
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const SPACES_AND_DIRECTION_MARKS = /[\s\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const GROUP_ONLY_SEPARATORS = /[\u066C'\u2019]/g;

export function toArabicIndicDigits(text) {
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[digit]);
}

/** Replaces Arabic-Indic (U+0660) and Persian (U+06F0) digits; the low four bits are the value. */
export function toAsciiDigits(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/**
 * Parses `text` from an Arabic, Persian, French or English keyboard, or returns NaN. A comma or
 * point before exactly three digits is a group separator ('6,000', '6.000'), unless `isDecimal` is
 * set and it is the only separator ('72.500').
 */
export function parseLocalizedNumber(text, { isDecimal = false } = {}) {
  const asciiText = toAsciiDigits(String(text))
    .replace(SPACES_AND_DIRECTION_MARKS, '')
    .replace(GROUP_ONLY_SEPARATORS, '')
    .replace(/\u060C/g, ',')
    .replace(/[\u066B/]/g, '.')
    .replace(/\u2212/, '-');

  const isPlainNumber = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(asciiText);
  const groupMatch = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d*)?$/.exec(asciiText);
  if (groupMatch && !(isDecimal && isPlainNumber)) {
    return Number(asciiText.replaceAll(groupMatch[1], '').replace(',', '.'));
  }
  return isPlainNumber ? Number(asciiText.replace(',', '.')) : NaN;
}

/** Returns null unless `text` is an integer from `min` to `max`. */
export function parseBoundedInteger(text, { min, max }) {
  const value = parseLocalizedNumber(text);
  return Number.isInteger(value) && value >= min && value <= max ? value : null;
}
