import { getRoute } from './catalogue';
import { NO_EXPERIENCE, addHike, withSummit } from './experience';
import { computeStanding } from './growth';
import { USUAL_HIKE } from './hike';
import { computeScores } from './score';

/** Two hikes run through the real rules, so that the page explaining them can't go stale. */
export function workedExample() {
  const [first, second] = [getRoute('kumotori'), getRoute('tanigawa-tenjin')];
  const afterFirst = withSummit(NO_EXPERIENCE, first);
  const scores = computeScores(second, { ...USUAL_HIKE, snow: true });
  return {
    first: { route: first, standing: computeStanding(afterFirst) },
    second: { route: second, scores, standing: computeStanding(addHike(afterFirst, { scores })) },
  };
}
