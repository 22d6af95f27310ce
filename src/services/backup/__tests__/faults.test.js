// Runs a deletion and an import once per call site, with a fault at that site.
import {
  BACKUP_SCENARIO,
  exportScenario,
  importText,
  readUserData,
} from '../../../../test/backupScenario';
import { createTestDevice } from '../../../../test/createTestDevice';
import { interceptAdapters } from '../../../../test/integration/interceptAdapters';
import { advanceClock, restartServices } from '../../../../test/startServices';

const SETTLE_DURATION_MS = 3000;
const USER_SCENARIO = {
  ...BACKUP_SCENARIO,
  settings: { ...BACKUP_SCENARIO.settings, reminder: { enabled: true } },
};

/** Adds the SQL reads to the calls that interceptAdapters routes through `interceptCall`. */
function interceptAllCalls(device, interceptCall) {
  const connection = { ...device.connection };
  for (const methodName of ['getAllAsync', 'getFirstAsync']) {
    connection[methodName] = (...args) =>
      interceptCall(args.join(' '), () => device.connection[methodName](...args));
  }
  return interceptAdapters({ ...device, connection }, interceptCall);
}

/**
 * Runs `performAction(device)`, during which the first call at `faultySite` rejects, and returns to
 * the foreground. Resolves with { device, sites, isRejected }.
 */
async function runWithFault(scenario, performAction, faultySite) {
  const baseDevice = await createTestDevice(scenario);
  let sites = null;
  const adapters = interceptAllCalls(baseDevice, async (site, performCall) => {
    const isFaulty = site === faultySite && sites?.has(site) === false;
    sites?.add(site);
    if (isFaulty) throw new Error(`Injected fault at ${site}`);
    return performCall();
  });
  const { services } = await restartServices({ ...baseDevice, adapters });
  const device = { ...baseDevice, services };
  await advanceClock(SETTLE_DURATION_MS);

  sites = new Set();
  const [{ status }] = await Promise.allSettled([
    performAction(device),
    advanceClock(SETTLE_DURATION_MS),
  ]);
  const actionSites = [...sites];
  device.controls.reopenApp();
  await advanceClock(SETTLE_DURATION_MS);
  return { device, sites: actionSites, isRejected: status === 'rejected' };
}

async function readOutcome(device) {
  const { settings, customWorkouts, metDates } = await readUserData(device);
  const { cloudJson, scheduledReminders, widgetSnapshot } = device.controls.getState();
  return {
    installDate: settings.installDate,
    cloudInstallDate: JSON.parse(cloudJson)?.installDate ?? null,
    customWorkoutCount: customWorkouts.length,
    metDateCount: metDates.length,
    widgetStreak: widgetSnapshot.days[0]?.streak ?? null,
    hasReminders: scheduledReminders.length > 0,
  };
}

async function expectOutcomeAtEachSite(scenario, performAction, { onResolve, onReject }) {
  const { sites } = await runWithFault(scenario, performAction);
  expect(sites.length).toBeGreaterThan(20);
  for (const site of sites) {
    const { device, isRejected } = await runWithFault(scenario, performAction, site);
    const expectedOutcome = isRejected ? onReject : onResolve;
    expect({ site, ...(await readOutcome(device)) }).toEqual({ site, ...expectedOutcome });
  }
}

const USER_OUTCOME = {
  installDate: '2026-12-26',
  cloudInstallDate: '2026-12-26',
  customWorkoutCount: 2,
  metDateCount: 3,
  widgetStreak: 3,
};
const EMPTY_OUTCOME = { customWorkoutCount: 0, metDateCount: 0, hasReminders: false };

test('a deletion removes everything, or rejects and removes nothing', () =>
  expectOutcomeAtEachSite(USER_SCENARIO, ({ services }) => services.backup.deleteAllData(), {
    onResolve: { ...EMPTY_OUTCOME, installDate: null, cloudInstallDate: null, widgetStreak: null },
    onReject: { ...USER_OUTCOME, hasReminders: true },
  }));

test('an import adds everything, or rejects and adds nothing', async () => {
  const { text } = await exportScenario();
  const installDate = '2027-01-13';

  await expectOutcomeAtEachSite({}, (device) => importText(device, text), {
    onResolve: { ...USER_OUTCOME, hasReminders: false },
    onReject: { ...EMPTY_OUTCOME, installDate, cloudInstallDate: installDate, widgetStreak: 0 },
  });
});
