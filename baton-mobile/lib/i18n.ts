import { isolateDirection } from '@baton/core/text/direction';
import { init } from 'i18next';
import translation from '../locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

// The language is fixed for the life of the process, so components call `t` without subscribing.
void init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React renders values as text, so they need bidirectional isolation instead of HTML escaping.
  interpolation: { escape: isolateDirection },
});
