import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { dotted } from '../../i18n/formats';
import { useWords } from '../../i18n/useWords';
import type { Milestone } from '../../services/achievements';
import { SoftText } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { Medal } from './Medal';
import { cardName, howToUnlock } from './cardWords';
import { useStyles } from './style';

export const MilestoneTile = memo(function MilestoneTile({
  summited,
  ...card
}: Milestone & { summited: number }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, threshold, achievedOn } = card;

  const [earned, locked] =
    kind === 'summitCount'
      ? [t('cards.summits', { count: threshold }), t('cards.toGo', { count: threshold - summited })]
      : [t('cards.reached'), t('cards.reachIt')];

  return (
    <Touchable
      testID={`card-${card.id}`}
      aria-label={
        achievedOn
          ? cardName(card, words)
          : dotted(t('cards.locked'), howToUnlock(card, summited, words))
      }
      onPress={() => navigation.navigate('CardPreview', { cardId: card.id })}
      style={[styles.tile, styles.milestone]}
    >
      <Medal card={card} />
      <SoftText centred>{achievedOn ? earned : locked}</SoftText>
    </Touchable>
  );
});
