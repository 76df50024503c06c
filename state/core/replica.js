import { digestOf, KINDS } from '../../rules/records/kinds.js';
import { withBelievableStamps } from '../../rules/records/writes.js';
import { CURSORS, OWNER } from './account_disk.js';
import { draftKey } from './drafts.js';
import { answered, corrected, isReadable, joined, reconciled } from './entries.js';

// Moving a diary in a browser needs room for only this many rows twice over.
const MOVED_AT_ONCE = 200;

const isPending = ({ sync_state }) => sync_state === 'pending';
const isSynced = ({ sync_state }) => sync_state === 'synced';

/** One account's records as a copy of the server's: what sync, signing in and signing out do to them. */
export function createReplica({ disk, serverClock }) {
  const { values, queued, store } = disk;
  const collectionOf = (kind) => disk.collections[kind.name];
  const readCursors = async () => (await values.read(CURSORS)) ?? {};

  async function changeCursors(changes) {
    const cursors = await readCursors();
    if (Object.keys(changes).some((key) => changes[key] !== cursors[key]))
      await values.write(CURSORS, { ...cursors, ...changes });
  }

  /** Showing costs a pass over the diary, so a long transfer does it only each time that it has done as much again. */
  async function changeInBulk(kind, items, change) {
    const collection = collectionOf(kind);
    const ids = items.map(({ id }) => id);
    await collection.change(ids, (entry, index) => change(kind, entry, items[index], serverClock.read()));
    if (collection.unshownIds.size * 2 >= collection.entries.size) disk.show();
  }

  const changeWhere = (collection, test, change) =>
    collection.change(collection.idsWhere(test), (entry) => (entry && test(entry) ? change(entry) : entry));

  const forgetHeld = (collection) =>
    changeWhere(
      collection,
      ({ held_at }) => held_at !== undefined,
      ({ held_at, ...entry }) => entry,
    );

  return {
    show: queued(disk.show),
    unreadable: () => store.getState().unreadable,
    pendingIds: (kind) => collectionOf(kind).idsWhere(isPending),
    cursorOf: async (kind) => (await readCursors())[kind.name],

    /** Those of `ids` that are still pending, as `{id, record}`, with their stamps corrected for good. */
    readyToSend: queued(async (kind, ids) => {
      const collection = collectionOf(kind);
      await collection.change(ids, (entry) => entry && corrected(kind, entry, serverClock.read()));
      return ids
        .filter((id) => collection.entries.has(id) && isPending(collection.entries.get(id)))
        .map((id) => ({ id, record: collection.entries.get(id).record }));
    }),

    acceptAnswers: queued((kind, answers) => changeInBulk(kind, answers, answered)),

    /** The cursor is stored only after the rows. */
    acceptPage: queued(async (kind, { rows, cursor }) => {
      const believable = ({ id, record, held_at }) => ({
        id,
        held_at,
        record: isReadable(kind, record) ? withBelievableStamps(kind, record, held_at) : record,
      });
      await changeInBulk(kind, rows.map(believable), reconciled);
      await changeCursors({ [kind.name]: cursor });
    }),

    /** What the server's digest must be, if it holds just what this phone has pulled. */
    digest: (kind) =>
      digestOf(Array.from(collectionOf(kind).entries.values(), ({ held_at }) => held_at).filter(Boolean)),

    /** Makes the next pull start over, and trusts the server with nothing until then. */
    doubtServer: queued(async (kind) => {
      await changeCursors({ [kind.name]: undefined });
      await forgetHeld(collectionOf(kind));
    }),

    /** After a pull to the end: queues again whatever was synced, and yet has not been listed. */
    requeueUnlisted: queued((kind) =>
      changeWhere(
        collectionOf(kind),
        (entry) => isSynced(entry) && !entry.held_at,
        (entry) => ({ ...entry, sync_state: 'pending' }),
      ),
    ),

    finishRestoring: queued(async () => {
      await changeCursors({ restored: true });
      disk.show({ restoring: false });
    }),

    /** At sign-in. The server may have been restored from a backup since these records were last synced. */
    startOver: queued(async () => {
      await disk.load();
      if (values.hasMetNewer()) return;
      await values.remove([CURSORS]);
      for (const kind of KINDS) await forgetHeld(collectionOf(kind));
    }),

    /** By this, a diary is found again if its address comes back under another id. */
    noteOwner: queued(async (email) => {
      if ((await values.read(OWNER)) !== email) await values.write(OWNER, email);
    }),

    /** Moves in all that is on `earlier`, another account's disk. Cut short, it can be done again. */
    takeOver: queued(async (earlier) => {
      for (const kind of KINDS) {
        const source = earlier.collections[kind.name];
        const items = Array.from(source.entries, ([id, entry]) => ({ ...entry, id }));
        for (let start = 0; start < items.length; start += MOVED_AT_ONCE) {
          const some = items.slice(start, start + MOVED_AT_ONCE);
          await changeInBulk(kind, some, joined);
          await source.remove(some.map(({ id }) => id));
        }
      }
      const drafts = [...earlier.store.getState().drafts].filter(([name]) => !store.getState().drafts.has(name));
      await values.writeMany(drafts.map(([name, draft]) => [draftKey(name), draft]));
      disk.show({ drafts: new Map([...drafts, ...store.getState().drafts]) });
    }),

    /** At sign-out. The cursors go first: rows missing under a kept cursor would never be pulled again. */
    forgetWhatServerHolds: queued(async () => {
      await disk.load();
      if (store.getState().unreadable) return;
      await values.remove([CURSORS]);
      for (const collection of KINDS.map(collectionOf))
        await collection.remove(collection.idsWhere((entry) => isSynced(entry) && entry.held_at !== undefined));
      if ((await values.names()).every((name) => name === OWNER)) await values.remove([OWNER]);
    }),

    wipe: queued(disk.removeAll),
  };
}
