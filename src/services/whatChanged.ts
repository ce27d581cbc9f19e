import { achievementsOf } from './achievements';
import { AXES, type Axis } from './axes';
import { ROUTES } from './catalogue';
import { bonusOf, topMeanOf } from './experience';
import { isWithinReach } from './fit';
import type { Growth } from './growth';

const FALL_CAUSES = ['joinedAverage', 'topHikeChanged', 'bonusShrank'] as const;

type FallCause = (typeof FALL_CAUSES)[number];

function causesOfFall(before: Growth, after: Growth, axis: Axis): FallCause[] {
  if (after.current[axis] >= before.current[axis]) return [];
  const causes: FallCause[] = [];
  if (topMeanOf(after.experience, axis) < topMeanOf(before.experience, axis)) {
    // An edit makes a new record, so a top hike that is still in the log is unchanged.
    const topIsIntact = before.experience.top[axis].every(({ hike }) => after.hikes.includes(hike));
    causes.push(topIsIntact ? 'joinedAverage' : 'topHikeChanged');
  }
  if (bonusOf(after.experience) < bonusOf(before.experience)) causes.push('bonusShrank');
  return causes;
}

const retreatsIn = ({ hikes }: Growth) => hikes.filter((hike) => hike.outcome === 'retreat').length;

function kindOf(added: number) {
  if (added < 0) return 'deleted';
  return added > 1 ? 'imported' : 'saved';
}

export function whatChanged(before: Growth, after: Growth) {
  const earlierCards = achievementsOf(before);
  return {
    kind: kindOf(after.hikes.length - before.hikes.length),
    before: before.current,
    after: after.current,
    falls: FALL_CAUSES.map((cause) => ({
      cause,
      axes: AXES.filter((axis) => causesOfFall(before, after, axis).includes(cause)),
    })).filter(({ axes }) => axes.length),
    addsRetreat: retreatsIn(after) > retreatsIn(before),
    newCards: achievementsOf(after).filter(
      (card, index) => card.achievedOn && !earlierCards[index]?.achievedOn,
    ),
    nowInReach: ROUTES.filter(
      (route) =>
        isWithinReach(after.current, route) &&
        !isWithinReach(before.current, route) &&
        !after.firstSummits.has(route.id),
    ).sort((a, b) => b.routeLv - a.routeLv),
  } as const;
}

export type Change = ReturnType<typeof whatChanged>;
