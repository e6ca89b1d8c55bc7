import { useTranslation } from 'react-i18next';

import { createFormat } from './createFormat';
import { remember } from '../transit/remember';

// Number formats are slow to build, and every row asks for them.
const formats = new Map();

/** `t` for the app's strings and `format` for its figures, in the rider's language. */
export const useText = () => {
  const { t, i18n } = useTranslation();
  return {
    t,
    language: i18n.language,
    format: remember(formats, i18n.language, (language) => createFormat(t, language)),
  };
};
