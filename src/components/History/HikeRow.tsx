import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { useWords } from '../../i18n/useWords';
import { ROUTES_BY_ID } from '../../services/catalogue';
import type { LogbookEntry } from '../../services/logbook';
import { RouteRow } from '../Common/Route/RouteRow';
import { SoftText, Text } from '../Common/Text';
import { StandingLine } from '../Common/Values/StandingLine';
import { hikeInWords } from './hikeInWords';

// Every save makes new snapshots, but leaves most of them equal.
const looksTheSame = (a: LogbookEntry, b: LogbookEntry) =>
  a.hike === b.hike && shallowEqual(a.snapshot, b.snapshot);

export const HikeRow = memo(function HikeRow({ hike, snapshot }: LogbookEntry) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  return (
    <RouteRow
      listed
      testID={`hike-row-${hike.id}`}
      route={ROUTES_BY_ID.get(hike.routeId)}
      overline={format.date(hike.date, 'dayMonth')}
      onPress={() => navigation.navigate('LogHike', { hikeId: hike.id })}
    >
      <SoftText>{hikeInWords(t, hike)}</SoftText>
      {hike.note !== '' && (
        <Text variant="small" numberOfLines={2}>
          {hike.note}
        </Text>
      )}
      {snapshot ? (
        <StandingLine standing={snapshot} />
      ) : (
        <SoftText>{t('history.notCounted')}</SoftText>
      )}
    </RouteRow>
  );
}, looksTheSame);
