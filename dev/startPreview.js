// Creates the fakes for the requested scenario. The same request as last time continues its data.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { loadServices } from '../src/services';
import { createControls } from './createControls';
import { createFakeAdapters } from './fakes';
import { readQueryParameter, reloadPreview } from './host';
import { addStartTime, buildScenario } from './scenarios';
import { seedDatabase } from './scenarios/seedDatabase';

const RUN_KEY = 'preview:run';
const FAKE_STATE_KEY = 'preview:fakeState';
const SELECTED_SCENARIO_KEY = 'preview:selectedScenario';

async function readJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

async function readScenarioRequest() {
  if (globalThis.previewScenario) return globalThis.previewScenario;
  const selectedName = await AsyncStorage.getItem(SELECTED_SCENARIO_KEY);
  return {
    name: readQueryParameter('scenario') ?? selectedName ?? 'new-user',
    isInteractive: true,
  };
}

// Sample arrays can exceed the storage quota, so their lengths identify them.
function getRequestId(request) {
  return JSON.stringify(request, (key, value) => (Array.isArray(value) ? value.length : value));
}

function persistFakeState(fakeStore) {
  let isScheduled = false;
  function writeState() {
    const { healthCallCount, sharedFiles, cues, loggedErrors, ...state } = fakeStore.getState();
    isScheduled = false;
    AsyncStorage.setItem(FAKE_STATE_KEY, JSON.stringify(state));
  }
  writeState();
  fakeStore.subscribe(() => {
    if (!isScheduled) setTimeout(writeState);
    isScheduled = true;
  });
}

/** Resolves with { adapters, fakeStore, controls, services, scenarioName }. */
export async function startPreview() {
  const connectionPromise = openDatabaseAsync('mamsha-preview.db');
  const openDatabase = () => connectionPromise;
  const request = await readScenarioRequest();
  const requestId = getRequestId(request);
  const previousRun = await readJson(RUN_KEY);
  const isContinued = previousRun?.requestId === requestId;
  const scenario = buildScenario(
    isContinued ? { ...request, startTime: previousRun.startTime } : addStartTime(request),
  );

  if (!isContinued) {
    const keys = await AsyncStorage.getAllKeys();
    for (const key of keys.filter((name) => name !== SELECTED_SCENARIO_KEY))
      await AsyncStorage.removeItem(key);
    await seedDatabase(openDatabase, scenario);
    await AsyncStorage.setItem(
      RUN_KEY,
      JSON.stringify({ requestId, startTime: scenario.startTime }),
    );
  }

  const savedState = await readJson(FAKE_STATE_KEY);
  const fakes = createFakeAdapters(scenario, {
    keyValueStore: AsyncStorage,
    openDatabase,
    savedState,
  });
  persistFakeState(fakes.fakeStore);
  globalThis.previewControls = createControls(fakes);
  return {
    ...fakes,
    controls: globalThis.previewControls,
    services: await loadServices(fakes.adapters),
    scenarioName: request.name,
  };
}

/** Reloads the preview at the start of the scenario called `name`. */
export async function restartScenario(name) {
  await AsyncStorage.removeItem(RUN_KEY);
  await AsyncStorage.setItem(SELECTED_SCENARIO_KEY, name);
  reloadPreview({ scenario: name });
}
