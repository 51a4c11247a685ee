import { createInstance } from 'i18next';
import * as spanishStrings from './es/index.js';

export const i18n = createInstance();

i18n.init({
  lng: 'es',
  resources: { es: { translation: { ...spanishStrings } } },
  showSupportNotice: false,
  // React renders text as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});
