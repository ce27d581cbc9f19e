import { useWords } from '../../../i18n/useWords';
import type { Route } from '../../../services/route';
import { SoftText, Text } from '../Text';

/** The mountain in bold, over its course. */
export function RouteName({ route }: { route: Route | undefined }) {
  const { t, language } = useWords();
  return (
    <>
      <Text variant="name">{route?.mountain[language] ?? t('terms.unknownRoute')}</Text>
      {route && <SoftText>{route.course[language]}</SoftText>}
    </>
  );
}
