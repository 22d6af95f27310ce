// Runs the user journey once per call site, with a fault at that site.
import { createTestDevice } from '../createTestDevice';
import { advanceClock, restartServices } from '../startServices';
import { interceptAdapters } from './interceptAdapters';
import { JOURNEY_SCENARIO, JOURNEY_STEPS, readJourneyResult } from './userJourney';

const MAX_ATTEMPT_COUNT = 2;
// A write is a separate site in each step of the journey; any other call is one site.
const WRITE_PATTERN = /INSERT|UPDATE|DELETE|\.save/;
const LONGEST_TIMEOUT_MS = 30000;

const EXPECTED_RESULT = {
  streak: 4,
  badgeKeys: ['streak-3', 'walks-1', 'workouts-1'],
  customWorkoutCount: 1,
  enrollmentCount: 1,
  workoutLogCount: 1,
  walkLogCount: 1,
  pendingWriteCount: 0,
  workoutSampleTypes: ['strength', 'walking'],
  weightSampleCount: 1,
  hasScheduledReminders: true,
  iconColor: 'blue',
  isTrackingLocation: false,
};

/**
 * `fault` is { site, kind }, where `kind` is 'reject', 'hang' or 'kill' and applies to the first
 * call at `site`. Resolves with { result, sites }.
 */
async function runJourney(fault) {
  const baseDevice = await createTestDevice(JOURNEY_SCENARIO);
  const sites = new Set();
  let stepName = 'launch';
  let pendingFaultKind = null;
  let device;

  function launchProcess() {
    let isKilled = false;
    const adapters = interceptAdapters(baseDevice, async (callName, performCall) => {
      const site = WRITE_PATTERN.test(callName) ? `${stepName}: ${callName}` : callName;
      const isFaulty = site === fault?.site && !sites.has(site);
      sites.add(site);
      if (isFaulty && fault.kind === 'reject') throw new Error(`Injected fault at ${site}`);
      if (isFaulty) pendingFaultKind = fault.kind;
      isKilled ||= isFaulty && fault.kind === 'kill';
      return isFaulty || isKilled ? new Promise(() => {}) : performCall();
    });
    return restartServices({ ...baseDevice, adapters });
  }

  async function recoverFromFault() {
    await advanceClock();
    const faultKind = pendingFaultKind;
    pendingFaultKind = null;
    if (faultKind === 'hang') jest.advanceTimersByTime(LONGEST_TIMEOUT_MS);
    if (faultKind === 'kill') {
      // SQLite rolls back the open transaction of a process that has ended.
      await baseDevice.connection.execAsync('SAVEPOINT recovery; ROLLBACK');
      device = await launchProcess();
    }
    await advanceClock();
  }

  const launch = launchProcess();
  await advanceClock();
  await recoverFromFault();
  device ??= await launch;
  await recoverFromFault();
  for (const [name, step] of Object.entries(JOURNEY_STEPS)) {
    stepName = name;
    for (
      let attempt = 0;
      attempt < MAX_ATTEMPT_COUNT && !(await step.isDone(device));
      attempt += 1
    ) {
      // The action is not awaited, because a killed process never settles it.
      Promise.allSettled([step.perform(device)]);
      await advanceClock(1000);
      await recoverFromFault();
    }
  }
  stepName = 'return';
  device.controls.reopenApp();
  await recoverFromFault();
  return { result: await readJourneyResult(device), sites: [...sites] };
}

async function expectResultAtEachSite(kind, sites) {
  expect(sites.length).toBeGreaterThan(20);
  for (const site of sites) {
    const { result } = await runJourney({ site, kind });
    expect({ site, ...result }).toEqual({ site, ...EXPECTED_RESULT });
  }
}

let allSites;
beforeAll(async () => {
  allSites = (await runJourney()).sites;
});

test('loses and duplicates nothing when any one adapter call or write rejects', () =>
  expectResultAtEachSite('reject', allSites));

test('loses and duplicates nothing when any one adapter call hangs', () => {
  const adapterSites = allSites.filter((site) => site.includes('.'));
  return expectResultAtEachSite('hang', adapterSites);
});

test('loses and duplicates nothing when the process ends before any one write', () => {
  const writeSites = allSites.filter((site) => WRITE_PATTERN.test(site));
  return expectResultAtEachSite('kill', writeSites);
});
