import { isEntry } from './entries.js';

/**
 * One account's records of one kind, on disk with a key each, and in memory as `entries`. A change starts from what
 * the disk holds, because another browser tab may have written since. The caller runs one change at a time.
 */
export function openCollection(disk, kind) {
  const folder = `${kind.name}/`;
  const entries = new Map();
  const damagedIds = new Set();
  /** Those whose entry has changed since the screens were last told. */
  const unshownIds = new Set();

  async function read(ids) {
    const values = await disk.readMany(ids.map((id) => folder + id));
    return values.map((value) => (isEntry(value) ? value : undefined));
  }

  function remember(id, entry) {
    entries.set(id, entry);
    damagedIds.delete(id);
    unshownIds.add(id);
  }

  function forget(id) {
    entries.delete(id);
    damagedIds.delete(id);
    unshownIds.add(id);
  }

  return {
    kind,
    entries,
    damagedIds,
    unshownIds,
    nameOf: (id) => folder + id,
    read,

    idsWhere(test) {
      const ids = [];
      entries.forEach((entry, id) => test(entry) && ids.push(id));
      return ids;
    },

    /** `names` are all that the account has on disk. */
    async load(names) {
      const ids = names.filter((name) => name.startsWith(folder)).map((name) => name.slice(folder.length));
      const stored = await read(ids);
      [...entries.keys(), ...damagedIds].forEach(forget);
      stored.forEach((entry, index) => (entry ? remember(ids[index], entry) : damagedIds.add(ids[index])));
    },

    /** `change(stored, index)` returns the entry to keep for each id. Resolves to whether any was written. */
    async change(ids, change) {
      const stored = await read(ids);
      const kept = stored.map(change);
      const writes = ids.flatMap((id, index) =>
        kept[index] && kept[index] !== stored[index] ? [[folder + id, kept[index]]] : [],
      );
      await disk.writeMany(writes);
      kept.forEach((entry, index) =>
        entry ? remember(ids[index], entry) : entries.has(ids[index]) && forget(ids[index]),
      );
      return writes.length > 0;
    },

    async remove(ids) {
      await disk.remove(ids.map((id) => folder + id));
      ids.forEach(forget);
    },
  };
}
