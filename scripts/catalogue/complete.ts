import { requirementsOf } from '../../src/services/requirements';
import { fullName, type Route, type RouteFacts } from '../../src/services/route';
import { dataNotesOf } from './dataNote';

/** Works out every field of a route that follows from its facts. */
export const completeRoute = (facts: RouteFacts): Route => ({
  ...facts,
  name: fullName(facts, 'en'),
  ...requirementsOf(facts),
  ...dataNotesOf(facts),
});
