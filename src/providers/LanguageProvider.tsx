import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import { getWords, WordsContext } from '../i18n/useWords';
import { useAppSelector } from '../store/hooks';
import { selectLanguageChoice } from '../store/selectors';

/** Provides the language chosen in Settings, or else the first supported language of the phone. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const languageChoice = useAppSelector(selectLanguageChoice);
  const phoneLanguage = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'ja');
  const language = languageChoice === 'system' ? (phoneLanguage ?? 'en') : languageChoice;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <WordsContext value={getWords(language)}>{children}</WordsContext>;
}
