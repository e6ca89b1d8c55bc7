import { createInstance } from 'i18next';

import en from './en.json';
import es from './es.json';

// Readers of Spain's other languages are better served by Spanish than by English.
const APP_LANGUAGES = { es: 'es', ca: 'es', eu: 'es', gl: 'es', en: 'en' };

export const chooseLanguage = (choice, phoneLanguages) => {
  if (choice !== 'phone') return choice;
  return phoneLanguages.map((code) => APP_LANGUAGES[code]).find(Boolean) ?? 'en';
};

export const createI18n = (language) => {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { es: { translation: es }, en: { translation: en } },
    initAsync: false,
    // Text components show strings as they are, so there is nothing to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
};
