import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as features from './en-AU';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-AU',
  resources: { 'en-AU': { translation: { ...features } } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt apostrophes.
  interpolation: { escapeValue: false },
});
