import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createCoordinate, emitStraightWalk } from '../../../../test/walkPoints';
import { getWalkStatus } from '../../../domain/walk/activeWalk';
import { deleteAllRows } from '../../../storage/deleteAllRows';
import { loadServices } from '../..';
import { ADAPTER_TIMEOUTS } from '../../addAdapterTimeouts';

const getWalk = ({ services }) => services.walk.store.getState().walk;
const isTracking = ({ controls }) => Boolean(controls.getState().isTrackingLocation);

async function recordWalk(distanceM, scenario) {
  const device = await startServices(scenario);
  await device.services.walk.startRecording();
  await continueWalk(device, { distanceM });
  return device;
}

async function continueWalk(device, options) {
  emitStraightWalk(device, options);
  await advanceClock();
}

/** Resolves with the stored WalkLog. */
async function saveWalk(device) {
  const { id } = getWalk(device);
  await device.services.walk.saveWalk();
  await advanceClock();
  return device.services.walk.readWalkLog(id);
}

describe('saving', () => {
  test('stores the totals, with the energy for the latest weight', async () => {
    const device = await recordWalk(400, { weightSamples: [{ time: '2027-01-10T08:00', kg: 90 }] });
    expect(await saveWalk(device)).toMatchObject({
      date: '2027-01-13',
      activeSec: 300,
      distanceM: expect.closeTo(400, 0),
      kcal: expect.closeTo(18, 1),
    });
  });

  test('keeps the walk for a retry when the transaction fails', async () => {
    const device = await recordWalk(400);
    device.services.walk.pauseRecording();
    await advanceClock();
    jest.spyOn(device.connection, 'runAsync').mockRejectedValueOnce(new Error('disk is full'));
    await expect(device.services.walk.saveWalk()).rejects.toThrow('disk is full');

    await saveWalk(device);
    expect(device.controls.getState().workoutSamples).toHaveLength(1);
  });

  test('reads the route from SQLite while its write is pending', async () => {
    const device = await recordWalk(400, { healthStoreMode: 'failing' });
    const polyline = await device.services.walk.readPolyline(await saveWalk(device));
    expect(polyline.distanceM).toBeCloseTo(400, 0);
  });

  test('deletes the route points of a discarded walk', async () => {
    const { services } = await recordWalk(60);
    await services.walk.discardWalk();
    expect(await services.database.selectRows('SELECT * FROM route_points')).toEqual([]);
  });
});

describe('deleteWalkLog', () => {
  async function saveAndDeleteWalk(scenario) {
    const device = await recordWalk(400, scenario);
    await device.services.walk.deleteWalkLog((await saveWalk(device)).id);
    await advanceClock();
    return device;
  }

  test('leaves no row of a walk whose write is pending', async () => {
    const { services } = await saveAndDeleteWalk({ healthStoreMode: 'failing' });
    const rows = await services.database.selectRows(`
      SELECT id FROM walk_logs
      UNION SELECT id FROM pending_health_writes
      UNION SELECT walk_id FROM route_points
    `);
    expect(rows).toEqual([]);
  });

  test('keeps the badge that the walk earned', async () => {
    const { services } = await saveAndDeleteWalk();
    expect(await services.database.selectRows('SELECT id FROM badge_awards')).toEqual([
      { id: 'walks-1' },
    ]);
  });
});

describe('location updates', () => {
  test.each(['pauseRecording', 'stopWalk', 'saveWalk', 'discardWalk'])(
    'stop after %s',
    async (methodName) => {
      const device = await recordWalk(60);
      await device.services.walk[methodName]();
      await advanceClock();
      expect(isTracking(device)).toBe(false);
    },
  );

  test('stop when the data is deleted while fixes arrive', async () => {
    const device = await recordWalk(60);
    await device.services.database.runTransaction(deleteAllRows);
    await continueWalk(device, { northM: 60, distanceM: 60 });
    await device.services.loadAll();
    await advanceClock();
    expect([getWalk(device), isTracking(device)]).toEqual([null, false]);
  });

  test('stop at launch when no walk is active', async () => {
    const device = await startServices();
    await device.adapters.locationTracker.startUpdates();
    expect(isTracking(await restartServices(device))).toBe(false);
  });

  test('stop at the next fix after a failed stop', async () => {
    const device = await recordWalk(400);
    jest.spyOn(device.adapters.locationTracker, 'stopUpdates').mockRejectedValue(new Error('I/O'));
    await saveWalk(device);
    device.adapters.locationTracker.stopUpdates.mockRestore();
    await continueWalk(device, { distanceM: 20 });
    expect(isTracking(device)).toBe(false);
  });

  test('start no walk when starting them times out', async () => {
    const device = await startServices();
    device.adapters.locationTracker.startUpdates = () => new Promise(() => {});
    const assertion = expect(device.services.walk.startRecording()).rejects.toThrow('timed out');
    await advanceClock(ADAPTER_TIMEOUTS.locationTracker.timeoutMs);
    await assertion;
    expect(getWalk(device)).toBeNull();
  });
});

describe('recovery', () => {
  test('continues the walk and its route in a new process', async () => {
    const device = await restartServices(await recordWalk(200));
    await continueWalk(device, { northM: 200, distanceM: 200 });
    const polyline = await device.services.walk.readPolyline(await saveWalk(device));
    expect(polyline.distanceM).toBeCloseTo(400, 0);
  });

  test('restarts the updates that ended with the process', async () => {
    const device = await recordWalk(200);
    await device.adapters.locationTracker.stopUpdates();
    expect(isTracking(await restartServices(device))).toBe(true);
  });

  test('records in a process that has no user interface', async () => {
    const device = await recordWalk(200);
    await loadServices({ ...device.adapters });
    await continueWalk(device, { northM: 200, distanceM: 200 });
    expect(getWalk(await restartServices(device)).track.distanceM).toBeCloseTo(400, 0);
  });

  test('does not count the hours during which the process was dead', async () => {
    const killedDevice = await recordWalk(200);
    killedDevice.controls.setTime('2027-01-14T08:00:00');
    const device = await restartServices(killedDevice);
    expect(getWalkStatus(getWalk(device))).toBe('paused');
    expect(await saveWalk(device)).toMatchObject({ date: '2027-01-13', activeSec: 150 });
  });

  test('stores the points of a failed write with the next batch', async () => {
    const device = await recordWalk(100);
    jest.spyOn(device.connection, 'runAsync').mockRejectedValue(new Error('disk is full'));
    await continueWalk(device, { northM: 100, distanceM: 100 });
    device.connection.runAsync.mockRestore();
    await continueWalk(device, { northM: 200, distanceM: 100 });

    const { polyline } = device.services.walk.store.getState();
    const { services } = await restartServices(device);
    expect(services.walk.store.getState().polyline).toEqual(polyline);
  });
});

describe('steps', () => {
  test('count only while recording', async () => {
    const device = await recordWalk(400);
    device.controls.emitSteps(540);
    device.services.walk.pauseRecording();
    device.controls.emitSteps(100);
    expect(await saveWalk(device)).toMatchObject({ steps: 540, areStepsEstimated: false });
  });

  test.each([
    ['come from the pedometer history', 555, { steps: 555, areStepsEstimated: false }],
    ['are estimated without that history', null, { steps: 554, areStepsEstimated: true }],
  ])('in the background %s', async (_, historySteps, expected) => {
    const device = await recordWalk(200);
    device.adapters.pedometer.readStepCount = async () => historySteps;
    device.controls.emitSteps(270);
    device.controls.setAppState('background');
    await continueWalk(device, { northM: 200, distanceM: 200 });
    device.controls.setAppState('active');
    expect(await saveWalk(device)).toMatchObject(expected);
  });
});

test.each([
  [{ units: 'metric' }, ['Kilometre 1 took 12 minutes.', 'Kilometre 2 took 12 minutes.']],
  [{ units: 'imperial', language: 'ar' }, ['اكتمل الميل رقم 1 في 19 دقيقة.']],
])('plays one cue for each split with the settings %j', async (settings, expectedTexts) => {
  const device = await startServices({ settings });
  const playCue = jest.spyOn(device.services.cues, 'playCue');
  await device.services.walk.startRecording();
  await continueWalk(device, { distanceM: 2500, durationSec: 1800, intervalSec: 30 });
  expect(playCue.mock.calls).toEqual(expectedTexts.map((text) => ['success', text]));
});

test('suspends celebrations until the walk ends', async () => {
  const device = await recordWalk(400);
  const { store } = device.services.celebrations;
  expect(store.getState().suspensionCount).toBe(1);
  await saveWalk(device);
  expect(store.getState().suspensionCount).toBe(0);
});

test('ignores a fix that is dated in the future', async () => {
  const device = await recordWalk(200);
  device.adapters.locationTracker.deliverFix(createCoordinate(200), Date.parse('2030-01-01'));
  await continueWalk(device, { northM: 200, distanceM: 200 });
  expect(getWalk(device).track.distanceM).toBeCloseTo(400, 0);
});
