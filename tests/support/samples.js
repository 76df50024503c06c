import { randomUUID } from 'node:crypto';
import { PEAKS } from '../../rules/catalogue.js';

export const SOFIA = { lat: 42.6975, lon: 23.3241 };

export const newEmail = () => `hiker-${randomUUID().slice(0, 8)}@example.com`;

/** The body of `PUT /climbs/{id}`. */
export const climbBody = (changes) => ({
  peak_id: 'musala',
  climbed_on: '2026-07-01',
  notes: 'Clear sky',
  created_at: '2026-07-01T15:00:00.000Z',
  updated_at: '2026-07-01T15:00:00.000Z',
  deleted: false,
  ...changes,
});

/** A diary of any length, spread over the peaks and over thirty years. */
export const manyClimbs = (count, changes) =>
  Array.from({ length: count }, (_, index) =>
    climbBody({
      peak_id: PEAKS[(index * 7) % 30].id,
      climbed_on: new Date(Date.UTC(1995, 0, 1 + ((index * 37) % 11000))).toISOString().slice(0, 10),
      notes: `Climb ${index}: wind on the ridge, чай в хижата и дълго слизане.`,
      ...changes,
    }),
  );
