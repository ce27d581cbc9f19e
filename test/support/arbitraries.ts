import * as fc from 'fast-check';
import { ROUTES } from '../../src/services/catalogue';
import { dayAfter } from './hikes';

export const anyRoute = fc.constantFrom(...ROUTES);

// Mostly a few close days, so that hikes often share a date.
export const anyDate = fc
  .oneof(fc.nat(5), fc.nat(3600))
  .map((days) => dayAfter('2016-02-27', days));

const anyMoment = fc
  .nat(20)
  .map((second) => new Date(Date.UTC(2026, 0, 1, 0, 0, second)).toISOString());

const awkwardText = fc.constantFrom(
  ...'=+-@＝\'",;\t\r\n 01/',
  '\r\n',
  '雲取山',
  '🏔️',
  '𠮷',
  'TRUE',
);

const anyNote = fc.oneof(
  fc.string({ unit: awkwardText, maxLength: 8 }),
  fc.string({ unit: 'grapheme', maxLength: 20 }),
);

export const anyHike = fc.record(
  {
    id: fc.uuid(),
    routeId: fc.oneof(
      { weight: 12, arbitrary: anyRoute.map(({ id }) => id) },
      { weight: 1, arbitrary: fc.constant('retired-route') },
    ),
    date: anyDate,
    outcome: fc.constantFrom('summit', 'summit', 'retreat'),
    tripType: fc.constantFrom('day', 'overnight'),
    snow: fc.boolean(),
    feeling: fc.constantFrom('easy', 'moderate', 'hard'),
    note: anyNote,
    createdAt: anyMoment,
    updatedAt: anyMoment,
  },
  { noNullPrototype: true },
);

export const anyLog = fc.uniqueArray(anyHike, {
  selector: ({ id }) => id,
  maxLength: 18,
  size: 'max',
});
