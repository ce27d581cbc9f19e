import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { formatsFor } from './formats';
import { i18n, type Language } from './i18n';

const wordsIn = weakMapMemoize((language: Language) => {
  const t = i18n.getFixedT(language);
  return { t, language, format: formatsFor(t) };
});

export type Words = ReturnType<typeof wordsIn>;

/** Strings and formats in the language in use. `language` picks among a route's own names. */
export function useWords(): Words {
  useTranslation();
  return wordsIn(i18n.language === 'ja' ? 'ja' : 'en');
}
