// A locale is the translator and the formatters for one combination of display settings.
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';
import { createTranslator } from './translator';

const localeByKey = new Map();

function createLocale({ language, sex, numberingSystem, units }, is24HourClock) {
  const numberFormatters = createNumberFormatters({ numberingSystem, units });
  const t = createTranslator({ language, sex }, numberFormatters.formatNumber);
  const distanceUnit = t(`common.distanceUnit.${units}`);
  return {
    t,
    language,
    numberingSystem,
    isRtl: language === 'ar',
    direction: language === 'ar' ? 'rtl' : 'ltr',
    distanceUnit,
    formatDistance: (distanceM, fractionDigits) =>
      `${numberFormatters.formatDistanceValue(distanceM, fractionDigits)} ${distanceUnit}`,
    ...numberFormatters,
    ...createDateFormatters({
      t,
      language,
      is24HourClock,
      formatDigits: numberFormatters.formatDigits,
    }),
  };
}

/** Returns the same object for equal display settings, so it is a stable React dependency. */
export function getLocale(settings, is24HourClock = true) {
  const { language, sex, numberingSystem, units } = settings;
  const key = `${language} ${sex} ${numberingSystem} ${units} ${is24HourClock}`;
  if (!localeByKey.has(key)) localeByKey.set(key, createLocale(settings, is24HourClock));
  return localeByKey.get(key);
}
