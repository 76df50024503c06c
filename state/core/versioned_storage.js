import { FORMAT, migrate } from './migrations.js';

// AsyncStorage's multiGet takes time quadratic in the number of keys.
const KEYS_PER_READ = 500;

/** `kind` is `storage` when the phone's storage refused, or `newer_format` when a later version wrote there. */
export class StorageFailure extends Error {
  constructor(kind, cause) {
    super(cause?.message ?? kind);
    Object.assign(this, { kind, cause });
  }
}

const refused = (cause) => {
  throw new StorageFailure('storage', cause);
};

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The JSON values under one key prefix. One that is missing or damaged reads as undefined, and a failed read throws.
 * After meeting a value of a newer format it changes nothing more, as it cannot know what that value relies on.
 */
export function openVersionedStorage(storage, prefix = '') {
  let hasMetNewer = false;

  function decode(name, text) {
    const stored = text && parse(text);
    hasMetNewer ||= stored?.format > FORMAT;
    if (!(stored?.format >= 1 && stored.format <= FORMAT) || stored.value == null) return undefined;
    return stored.format === FORMAT ? stored.value : migrate(name, stored);
  }

  function refuseIfNewer() {
    if (hasMetNewer) throw new StorageFailure('newer_format');
  }

  const values = {
    hasMetNewer: () => hasMetNewer,
    refuseIfNewer,
    async names() {
      const keys = await storage.getAllKeys().catch(refused);
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async readMany(names) {
      const found = [];
      for (let start = 0; start < names.length; start += KEYS_PER_READ) {
        const keys = names.slice(start, start + KEYS_PER_READ).map((name) => prefix + name);
        for (const [, text] of await storage.multiGet(keys).catch(refused))
          found.push(decode(names[found.length], text));
      }
      return found;
    },
    async writeMany(entries) {
      if (entries.length === 0) return;
      refuseIfNewer();
      const pairs = entries.map(([name, value]) => [prefix + name, JSON.stringify({ format: FORMAT, value })]);
      await storage.multiSet(pairs).catch(refused);
    },
    async remove(names) {
      if (names.length === 0) return;
      refuseIfNewer();
      await storage.multiRemove(names.map((name) => prefix + name)).catch(refused);
    },
    read: async (name) => (await values.readMany([name]))[0],
    write: (name, value) => values.writeMany([[name, value]]),
  };
  return values;
}
