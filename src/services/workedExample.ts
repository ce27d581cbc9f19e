import { getRoute } from './catalogue';
import { NO_EXPERIENCE, withHike, withSummit } from './experience';
import { standingOf } from './growth';
import { USUAL_HIKE } from './hike';
import { scoresOf } from './score';

/** Two hikes run through the real rules, so that the page explaining them can't go stale. */
export function workedExample() {
  const [first, second] = [getRoute('kumotori'), getRoute('tanigawa-tenjin')];
  const afterFirst = withSummit(NO_EXPERIENCE, first);
  const scores = scoresOf(second, { ...USUAL_HIKE, snow: true });
  return {
    first: { route: first, standing: standingOf(afterFirst) },
    second: { route: second, scores, standing: standingOf(withHike(afterFirst, { scores })) },
  };
}
