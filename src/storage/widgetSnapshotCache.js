// The latest published widget snapshot.

const SNAPSHOT_NAME = 'widgetSnapshot';

/** Resolves with undefined on a cache miss. */
export async function readCachedSnapshot(cache) {
  const valueByName = await cache.readValues(SNAPSHOT_NAME);
  return valueByName[SNAPSHOT_NAME];
}

export function writeCachedSnapshot(cache, snapshot) {
  return cache.writeValues({ [SNAPSHOT_NAME]: snapshot });
}
