import { useWords } from '../../../i18n/useWords';
import type { Route } from '../../../services/route';
import { SoftText, Text } from '../Text';

interface Props {
  route: Route | undefined;
  maxFontSizeMultiplier?: number;
}

export function RouteName({ route, ...textProps }: Props) {
  const { t, language } = useWords();
  return (
    <>
      <Text variant="name" {...textProps}>
        {route?.mountain[language] ?? t('terms.unknownRoute')}
      </Text>
      {route && <SoftText {...textProps}>{route.course[language]}</SoftText>}
    </>
  );
}
