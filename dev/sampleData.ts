import { USUAL_HIKE, type Hike, type HikeDetails } from '../src/services/hike';

const outings: [date: string, routeId: string, more?: Partial<HikeDetails>][] = [
  ['2025-04-06', 'takao-omotesando', { feeling: 'easy', note: 'Cherry blossom all the way up.' }],
  ['2025-05-17', 'kintoki'],
  ['2025-10-12', 'oyama'],
  [
    '2026-01-24',
    'mito',
    { outcome: 'retreat', snow: true, note: 'Ice above the pass, and no spikes.' },
  ],
  ['2026-03-21', 'odake'],
  ['2026-05-09', 'tonodake-okura'],
  ['2026-07-25', 'daibosatsu', { tripType: 'overnight', feeling: 'easy' }],
  ['2026-10-11', 'akagi'],
];

export const sampleData = {
  hikes: outings.map(([date, routeId, more], index): Hike => {
    const evening = `${date}T10:00:00.000Z`;
    return {
      id: `sample-${index}`,
      routeId,
      date,
      ...USUAL_HIKE,
      ...more,
      createdAt: evening,
      updatedAt: evening,
    };
  }),
  favorites: ['tanigawa-tenjin', 'kumotori'].map((routeId) => ({
    routeId,
    addedAt: '2026-10-11T10:00:00.000Z',
  })),
  settings: { onboardingDone: true },
};
