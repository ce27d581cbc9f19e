import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as strings from './strings';

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof typeof strings]: (typeof strings)[Topic]['en'] } };
  }
}

const resourcesIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(strings).map(([topic, both]) => [topic, both[language]]),
  ),
});

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: resourcesIn('en'), ja: resourcesIn('ja') },
  initAsync: false,
  // Text is never read as markup here.
  interpolation: { escapeValue: false },
});
