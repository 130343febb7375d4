import { createInstance } from 'i18next';
import en from './en.json';
import th from './th.json';

const RESOURCES = { en: { translation: en }, th: { translation: th } };
const DEFAULT_LANGUAGE = 'en';

/** Returns the first of the phone's preferred `languageCodes` that has a translation. */
export const selectLanguage = (languageCodes) => languageCodes.find((code) => code in RESOURCES) ?? DEFAULT_LANGUAGE;

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({ lng: language, fallbackLng: DEFAULT_LANGUAGE, resources: RESOURCES, interpolation: { escapeValue: false } });
  return i18n;
};
