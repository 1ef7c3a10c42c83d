import { createInstance } from 'i18next';

import en from '../assets/i18n/en.json';
import fr from '../assets/i18n/fr.json';
import { FORMATTERS } from './formatters.js';

const FALLBACK_LANGUAGE = 'fr';
const resources = { fr: { translation: fr }, en: { translation: en } };

/** Returns the first supported language among the device's preferred `locales`. */
export function selectLanguage(locales) {
  const locale = locales.find(({ languageCode }) => languageCode in resources);
  return locale?.languageCode ?? FALLBACK_LANGUAGE;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  for (const [name, formatValue] of Object.entries(FORMATTERS)) {
    i18n.services.formatter.add(name, formatValue);
  }
  return i18n;
}
