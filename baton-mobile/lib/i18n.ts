import { isolateDirection } from '@baton/core/text/direction';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import controls from '../locales/en/controls.json';
import inbox from '../locales/en/inbox.json';
import session from '../locales/en/session.json';
import shell from '../locales/en/shell.json';
import thread from '../locales/en/thread.json';

const translation = { ...shell, ...session, ...inbox, ...thread, ...controls };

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
