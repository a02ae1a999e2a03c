import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en as pickerTexts, registerTranslation } from 'react-native-paper-dates';
import * as en from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: { ...en } } },
  initAsync: false,
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

registerTranslation('en', pickerTexts);
