import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const i18n = createInstance();

// Hermes has no Intl.PluralRules. For a bare "en", i18next then uses one/other, which is English.
void i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  // Each of these spares a step in every look-up.
  fallbackLng: false,
  load: 'currentOnly',
  nsSeparator: false,
  initAsync: false,
  // Text is only ever drawn as text, never as markup.
  interpolation: {escapeValue: false},
});

/** There is one language, so this serves inside and outside components alike. */
export const t = i18n.t;
