// Everything the app keeps on the phone is a JSON record that carries its format.

const FORMAT = 1;

// AsyncStorage's multiGet takes time quadratic in the number of keys.
const KEYS_PER_READ = 500;

function decode(text) {
  try {
    const record = JSON.parse(text);
    return record.format === FORMAT ? record.value : undefined;
  } catch {
    return undefined;
  }
}

/** The records under one key prefix. A record that is missing or damaged reads as undefined; a failed read throws. */
export function openRecords(storage, prefix = '') {
  const records = {
    async names() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async readMany(names) {
      const values = [];
      for (let start = 0; start < names.length; start += KEYS_PER_READ) {
        const pairs = await storage.multiGet(names.slice(start, start + KEYS_PER_READ).map((name) => prefix + name));
        for (const [, text] of pairs) values.push(text ? decode(text) : undefined);
      }
      return values;
    },
    async writeMany(entries) {
      if (entries.length === 0) return;
      await storage.multiSet(
        entries.map(([name, value]) => [prefix + name, JSON.stringify({ format: FORMAT, value })]),
      );
    },
    async remove(names) {
      if (names.length > 0) await storage.multiRemove(names.map((name) => prefix + name));
    },
    read: async (name) => (await records.readMany([name]))[0],
    write: (name, value) => records.writeMany([[name, value]]),
  };
  return records;
}
