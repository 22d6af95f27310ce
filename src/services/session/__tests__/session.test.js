import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createRepStep, TIMED_WORKOUT } from '../../../../test/workoutFixtures';
import { findBundledWorkout } from '../../../domain/workouts/bundledWorkouts';
import { deleteAllRows } from '../../../storage/deleteAllRows';

const WORKOUT_DURATION_MS = 85000;

async function startWorkout(workout = TIMED_WORKOUT, scenario) {
  const device = await startServices(scenario);
  await device.services.session.startSession(workout);
  return device;
}

const getSessionState = ({ services }) => services.session.store.getState();
const readSavedLogs = ({ services }) => services.workouts.listWorkoutLogs();

/** Makes every write to `tableName` reject until the returned spy is restored. */
function failTableWrites({ connection }, tableName) {
  const runStatement = connection.runAsync;
  return jest.spyOn(connection, 'runAsync').mockImplementation(async (sql, parameters) => {
    if (sql.includes(tableName)) throw new Error('database or disk is full');
    return runStatement(sql, parameters);
  });
}

describe('timing', () => {
  test('shows 10 s of rest when no tick arrives from 10 s to 35 s', async () => {
    const device = await startWorkout();
    await advanceClock(20000);

    device.controls.setTime('2027-01-13T18:30:44');
    await advanceClock(1000);

    expect(getSessionState(device).playback).toMatchObject({ phase: 'rest', remainingSec: 10 });
  });

  describe('after an hour in the background from 10 s', () => {
    let device;

    beforeEach(async () => {
      device = await startWorkout();
      await advanceClock(20000);
      device.controls.setAppState('background');
      device.controls.setTime('2027-01-13T19:30:20');
      device.controls.setAppState('active');
      await advanceClock(5000);
    });

    test('is paused with 20 s left', () => {
      expect(getSessionState(device).playback).toMatchObject({ stepIndex: 0, remainingSec: 20 });
    });

    test('does not write the hour to the health store', async () => {
      device.services.session.resumeSession();
      await advanceClock(65000);

      const [{ startedAt, endedAt }] = device.controls.getState().workoutSamples;
      expect(new Date(endedAt) - new Date(startedAt)).toBe(75000);
    });
  });

  test('writes no SQL for a tick within a phase', async () => {
    const { connection } = await startWorkout();
    await advanceClock(11000);
    const runSpy = jest.spyOn(connection, 'runAsync');

    await advanceClock(25000);

    expect(runSpy).not.toHaveBeenCalled();
  });
});

describe('saving', () => {
  test('logs a finished session, at 70 kg without a weight', async () => {
    const device = await startWorkout();
    await advanceClock(WORKOUT_DURATION_MS);

    expect(await readSavedLogs(device)).toEqual([
      {
        id: expect.any(String),
        workoutId: 'custom-1',
        workoutName: 'Evening',
        date: '2027-01-13',
        startedAt: new Date('2027-01-13T18:30:10').toISOString(),
        endedAt: new Date('2027-01-13T18:31:25').toISOString(),
        activeSec: 75,
        completedSteps: 2,
        kcal: expect.closeTo(2.683),
      },
    ]);
  });

  test('uses the latest weight for kcal', async () => {
    const weightSamples = [{ time: '2027-01-10T08:00:00', kg: 90 }];
    const device = await startWorkout(TIMED_WORKOUT, { weightSamples });
    await advanceClock(WORKOUT_DURATION_MS);

    expect(await readSavedLogs(device)).toMatchObject([{ kcal: expect.closeTo(3.45) }]);
  });

  test('saves once after a double tap on the last step', async () => {
    const device = await startWorkout({ ...TIMED_WORKOUT, steps: [createRepStep('squat')] });
    await advanceClock(30000);

    device.services.session.completeRepStep();
    device.services.session.completeRepStep();
    await advanceClock();

    expect(await readSavedLogs(device)).toHaveLength(1);
  });

  test('saves nothing without a completed step', async () => {
    const device = await startWorkout();
    await advanceClock(39000);

    device.services.session.endSession();
    await advanceClock();

    expect(await readSavedLogs(device)).toEqual([]);
  });

  test('saves the completed steps of a session that a new one replaces', async () => {
    const device = await startWorkout();
    await advanceClock(45000);

    await device.services.session.startSession(findBundledWorkout('quick-start', 'en'));

    expect(await readSavedLogs(device)).toMatchObject([
      { workoutId: 'custom-1', completedSteps: 1 },
    ]);
  });

  test.each([
    ['denied', { permissions: { health: 'denied' } }],
    ['failing', { healthStoreMode: 'failing' }],
    ['hanging', { healthStoreMode: 'hanging' }],
  ])('keeps the log with a %s health store', async (_, scenario) => {
    const device = await startWorkout(TIMED_WORKOUT, scenario);
    await advanceClock(WORKOUT_DURATION_MS + 2000);

    expect(await readSavedLogs(device)).toHaveLength(1);
  });

  test('writes one sample once the health store recovers', async () => {
    const { controls } = await startWorkout(TIMED_WORKOUT, { healthStoreMode: 'failing' });
    await advanceClock(WORKOUT_DURATION_MS);

    controls.setHealthStoreMode('normal');
    controls.reopenApp();
    controls.reopenApp();
    await advanceClock();

    expect(controls.getState().workoutSamples).toMatchObject([{ activityType: 'strength' }]);
  });

  test('rolls the log back when the pending health write cannot be stored', async () => {
    const device = await startWorkout();
    failTableWrites(device, 'pending_health_writes');
    await advanceClock(WORKOUT_DURATION_MS);

    expect(await readSavedLogs(device)).toEqual([]);
    expect(getSessionState(device).hasSaveFailed).toBe(true);
  });

  test('does not replace a session that cannot be saved', async () => {
    const device = await startWorkout();
    await advanceClock(45000);
    failTableWrites(device, 'workout_logs');

    await expect(device.services.session.startSession(TIMED_WORKOUT)).rejects.toThrow(
      'disk is full',
    );
    expect(getSessionState(device).session.completedIndexes).toEqual([0]);
  });
});

describe('a new process', () => {
  test('has the session paused at its last transition', async () => {
    const device = await startWorkout();
    await advanceClock(60000);

    const restartedDevice = await restartServices(device);
    await advanceClock(60000);

    expect(getSessionState(restartedDevice)).toMatchObject({
      session: { completedIndexes: [0] },
      playback: { phase: 'exercise', stepIndex: 1, remainingSec: 30 },
    });
  });

  test('saves a session that had finished without a log', async () => {
    const device = await startWorkout();
    const runSpy = failTableWrites(device, 'workout_logs');
    await advanceClock(WORKOUT_DURATION_MS);
    runSpy.mockRestore();

    expect(await readSavedLogs(await restartServices(device))).toMatchObject([{ activeSec: 75 }]);
  });

  test('has no session after a saved one', async () => {
    const device = await startWorkout();
    await advanceClock(WORKOUT_DURATION_MS);

    expect(getSessionState(await restartServices(device)).session).toBeNull();
  });

  test('has no session after a discarded one', async () => {
    const device = await startWorkout();
    await device.services.session.discardSession();

    expect(getSessionState(await restartServices(device)).session).toBeNull();
  });
});

test('load stops a running session whose document was deleted', async () => {
  const device = await startWorkout();

  await device.services.database.runTransaction(deleteAllRows);
  await device.services.loadAll();
  await advanceClock(WORKOUT_DURATION_MS);

  expect(await readSavedLogs(device)).toEqual([]);
});
