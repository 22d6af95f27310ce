// i18next set-up. Hermes has no Intl.PluralRules, which i18next needs for the six Arabic forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';
import { ARABIC_CATALOG } from './ar';
import { ENGLISH_CATALOG } from './en';

const i18next = createInstance();
i18next.init({
  resources: { ar: { translation: ARABIC_CATALOG }, en: { translation: ENGLISH_CATALOG } },
  lng: 'ar',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

/**
 * Returns t(key, values). `values.count` selects the plural form, numeric values are formatted with
 * `formatNumber`, and a key with the suffix `_female` is preferred when `sex` is 'female'.
 */
export function createTranslator({ language, sex }, formatNumber) {
  return function translateKey(key, values = {}) {
    const replace = {};
    for (const [name, value] of Object.entries(values)) {
      replace[name] = typeof value === 'number' ? formatNumber(value) : value;
    }
    return i18next.t(key, { lng: language, context: sex, count: values.count, replace });
  };
}
