import { useWords } from '../../i18n/useWords';
import { ROUTES } from '../../services/catalogue';
import { Card, Divider } from '../Common/Layout';
import { CardTitle, Text } from '../Common/Text';

export function Sources() {
  const { t } = useWords();
  const figures = ROUTES.filter(({ figuresFrom }) => figuresFrom !== 'measured').length;
  const grades = ROUTES.filter(({ gradeFrom }) => gradeFrom !== 'estimated').length;
  return (
    <Card>
      <CardTitle>{t('calculation.sources')}</CardTitle>
      <Text>{t('calculation.source.published', { figures, grades })}</Text>
      <Text>{t('calculation.source.heights')}</Text>
      <Text>{t('calculation.source.trails')}</Text>
      <Divider />
      <CardTitle>{t('calculation.limits')}</CardTitle>
      <Text>{t('calculation.limit.measured')}</Text>
      <Text>{t('calculation.limit.times')}</Text>
      <Text>{t('calculation.limit.grades', { count: ROUTES.length - grades })}</Text>
      <Text>{t('calculation.limit.open')}</Text>
    </Card>
  );
}
