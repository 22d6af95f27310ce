// Number formatting. Hermes on iOS ignores numberingSystem, so digits are mapped after formatting.
import { toArabicIndicDigits } from '../domain/digits';
import { getDistanceUnitM } from '../domain/units';
import { isolateLtr } from './bidi';

const numberFormatByPrecision = [];

function getNumberFormat(fractionDigits) {
  numberFormatByPrecision[fractionDigits] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return numberFormatByPrecision[fractionDigits];
}

export function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function createNumberFormatters({ numberingSystem, units }) {
  const isArabicIndic = numberingSystem === 'arab';

  /** Maps digits without grouping them, for years and field values. */
  function formatDigits(value) {
    return isArabicIndic ? toArabicIndicDigits(String(value)) : String(value);
  }

  function formatNumber(value, fractionDigits = 0) {
    const text = getNumberFormat(fractionDigits).format(value);
    return isArabicIndic ? formatDigits(text).replaceAll(',', '٬').replace('.', '٫') : text;
  }

  return {
    formatDigits,
    formatNumber,

    formatPercent: (percent) => isolateLtr(formatNumber(percent) + (isArabicIndic ? '٪' : '%')),

    /** Returns kilometres or miles, without the unit. */
    formatDistanceValue: (distanceM, fractionDigits = 1) =>
      formatNumber(distanceM / getDistanceUnitM(units), fractionDigits),

    /** Returns 'mm:ss', or 'h:mm:ss' from one hour. */
    formatDuration(durationSec) {
      const totalSeconds = Math.floor(durationSec);
      const hours = Math.floor(totalSeconds / 3600);
      const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
      const text = `${minutes}:${padTwoDigits(totalSeconds % 60)}`;
      return isolateLtr(formatDigits(hours > 0 ? `${hours}:${text}` : text));
    },
  };
}
