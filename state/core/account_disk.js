import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { KINDS } from '../../rules/records/kinds.js';
import { parseEmail } from '../../rules/sign_in.js';
import { openCollection } from './collection.js';
import { diaryViewer, EMPTY_DIARY } from './diary_view.js';
import { readDrafts } from './drafts.js';
import { openVersionedStorage } from './versioned_storage.js';

const ACCOUNTS_PREFIX = 'account/';
export const OWNER = 'owner';
export const CURSORS = 'cursor';
const UNFINISHED = 'unfinished';

// A younger mark may be that of another browser tab, which is still writing.
const ABANDONED_MS = 60000;

/** All that a phone stores for one account, and the store through which screens see it. Disk comes before screen. */
export function openAccountDisk({ storage, userId, now }) {
  const values = openVersionedStorage(storage, `${ACCOUNTS_PREFIX}${userId}/`);
  const collections = Object.fromEntries(KINDS.map((kind) => [kind.name, openCollection(values, kind)]));
  const store = createStore(() => EMPTY_DIARY);
  const view = diaryViewer(collections);
  const inTurn = pLimit(1);
  const show = (rest) => store.setState({ ...view(store.getState()), ...rest });

  async function undo({ names }) {
    await values.remove(names);
    await values.remove([UNFINISHED]);
  }

  async function readAll() {
    const unfinished = await values.read(UNFINISHED);
    const unsaved = new Set(unfinished?.names);
    const names = (await values.names()).filter((name) => !unsaved.has(name));
    for (const collection of Object.values(collections)) await collection.load(names);
    const cursors = await values.read(CURSORS);
    const drafts = await readDrafts(values, names, collections.climb);
    values.refuseIfNewer();
    if (unfinished && Math.abs(now() - unfinished.at) > ABANDONED_MS) await undo(unfinished);
    return { drafts, restoring: !cursors?.restored };
  }

  return {
    values,
    collections,
    store,
    show,

    /** Makes a function run only when no other change is under way. */
    queued:
      (change) =>
      (...inputs) =>
        inTurn(change, ...inputs),

    async load() {
      try {
        show({ ...(await readAll()), unreadable: false });
      } catch (failure) {
        if (!failure.kind) throw failure;
        store.setState({ unreadable: failure.kind });
      }
    },

    /** The owner goes last, so that a wipe that was cut short is found and finished at the next sign-in. */
    async removeAll() {
      await values.remove((await values.names()).filter((name) => name !== OWNER));
      await values.remove([OWNER]);
    },

    /**
     * Stores new entries, all or none. Only Android writes many keys in one step, so they count as unsaved for as
     * long as a mark names them.
     */
    async addAll(collection, ids, entryFor) {
      const isMany = ids.length > 1;
      const earlier = await values.read(UNFINISHED);
      if (earlier) await undo(earlier);
      const stored = await collection.read(ids);
      const freshIds = ids.filter((_, index) => !stored[index]);
      if (isMany) await values.write(UNFINISHED, { at: now(), names: freshIds.map(collection.nameOf) });
      try {
        await collection.change(ids, (entry, index) => entry ?? entryFor(index));
        if (isMany) await values.remove([UNFINISHED]);
      } catch (failure) {
        await collection.remove(freshIds);
        await values.remove([UNFINISHED]);
        throw failure;
      }
    },
  };
}

/** The ids of the accounts that this address has had on this phone. */
export async function accountsOf(storage, email) {
  const values = openVersionedStorage(storage, ACCOUNTS_PREFIX);
  const names = (await values.names()).filter((name) => name.endsWith(`/${OWNER}`));
  const owners = await values.readMany(names);
  const isTheirs = (_, index) => typeof owners[index] === 'string' && parseEmail(owners[index]) === parseEmail(email);
  return names.filter(isTheirs).map((name) => name.split('/')[0]);
}
