import { climbFields, hasClimbShape } from '../../rules/climb.js';
import { openRecords } from './records.js';

const WHOLE = {
  climb: hasClimbShape,
  unlock: (unlock) => typeof unlock?.unlocked_at === 'string',
  draft: (draft) => typeof draft?.notes === 'string' && typeof draft.climbed_on === 'string',
};

/** One account's share of the phone's storage: a key for each climb, unlock and draft, and one for the cursor. */
export function openDiaryDisk(storage, userId) {
  const records = openRecords(storage, `account/${userId}/`);

  async function read(kind, ids) {
    const values = await records.readMany(ids.map((id) => `${kind}/${id}`));
    const whole = new Map();
    values.forEach((value, index) => {
      if (!WHOLE[kind](value)) return;
      whole.set(ids[index], kind === 'climb' ? Object.assign(value, { id: ids[index] }) : value);
    });
    return whole;
  }

  return {
    /** A Map of the ids that are stored whole. */
    read,
    async readAll() {
      const names = await records.names();
      const idsOf = (kind) => names.filter((name) => name.startsWith(kind)).map((name) => name.slice(kind.length + 1));
      const climbIds = idsOf('climb');
      const rows = await read('climb', climbIds);
      return {
        rows,
        damagedIds: climbIds.filter((id) => !rows.has(id)),
        unlocks: await read('unlock', idsOf('unlock')),
        drafts: await read('draft', idsOf('draft')),
        cursor: (await records.read('cursor')) ?? null,
      };
    },
    writeClimbs: (rows) =>
      records.writeMany(
        rows.map((row) => [
          `climb/${row.id}`,
          { ...climbFields(row), sync_state: row.sync_state, refusal: row.refusal },
        ]),
      ),
    write: (kind, entries) => records.writeMany(entries.map(([id, value]) => [`${kind}/${id}`, value])),
    remove: (kind, ids) => records.remove(ids.map((id) => `${kind}/${id}`)),
    writeCursor: (cursor) => records.write('cursor', cursor),
    removeCursor: () => records.remove(['cursor']),
    removeAll: async () => records.remove(await records.names()),
  };
}
