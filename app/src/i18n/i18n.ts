import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {formatCount} from '../utils/numbers';
import {resources, type Translation} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws text as text.
  interpolation: {escapeValue: false},
});

// `{{count, grouped}}` → `1,23,456`
i18n.services.formatter?.add('grouped', formatCount);
