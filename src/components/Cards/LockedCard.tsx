import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../i18n/useWords';
import type { Achievement } from '../../services/achievements';
import { getRoute } from '../../services/catalogue';
import { Body } from '../Common/Body';
import { EmptyState } from '../Common/EmptyState';
import { RouteRow } from '../Common/Route/RouteRow';
import { LogHikeButton } from '../LogHike/LogHikeButtons';
import { cardName, howToUnlock } from './cardWords';

export function LockedCard({ card, summited }: { card: Achievement; summited: number }) {
  const words = useWords();
  const navigation = useNavigation();
  const { routeId } = card;

  return (
    <Body>
      <EmptyState
        icon="lock-closed"
        title={cardName(card, words)}
        body={howToUnlock(card, summited, words)}
      >
        {routeId === null && <LogHikeButton />}
      </EmptyState>
      {routeId !== null && (
        <RouteRow
          route={getRoute(routeId)}
          overline={words.t('cards.seeRoute')}
          onPress={() => navigation.navigate('RouteDetail', { routeId })}
        />
      )}
    </Body>
  );
}
