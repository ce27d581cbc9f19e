import { createContext, use } from 'react';
import { weakMapMemoize } from 'reselect';
import { formatsFor } from './formats';
import { i18n, type Language } from './i18n';

export const getWords = weakMapMemoize((language: Language) => {
  // Memoisation skips the i18next lookup for keys that take no options.
  const t = weakMapMemoize(i18n.getFixedT(language));
  return { t, language, format: formatsFor(t) };
});

export type Words = ReturnType<typeof getWords>;

export const WordsContext = createContext(getWords('en'));

/** Returns the translation function, the formatters and the code of the current language. */
export const useWords = (): Words => use(WordsContext);
