import { dequal } from 'dequal/lite';
import { byDiaryOrder } from '../../rules/diary.js';
import { openPlans } from '../../rules/plans.js';
import { isReadable } from './entries.js';

/** What the screens read of an account. A row is a record with its `id`, `sync_state` and `refusal`. */
export const EMPTY_DIARY = {
  /** Every climb's row by id, deleted ones included. */
  rows: new Map(),
  climbs: [],
  climbed: new Set(),
  unlocks: new Map(),
  /** Earned by a save on this phone, and not yet shown. */
  unseenBadges: [],
  /** The rows of the peaks that are still to be climbed, by day and then in the hiker's order. */
  plans: [],
  drafts: new Map(),
  damagedCount: 0,
  /** Climbs that a later version wrote and this one cannot show. They are kept, and they sync. */
  unknownCount: 0,
  /** The disk could not be read (`storage`), or holds a `newer_format`: what is above is not the whole diary. */
  unreadable: false,
  /** The first full pull since signing in has not finished. */
  restoring: false,
};

const sameOr = (before, after) => (dequal(before, after) ? before : after);

/** Brings `before` up to date with a collection. Whatever has not changed keeps its identity, and so is not redrawn. */
function updateRows(before, { kind, entries, unshownIds }) {
  const changes = new Map();
  for (const id of unshownIds) {
    const { record, sync_state, refusal } = entries.get(id) ?? {};
    const isShown = record && isReadable(kind, record) && kind.isKnown(id, record);
    // Not a spread, after which V8 gives each row a shape of its own, and every pass over the diary is slow.
    const row = isShown ? Object.assign({}, record, { id, sync_state, refusal }) : undefined;
    if (!dequal(row, before.get(id))) changes.set(id, row);
  }
  unshownIds.clear();
  const rows = changes.size > 0 ? new Map(before) : before;
  changes.forEach((row, id) => (row ? rows.set(id, row) : rows.delete(id)));
  return { rows, changes };
}

/** Sorts only what has changed, so that a save costs one pass over the diary. */
function reorder(climbs, changes) {
  const fresh = [...changes.values()].filter((row) => row && !row.deleted).sort(byDiaryOrder);
  const ordered = [];
  let next = 0;
  for (const climb of climbs) {
    if (changes.has(climb.id)) continue;
    while (next < fresh.length && byDiaryOrder(fresh[next], climb) < 0) ordered.push(fresh[next++]);
    ordered.push(climb);
  }
  return ordered.concat(fresh.slice(next));
}

function climbsView(before, collection) {
  const { rows, changes } = updateRows(before.rows, collection);
  const counts = { damagedCount: collection.damagedIds.size, unknownCount: collection.entries.size - rows.size };
  if (changes.size === 0) return counts;
  const climbs = reorder(before.climbs, changes);
  const climbed = new Set(climbs.map((climb) => climb.peak_id));
  const isSame = climbed.size === before.climbed.size && [...climbed].every((id) => before.climbed.has(id));
  return { ...counts, rows, climbs, climbed: isSame ? before.climbed : climbed };
}

/** Returns a function from the diary that is shown to the one that these collections now hold. */
export function diaryViewer({ climb, unlock, plan }) {
  let planRows = new Map();
  return (before) => {
    const after = { ...before, ...climbsView(before, climb) };
    const unlocks = updateRows(before.unlocks, unlock).rows;
    const unseenBadges = unlock.idsWhere(({ unseen }) => unseen).filter((id) => unlocks.has(id));
    planRows = updateRows(planRows, plan).rows;
    return {
      ...after,
      unlocks,
      unseenBadges: sameOr(before.unseenBadges, unseenBadges),
      plans: sameOr(before.plans, openPlans([...planRows.values()], after.climbs)),
    };
  };
}
