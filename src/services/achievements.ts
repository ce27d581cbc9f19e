import { ROUTES } from './catalogue';
import type { IsoDate } from './dates';
import type { Growth } from './growth';

const SUMMIT_COUNTS = [1, 5, 10, 25, 50];
const LEVEL_MILESTONES = [3, 5, 7, 10];

interface Earnable {
  id: string;
  threshold: number;
  achievedOn: IsoDate | null;
}

export interface FirstSummit extends Earnable {
  kind: 'firstSummit';
  routeId: string;
}

export interface Milestone extends Earnable {
  kind: 'summitCount' | 'levelMilestone';
  routeId: null;
}

export type Achievement = FirstSummit | Milestone;

function milestone(kind: Milestone['kind'], threshold: number, date?: IsoDate): Milestone {
  return { id: `${kind}-${threshold}`, kind, threshold, achievedOn: date ?? null, routeId: null };
}

export function achievementsOf({ firstSummits, snapshots }: Growth): Achievement[] {
  const summitDates = [...firstSummits.values()];
  // A level once reached stays earned, even if an easier hike later lowers the average.
  const firstDateAt = (level: number) => snapshots.find((day) => day.level >= level)?.date;

  return [
    ...ROUTES.map(({ id }): FirstSummit => ({
      id: `firstSummit-${id}`,
      kind: 'firstSummit',
      threshold: 1,
      achievedOn: firstSummits.get(id) ?? null,
      routeId: id,
    })),
    ...SUMMIT_COUNTS.map((count) => milestone('summitCount', count, summitDates[count - 1])),
    ...LEVEL_MILESTONES.map((level) => milestone('levelMilestone', level, firstDateAt(level))),
  ];
}
