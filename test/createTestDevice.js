// A phone for one test: fake adapters over real SQLite.
import { createControls } from '../dev/createControls';
import { createFakeAdapters } from '../dev/fakes';
import { seedDatabase } from '../dev/scenarios/seedDatabase';
import { createSqlConnection } from './createSqlConnection';

/** A Wednesday, in local time. */
export const START_TIME = '2027-01-13T18:30:00';

function createKeyValueStore() {
  const values = new Map();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}

/**
 * Resolves with { adapters, controls, fakeStore, connection }. `scenario` has the fields of a
 * preview scenario. By default onboarding is complete, in English; `settings: null` is a first launch.
 */
export async function createTestDevice({ settings = {}, ...scenarioFields } = {}) {
  const scenario = {
    startTime: START_TIME,
    settings: settings && { language: 'en', ...settings },
    ...scenarioFields,
  };
  const connection = await createSqlConnection();
  const openDatabase = async () => connection;
  await seedDatabase(openDatabase, scenario);
  const fakes = createFakeAdapters(scenario, {
    keyValueStore: createKeyValueStore(),
    openDatabase,
  });
  return { ...fakes, controls: createControls(fakes), connection };
}
