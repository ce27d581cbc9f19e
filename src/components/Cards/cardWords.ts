import type { Words } from '../../i18n/useWords';
import type { Achievement } from '../../services/achievements';
import { getRoute } from '../../services/catalogue';

export function cardName(card: Achievement, { t, language }: Words): string {
  switch (card.kind) {
    case 'firstSummit':
      return t('cards.firstSummitOf', { name: getRoute(card.routeId).mountain[language] });
    case 'summitCount':
      return t('cards.summitCount', { count: card.threshold });
    case 'levelMilestone':
      return t('cards.levelReached', { level: card.threshold });
  }
}

export const howToUnlock = ({ kind, threshold }: Achievement, summited: number, { t }: Words) =>
  t(`cards.unlock.${kind}`, { count: threshold - summited, level: threshold });
