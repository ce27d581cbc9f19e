import { View } from 'react-native';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import type { Route } from '../../services/route';
import { Deferred } from '../Common/Deferred';
import { Card, Row } from '../Common/Layout';
import { Note } from '../Common/Note';
import { RouteFit } from '../Common/Route/Badges';
import { FavoriteStar } from '../Common/Route/FavoriteStar';
import { FitCaveat } from '../Common/Route/FitCaveat';
import { OvernightAdvice } from '../Common/Route/OvernightAdvice';
import { Stat } from '../Common/Stat';
import { StatGrid } from '../Common/StatGrid';
import { SoftText, Text } from '../Common/Text';
import { useStyles } from './style';

export function Summary({ route }: { route: Route }) {
  const { t, format, language } = useWords();
  const styles = useStyles();
  const top = route.keyPoints.find(({ index }) => index === route.summitIndex);

  return (
    <Card style={styles.summary}>
      <View style={styles.heading}>
        <SoftText>
          {dotted(
            t(`terms.region.${route.region}`),
            format.level(route.routeLv),
            t(`detail.shape.${route.shape}`),
          )}
        </SoftText>
        <Text role="heading" variant="title">
          {route.mountain[language]}
        </Text>
        <Row wrap>
          <Text>{route.course[language]}</Text>
          <RouteFit route={route} />
        </Row>
        <Deferred>
          <FitCaveat route={route} />
        </Deferred>
      </View>
      <FavoriteStar route={route} style={styles.star} />
      <StatGrid>
        <Stat value={format.duration(route.estTimeMin)} label={t('detail.time')} />
        <Stat value={format.km(route.distanceKm)} label={t('detail.distance')} />
        <Stat value={format.metres(route.ascentM)} label={t('detail.ascent')} />
        <Stat
          value={format.metres(route.maxAltitudeM)}
          label={t(route.topIsNeighbour ? 'detail.highestPoint' : 'detail.summit')}
        />
      </StatGrid>
      {route.topIsNeighbour && top && (
        <Note>{t('detail.neighbouringTop', { name: top[language] })}</Note>
      )}
      <OvernightAdvice route={route} />
    </Card>
  );
}
