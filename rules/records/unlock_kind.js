import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { findAchievement } from '../achievements.js';
import { Timestamp } from './schemas.js';

const earliest = (kept, arrived) =>
  arrived.unlocked_at < kept.unlocked_at ? { ...kept, ...arrived } : { ...arrived, ...kept };

/**
 * @typedef {object} Unlock
 * @property {string} unlocked_at When the achievement was first met, on any phone.
 */

/** @type {import('./kinds.js').Kind} */
export const unlockKind = {
  name: 'unlock',
  collection: 'achievements',
  idField: 'achievement_id',
  id: v.string(),
  schema: v.looseObject({ unlocked_at: Timestamp }),
  problem: (id) => (findAchievement(id) ? null : 'unknown_achievement'),
  isKnown: (id) => Boolean(findAchievement(id)),
  merge: earliest,
  overwrite: earliest,
  saysTheSame: dequal,
  snapshotOf: (unlock) => unlock,
  restamp: (unlock) => unlock,
};
