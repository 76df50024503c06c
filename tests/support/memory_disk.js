/** AsyncStorage's part of the native layer, over a Map. `beforeWrite` runs before each key changes, and may throw or hang. */
export function memoryStorage(disk, beforeWrite = () => {}) {
  return {
    getAllKeys: async () => [...disk.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        await beforeWrite(key, value);
        disk.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await beforeWrite(key);
        disk.delete(key);
      }
    },
  };
}

export function memoryVault(storage) {
  return {
    read: async (name) => (await storage.multiGet([`vault/${name}`]))[0][1],
    write: (name, value) => storage.multiSet([[`vault/${name}`, value]]),
    remove: (name) => storage.multiRemove([`vault/${name}`]),
  };
}
