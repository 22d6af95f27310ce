// JSON values in the key-value store, which device backups exclude. Every value can be rebuilt, so
// a failed read or write is logged and treated as a cache miss.

const KEY_PREFIX = 'cache:';

export function createCache({ keyValueStore, logger }) {
  async function listKeys(namePrefix) {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX + namePrefix));
  }

  return {
    /** Resolves with { [name]: value } for the names that start with `namePrefix`. */
    async readValues(namePrefix) {
      try {
        const entries = await keyValueStore.multiGet(await listKeys(namePrefix));
        return Object.fromEntries(
          entries.map(([key, json]) => [key.slice(KEY_PREFIX.length), JSON.parse(json)]),
        );
      } catch (error) {
        logger.logError(`Cache read failed for namePrefix ${namePrefix}`, error);
        return {};
      }
    },

    async writeValues(valueByName) {
      const entries = Object.entries(valueByName);
      try {
        await keyValueStore.multiSet(
          entries.map(([name, value]) => [KEY_PREFIX + name, JSON.stringify(value)]),
        );
      } catch (error) {
        logger.logError(`Cache write failed for names ${Object.keys(valueByName)}`, error);
      }
    },

    /** Rejects on failure, because the caller must know that data remains. */
    async deleteValues() {
      const keys = await listKeys('');
      if (keys.length > 0) await keyValueStore.multiRemove(keys);
    },
  };
}
