// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { de } from '@/translations/de';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'de',
  resources: { de: { translation: de } },
  initAsync: false,
  // React Native renders text literally, and the PDF layout escapes its own HTML.
  interpolation: { escapeValue: false },
});

/** Translates outside components. Components use `useTranslation`. */
export const t = i18n.t;
