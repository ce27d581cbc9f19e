import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import { Button } from '../Common/Button';
import { Card, Row, Stack } from '../Common/Layout';
import { MenuItem } from '../Common/Menu';
import { CardTitle, SoftText } from '../Common/Text';
import { hikeInWords } from '../History/hikeInWords';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 10;

export function PastHikesCard({ route }: { route: Route }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hikes = useAppSelector(selectGrowth)
    .hikes.filter((hike) => hike.routeId === route.id)
    .reverse();
  if (hikes.length === 0) return null;

  return (
    <Card testID="past-hikes">
      <Row wrap>
        <CardTitle>{t('insight.pastHikes')}</CardTitle>
        <SoftText>{t('terms.hikes', { count: hikes.length })}</SoftText>
      </Row>
      <Stack gap="none">
        {hikes.slice(0, visibleCount).map((hike) => (
          <MenuItem
            key={hike.id}
            icon={hike.outcome === 'summit' ? 'flag' : 'arrow-back'}
            label={format.date(hike.date)}
            help={hikeInWords(t, hike)}
            onPress={() => navigation.navigate('LogHike', { hikeId: hike.id })}
          />
        ))}
      </Stack>
      {hikes.length > visibleCount && (
        <Button
          kind="outline"
          label={t('insight.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
