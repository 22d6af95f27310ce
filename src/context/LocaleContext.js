// The active locale. The default serves the error screens that render before settings are loaded.
import { createContext, useContext } from 'react';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { getLocale } from '../i18n';

export const LocaleContext = createContext(getLocale(DEFAULT_SETTINGS));

export function useLocale() {
  return useContext(LocaleContext);
}
