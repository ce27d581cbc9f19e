import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import type { Axis } from '../../services/axes';
import { findRaisingRoutes } from '../../services/explanation';
import { formatPoints } from '../../services/points';
import { useAppSelector } from '../../store/hooks';
import { selectGrowth } from '../../store/selectors';
import { Row } from '../Common/Layout';
import { Note } from '../Common/Note';
import { RouteFit } from '../Common/Route/Badges';
import { RouteRow } from '../Common/Route/RouteRow';
import { SectionTitle } from '../Common/SectionTitle';
import { Text } from '../Common/Text';

export function RaisingRoutes({ axis }: { axis: Axis }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const growth = useAppSelector(selectGrowth);
  const value = growth.current[axis];
  const raisingRoutes = findRaisingRoutes(growth, axis);

  return (
    <>
      <SectionTitle title={t('insight.raise')} />
      {raisingRoutes.length === 0 && <Note>{t('insight.nothingRaises')}</Note>}
      {raisingRoutes.map(({ route, gain }) => (
        <RouteRow
          key={route.id}
          testID={`raising-route-${route.id}`}
          route={route}
          onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
        >
          <Row wrap>
            <RouteFit route={route} />
            <Text
              variant="tag"
              tone={axis}
            >{`${formatPoints(value)} → ${formatPoints(value + gain)}`}</Text>
          </Row>
        </RouteRow>
      ))}
    </>
  );
}
