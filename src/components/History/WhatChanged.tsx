import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';
import { useWords } from '../../i18n/useWords';
import { getUniqueName } from '../../services/catalogue';
import { TOP_HIKES } from '../../services/experience';
import type { Change } from '../../services/whatChanged';
import { useAppDispatch } from '../../store/hooks';
import { changeDismissed } from '../../store/lastChangeSlice';
import { cardName } from '../Cards/cardWords';
import { IconButton } from '../Common/IconButton';
import { Card, Row } from '../Common/Layout';
import { LiveRegion } from '../Common/LiveRegion';
import { Note } from '../Common/Note';
import { CardTitle, SoftText } from '../Common/Text';
import { StandingChange } from '../Common/Values/StandingChange';
import { layout } from '../Common/style';
import { ChipShelf } from './ChipShelf';
import { useStyles } from './style';

export function WhatChanged({ change }: { change: Change }) {
  const words = useWords();
  const { t, format, language } = words;
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { kind, before, after, falls, addsRetreat, newCards, nowInReach } = change;
  const title = t(`insight.changed.${kind}`);

  return (
    <Card testID="what-changed" style={styles.change}>
      <Row style={styles.dateLine}>
        <LiveRegion announcement={title} style={layout.fill}>
          <CardTitle>{title}</CardTitle>
        </LiveRegion>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => dispatch(changeDismissed())}
        />
      </Row>
      {shallowEqual(before, after) ? (
        <SoftText>{t('insight.changed.same')}</SoftText>
      ) : (
        <StandingChange before={before} after={after} />
      )}
      {falls.map(({ cause, axes }) => (
        <Note key={cause}>
          {t(`insight.changed.fell.${cause}`, {
            axes: format.list(
              axes.map((axis, index) =>
                t(index ? `terms.axisInSentence.${axis}` : `terms.axis.${axis}`),
              ),
            ),
            top: TOP_HIKES,
          })}
        </Note>
      ))}
      {addsRetreat && <Note icon="thumbs-up-outline">{t('insight.changed.retreatCounts')}</Note>}
      <ChipShelf
        title={t('insight.changed.newCards')}
        chips={newCards.map((card) => ({
          id: card.id,
          label: cardName(card, words),
          onPress: () => navigation.navigate('CardPreview', { cardId: card.id }),
        }))}
      />
      <ChipShelf
        title={t('insight.changed.nowInReach')}
        chips={nowInReach.map((route) => ({
          id: route.id,
          label: getUniqueName(route, language),
          onPress: () => navigation.navigate('RouteDetail', { routeId: route.id }),
        }))}
      />
    </Card>
  );
}
