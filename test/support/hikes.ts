let made = 0;

export function hikeOf(routeId, date = '2025-04-06', more = {}) {
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, 0, ++made)).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    routeId,
    date,
    outcome: 'summit',
    tripType: 'day',
    snow: false,
    feeling: 'moderate',
    note: '',
    createdAt,
    updatedAt: createdAt,
    ...more,
  };
}

export const dayAfter = (start, days) =>
  new Date(Date.parse(start) + days * 86_400_000).toISOString().slice(0, 10);

/** Summits of these routes, a week apart. */
export const logOf = (...routeIds) =>
  routeIds.map((routeId, week) => hikeOf(routeId, dayAfter('2025-01-05', week * 7)));
