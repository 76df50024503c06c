import * as v from 'valibot';
import { achievementsMet } from '../../rules/achievements.js';
import { cleanNotes, climbProblem, lastAllowedDay } from '../../rules/climb.js';
import { localDay, timestamp } from '../../rules/days.js';
import { climbsSince } from '../../rules/plans.js';
import { climbKind } from '../../rules/records/climb_kind.js';
import { recordIn } from '../../rules/records/kinds.js';
import { planKind } from '../../rules/records/plan_kind.js';
import { draftKey } from './drafts.js';
import { changed } from './entries.js';

const newRecord = (fields, stamp, created_at = stamp) => ({ ...fields, created_at, updated_at: stamp, deleted: false });

function refuse(problem) {
  if (problem) throw new Error(problem);
}

/** What a hiker does to one account's records. Each resolves once it is on disk, and then calls `onChange`. */
export function createDiary({ disk, now, serverClock, onChange }) {
  const { store, queued } = disk;
  const { climb: climbs, unlock: unlocks, plan: plans } = disk.collections;

  async function award({ unseen }) {
    const earned = achievementsMet(store.getState().climbed).filter(({ id }) => !unlocks.entries.has(id));
    if (earned.length === 0) return;
    const unlock = { record: { unlocked_at: timestamp(now()) }, sync_state: 'pending', ...(unseen && { unseen }) };
    await unlocks.change(
      earned.map(({ id }) => id),
      (stored) => stored ?? unlock,
    );
    disk.show();
  }

  // The climbs are safe by now, so this failure must not be reported as a failed save. The next sync awards again.
  const awardIfPossible = () => award({ unseen: true }).catch(() => {});

  const action = (write) =>
    queued(async (...inputs) => {
      await write(...inputs);
      disk.show();
      await awardIfPossible();
      onChange();
    });

  /** `change(previous, stamp, index)` gives each id's new record, or `previous` to write nothing. */
  const changeRecords = (collection, ids, change) =>
    collection.change(ids, (entry, index) =>
      changed(collection.kind, entry, serverClock.read(), (previous, stamp) => change(previous, stamp, index)),
    );

  const removeRecords = (collection, ids) =>
    changeRecords(collection, ids, (previous, updated_at) =>
      !previous || previous.deleted ? previous : collection.kind.tombstone({ ...previous, updated_at }),
    );

  return {
    store,

    load: queued(async () => {
      await disk.load();
      // The app may have been killed between a save and its badges.
      const hasSaved = store.getState().climbs.some(({ sync_state }) => sync_state === 'pending');
      if (hasSaved) await awardIfPossible();
    }),

    /** Stores all or none. A climb whose id is already stored is skipped, so a second tap adds nothing. */
    addClimbs: action((fresh) => {
      const clock = serverClock.read();
      const records = fresh.map(({ peak_id, climbed_on, date_precision = 'day', notes }, index) => {
        const fields = { peak_id, climbed_on, notes, ...(date_precision !== 'day' && { date_precision }) };
        refuse(climbProblem(fields, localDay(now())));
        // Climbs of one day keep the order in which they were given.
        return v.parse(climbKind.schema, newRecord(fields, timestamp(clock.now), timestamp(clock.now + index)));
      });
      const ids = fresh.map(({ id }) => id);
      return disk.addAll(climbs, ids, (index) => changed(climbKind, undefined, clock, () => records[index]));
    }),

    /**
     * Applies the fields that the hiker touched. `base` is the row that they began from, and `dismissed` the ids of the
     * rival notes that they dealt with. A real change to a climb that was deleted meanwhile brings it back.
     */
    editClimb: action(({ id, changes: { notes, ...fields }, base, dismissed }) => {
      const changes = { ...fields, ...(notes !== undefined && { notes: cleanNotes(notes) }) };

      const lastDay = lastAllowedDay(localDay(now()), store.getState().rows.get(id));
      return changeRecords(climbs, [id], (previous, stamp) => {
        const isGone = !previous || previous.deleted;
        const start = isGone && base ? recordIn(climbKind, base) : previous;
        refuse(!start && 'unknown_climb');
        const edited = climbKind.edit(start, { changes, base, dismissed, stamp });
        if (edited === start) return previous;
        refuse(climbProblem({ ...edited, deleted: false }, lastDay));
        return { ...edited, deleted: false };
      });
    }),

    removeClimbs: action(async (ids) => {
      // First, so that a badge whose write once failed is not lost with the climb that earned it.
      await awardIfPossible();
      await removeRecords(climbs, ids);
    }),

    /** Puts peaks on the plan. With a `day`, or null for none, also moves them to the end of that day, in this order. */
    planPeaks: action((peakIds, day) => {
      const { plans: open, climbs: diary } = store.getState();
      const added_on = localDay(now());
      const last = Math.max(0, ...open.map(({ position }) => position));
      return changeRecords(plans, peakIds, (previous, stamp, index) => {
        const peakId = peakIds[index];
        const isOpen = open.some(({ id }) => id === peakId);
        if (isOpen && day === undefined) return previous;
        // A first plan with no day says nothing of the day, so that it does not undo another phone's.
        const place = { position: last + 1 + index, ...((previous || day) && { planned_on: day ?? null }) };
        const earlier_climbs = climbsSince(diary, peakId, added_on).map(({ id }) => id);
        const changes = isOpen ? place : { ...place, added_on, earlier_climbs };
        const isLive = previous && !previous.deleted;
        const record = isLive ? planKind.edit(previous, { changes, stamp }) : newRecord(changes, stamp);
        refuse(planKind.problem(peakId, record));
        return record;
      });
    }),

    /** Gives the peaks of one day this order. */
    orderPlans: action((peakIds) =>
      changeRecords(plans, peakIds, (previous, stamp, position) =>
        !previous || previous.deleted ? previous : planKind.edit(previous, { changes: { position }, stamp }),
      ),
    ),

    unplanPeaks: action((peakIds) => removeRecords(plans, peakIds)),

    /** For badges that a pull has earned, which open no sheet. */
    awardQuietly: queued(() => award({ unseen: false })),

    markBadgesSeen: queued(async (ids) => {
      const seen = (entry) => entry && { ...entry, unseen: undefined };
      // On a full disk they are shown once more at the next launch, but not again now.
      await unlocks.change(ids, seen).catch(() => ids.forEach((id) => delete unlocks.entries.get(id)?.unseen));
      disk.show();
    }),

    /** Stores a draft, or forgets it if `draft` is null. It stays in memory even when the disk refuses. */
    keepDraft(name, draft) {
      const drafts = new Map(store.getState().drafts);
      if (draft) drafts.set(name, draft);
      else if (!drafts.delete(name)) return Promise.resolve();
      store.setState({ drafts });
      const write = () => (draft ? disk.values.write(draftKey(name), draft) : disk.values.remove([draftKey(name)]));
      return queued(write)().catch(() => {});
    },

    /** How many changes have not reached the server. */
    unsyncedCount: () =>
      [climbs, plans].flatMap((collection) => collection.idsWhere(({ sync_state }) => sync_state !== 'synced')).length,
  };
}
