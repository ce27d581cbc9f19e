import { dotted } from '../../../i18n/formats';
import type { Words } from '../../../i18n/useWords';
import type { Achievement } from '../../../services/achievements';
import { getRoute } from '../../../services/catalogue';
import type { Growth } from '../../../services/growth';
import { titleOf } from '../../../services/title';
import { cardName } from '../cardWords';

const SCENE_BEFORE_ANY_HIKE = 'kumotori';

/** What a card shows. An achievement carries the values of the day on which it was earned. */
export function faceOf(card: Achievement | undefined, growth: Growth, words: Words) {
  const { t, format, language } = words;
  const { snapshots, experience, firstSummits } = growth;
  const snapshot = snapshots.find(({ date }) => date === card?.achievedOn) ?? snapshots.at(-1);
  const standing = snapshot ?? growth.current;
  const level = format.level(standing.level);
  const title = t(`terms.title.${titleOf(snapshot)}`);
  const summited = card?.routeId ? getRoute(card.routeId) : undefined;
  const scene = summited ?? experience.top.altitude[0]?.route ?? getRoute(SCENE_BEFORE_ANY_HIKE);

  if (!card?.achievedOn) {
    const record = dotted(
      t('terms.hikes', { count: experience.hikeCount }),
      t('cards.summitCount', { count: firstSummits.size }),
    );
    return {
      scene,
      standing,
      overline: t('terms.hikingLevel'),
      headline: level,
      subline: record,
      rank: title,
    };
  }
  return {
    scene,
    standing,
    overline: dotted(
      t(summited ? 'cards.firstSummit' : 'cards.milestone'),
      format.date(card.achievedOn),
    ),
    headline: summited ? summited.mountain[language] : cardName(card, words),
    subline: summited && dotted(summited.course[language], format.metres(summited.maxAltitudeM)),
    rank: dotted(level, title),
  };
}
