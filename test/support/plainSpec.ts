// The formulas as the specification words them, in exact fractions and with no thought for speed.
// It shares no code with the app, so that each can check the other.

const AXES = { stamina: 'reqStamina', technique: 'reqTechnique', altitude: 'reqAltitude' };

const whole = (n) => [n, 1];
const gcd = (a, b) => (b ? gcd(b, a % b) : a);
const lowest = ([n, d]) => [n / gcd(Math.abs(n), d), d / gcd(Math.abs(n), d)];
const times = ([a, b], [c, d]) => lowest([a * c, b * d]);
const plus = ([a, b], [c, d]) => lowest([a * d + c * b, b * d]);
const compare = ([a, b], [c, d]) => a * d - c * b;

function score(hike, route, axis) {
  let value = whole(route[AXES[axis]]);
  if (hike.outcome === 'retreat') value = times(value, [1, 2]);
  if (hike.snow && axis === 'technique') value = times(value, [115, 100]);
  if (hike.tripType === 'overnight' && axis === 'stamina') value = times(value, [110, 100]);
  return compare(value, whole(100)) > 0 ? whole(100) : value;
}

function axisValue(hikes, routes, axis) {
  const scores = hikes
    .filter((hike) => routes.has(hike.routeId))
    .map((hike) => score(hike, routes.get(hike.routeId), axis))
    .sort((a, b) => compare(b, a));
  if (!scores.length) return whole(0);
  const top = scores.slice(0, 3);
  const mean = times(top.reduce(plus), [1, top.length]);
  return plus(mean, whole(Math.min(scores.length - top.length, 10)));
}

const valuesOf = (hikes, routes) => Object.keys(AXES).map((axis) => axisValue(hikes, routes, axis));

/** The three values in 1/1200 points, and the level. */
export function specStanding(hikes, routes) {
  const values = valuesOf(hikes, routes);
  const [n, d] = times(values.reduce(plus), [1, 30]);
  const [stamina, technique, altitude] = values.map(([a, b]) => (a * 1200) / b);
  return { stamina, technique, altitude, level: Math.min(Math.max((n - (n % d)) / d + 1, 1), 10) };
}

export function specFit(hikes, routes, route) {
  const required = Object.values(AXES).map((field) => whole(-route[field]));
  const [g] = valuesOf(hikes, routes)
    .map((value, axis) => plus(value, required[axis]))
    .sort(compare);
  if (compare(g, whole(0)) >= 0) return 'suitable';
  return compare(g, whole(-10)) >= 0 ? 'stretch' : 'challenging';
}

export function specSnapshots(hikes, routes) {
  const dates = new Set(hikes.filter((hike) => routes.has(hike.routeId)).map((hike) => hike.date));
  return [...dates].sort().map((date) => ({
    date,
    ...specStanding(
      hikes.filter((hike) => hike.date <= date),
      routes,
    ),
  }));
}
