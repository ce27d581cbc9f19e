import * as fc from 'fast-check';
import { getRoute, ROUTES, ROUTES_BY_ID } from '../../src/services/catalogue';
import { planGoal } from '../../src/services/goal/plan';
import { computeGrowth } from '../../src/services/growth';
import { demandOf } from '../../src/services/requirements';
import { anyLog, anyRoute } from '../support/arbitraries';
import { logOf } from '../support/hikes';
import { specFit, specStanding } from '../support/plainSpec';
import { runToCompletion } from '../support/tasks';

const createPlan = (log, goal) => runToCompletion(planGoal(computeGrowth(log), goal));
const listRoutes = (plan) => plan.steps.map((step) => step.route);
const appendSummits = (log, routes) => [...log, ...logOf(...routes.map((route) => route.id))];
const isChallenging = (log, route) => specFit(log, ROUTES_BY_ID, route) === 'challenging';

const listChallengingSteps = (log, routes) =>
  routes.filter((route, index) => isChallenging(appendSummits(log, routes.slice(0, index)), route));

describe('for random logs and goals', () => {
  // Without a level limit, most random logs would already reach most goals.
  const anyLimitedLog = fc
    .tuple(anyLog, fc.integer({ min: 1, max: 10 }))
    .map(([log, maxLevel]) =>
      log.filter((hike) => (ROUTES_BY_ID.get(hike.routeId)?.routeLv ?? 0) <= maxLevel),
    );
  const samples = fc
    .sample(fc.tuple(anyLimitedLog, anyRoute), 60)
    .map(([log, goal]) => ({ log, goal, plan: createPlan(log, goal) }));

  test('no step is challenging when it is reached', () => {
    for (const { log, plan } of samples)
      expect(listChallengingSteps(log, listRoutes(plan))).toEqual([]);
  });

  test('no step has a harder grade than the goal', () => {
    for (const { goal, plan } of samples) {
      expect(listRoutes(plan).filter((route) => route.grade > goal.grade)).toEqual([]);
    }
  });

  test('every step is a first summit', () => {
    for (const { log, plan } of samples) {
      const expectedCount = computeGrowth(log).firstSummits.size + plan.steps.length;
      expect(computeGrowth(appendSummits(log, listRoutes(plan))).firstSummits.size).toBe(
        expectedCount,
      );
    }
  });

  test('the values of each step equal the result of logging it', () => {
    for (const { log, plan } of samples) {
      plan.steps.forEach((step, index) => {
        const logAfterStep = appendSummits(log, listRoutes(plan).slice(0, index + 1));
        expect(step.standingAfter).toEqual(specStanding(logAfterStep, ROUTES_BY_ID));
      });
    }
  });

  test('reachesGoal agrees with the fit after the last step', () => {
    for (const { log, goal, plan } of samples) {
      expect(plan.reachesGoal).toBe(!isChallenging(appendSummits(log, listRoutes(plan)), goal));
    }
  });
});

describe('from an empty log', () => {
  test.each([
    ['kumotori', 9],
    ['akadake', 13],
    ['fuji-yoshida', 14],
    ['kobo', 0],
  ])('%s takes %i steps', (goalId, expectedStepCount) => {
    const plan = createPlan([], getRoute(goalId));
    expect(plan.reachesGoal).toBe(true);
    expect(plan.steps).toHaveLength(expectedStepCount);
  });

  test('the plan for Daikiretto ends at the highest technique that the other routes give', () => {
    const goal = getRoute('daikiretto');
    const fullLog = appendSummits(
      [],
      ROUTES.filter((route) => route !== goal),
    );
    expect(createPlan([], goal)).toMatchObject({
      reachesGoal: false,
      finalStanding: { technique: computeGrowth(fullLog).current.technique },
    });
  });

  test('no step can be replaced by a gentler route', () => {
    const goal = getRoute('fuji-yoshida');
    const routes = listRoutes(createPlan([], goal));
    const unusedRoutes = ROUTES.filter(
      (route) => route.grade <= goal.grade && !routes.includes(route),
    );

    const gentlerChains = routes.flatMap((replaced, index) =>
      unusedRoutes
        .filter((route) => demandOf(route) < demandOf(replaced))
        .map((route) => routes.with(index, route)),
    );
    expect(
      gentlerChains.filter((chain) => listChallengingSteps([], [...chain, goal]).length === 0),
    ).toEqual([]);
  });
});
