// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { textsIn } from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof textsIn> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'fr',
  resources: { fr: { translation: textsIn('fr') }, en: { translation: textsIn('en') } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
