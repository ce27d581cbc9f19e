import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { ExternalLink } from '../Common/ExternalLink';
import { Card, Divider, Row } from '../Common/Layout';
import { Note } from '../Common/Note';
import { CardTitle, SoftText, Text } from '../Common/Text';

export function GradeAndSources({ route }: { route: Route }) {
  const { t, language } = useWords();
  return (
    <Card>
      <Row wrap>
        <CardTitle>{t('terms.grade', { grade: route.grade })}</CardTitle>
        {route.gradeFrom === 'estimated' && <SoftText>{t('detail.estimatedGrade')}</SoftText>}
      </Row>
      <Text>{t(`terms.gradeMeaning.${route.grade}`)}</Text>
      <Note icon="snow">{t('detail.gradeAssumes')}</Note>
      <Divider />
      <CardTitle>{t('detail.aboutData')}</CardTitle>
      <SoftText>{language === 'ja' ? route.dataNoteJa : route.dataNote}</SoftText>
      <SoftText>{t('detail.wholeTrip')}</SoftText>
      {route.reportUrl !== null && (
        <ExternalLink label={t('detail.tripReport')} url={route.reportUrl} />
      )}
    </Card>
  );
}
