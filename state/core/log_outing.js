import { v5 as uuidFromName } from 'uuid';
import { precisionOf } from '../../rules/climb_date.js';
import { peaksOn } from '../../rules/plans.js';

const NAMESPACE = '0c7f3b0e-6d1a-4c58-9a52-3f0d8a39b7e1';

/** The same on every phone, so that two which log one outing before they sync make one climb. */
function climbId(rows, ...name) {
  for (let attempt = 0; ; attempt++) {
    const id = uuidFromName([...name, attempt].join(' '), NAMESPACE);
    // A climb that was deleted, or changed since, keeps its id.
    if (!rows.has(id)) return id;
  }
}

/**
 * Settles the outing that was planned for `day`. The peaks that were `reached` are logged `on` a day, unless the diary
 * already has them then. Whatever is left of the outing stays on the plan, with no day.
 */
export async function logOuting({ diary, userId }, { day, reached, on }) {
  const { climbs, rows } = diary.store.getState();
  const thatDay = climbs.filter((climb) => climb.climbed_on === on && precisionOf(climb) === 'day');
  const fresh = reached
    .filter((peakId) => !thatDay.some(({ peak_id }) => peak_id === peakId))
    .map((peak_id) => ({ id: climbId(rows, userId, peak_id, on), peak_id, climbed_on: on, notes: '' }));
  await diary.addClimbs(fresh);

  const left = peaksOn(diary.store.getState().plans, day).map(({ id }) => id);
  // The climbs are safe by now. If this fails, the day just asks again about the peaks that are left.
  if (left.length > 0) await diary.planPeaks(left, null).catch(() => {});
}
