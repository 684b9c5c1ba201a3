import { isolateDirection } from '@baton/core/text/direction';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import translation from '../locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders values as text, so they need bidirectional isolation instead of HTML escaping.
  interpolation: { escape: isolateDirection },
});
