import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { i18n } from '../i18n/i18n';
import { useAppSelector } from '../store/hooks';
import { selectLanguageChoice } from '../store/selectors';

/** Keeps the app in the chosen language, or else the first of the phone's that it speaks. */
export function useLanguage() {
  const choice = useAppSelector(selectLanguageChoice);
  const phoneLanguage = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'en' || code === 'ja');
  const language = choice === 'system' ? (phoneLanguage ?? 'en') : choice;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
