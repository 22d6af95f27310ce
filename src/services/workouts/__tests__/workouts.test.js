import { advanceClock, startServices } from '../../../../test/startServices';
import {
  createCustomWorkoutRows,
  createEnrollmentRows,
  createWorkoutLogRows,
  TIMED_WORKOUT,
} from '../../../../test/workoutFixtures';

async function startWorkoutService(tableRows) {
  return (await startServices({ tableRows })).services.workouts;
}

test('saving with an existing id replaces the workout and trims its name', async () => {
  const workouts = await startWorkoutService(createCustomWorkoutRows());

  await workouts.saveCustomWorkout({ ...TIMED_WORKOUT, name: ' Night ' });

  expect(await workouts.listCustomWorkouts()).toMatchObject([
    { id: 'custom-1', name: 'Night', isCustom: true },
  ]);
});

test('saving rejects a workout without steps', async () => {
  const workouts = await startWorkoutService();
  await expect(workouts.saveCustomWorkout({ name: 'Empty', steps: [] })).rejects.toThrow(
    '"steps" must contain at least 1 items',
  );
});

test('a duplicate is listed before its original', async () => {
  const workouts = await startWorkoutService(createCustomWorkoutRows());

  await workouts.duplicateCustomWorkout(TIMED_WORKOUT);

  expect(await workouts.listCustomWorkouts()).toMatchObject([
    { name: 'Evening (copy)', steps: TIMED_WORKOUT.steps },
    { name: 'Evening' },
  ]);
});

test('a log keeps the name of a deleted workout', async () => {
  const { services } = await startServices({ tableRows: createCustomWorkoutRows() });
  await services.session.startSession(TIMED_WORKOUT);

  await services.workouts.deleteCustomWorkout('custom-1');
  await advanceClock(85000);

  expect(await services.workouts.listWorkoutLogs()).toMatchObject([{ workoutName: 'Evening' }]);
});

test('deleting a log cancels its pending health store write', async () => {
  const { services } = await startServices({ healthStoreMode: 'failing' });
  await services.session.startSession(TIMED_WORKOUT);
  await advanceClock(85000);
  const [log] = await services.workouts.listWorkoutLogs();

  await services.workouts.deleteWorkoutLog(log.id);

  expect(await services.healthWrites.listPendingWrites()).toEqual([]);
});

describe('with two logs in December and one in January', () => {
  const tableRows = createWorkoutLogRows(['2026-12-01', '2026-12-31', '2027-01-01']);

  test('a limit keeps the newest logs', async () => {
    const workouts = await startWorkoutService(tableRows);
    expect(await workouts.listWorkoutLogs(2)).toMatchObject([
      { date: '2027-01-01' },
      { date: '2026-12-31' },
    ]);
  });

  test('the totals are grouped by month', async () => {
    const workouts = await startWorkoutService(tableRows);
    expect(await workouts.listMonthlyTotals()).toEqual([
      { month: '2026-12', logCount: 2, activeSec: 1200, kcal: 50 },
      { month: '2027-01', logCount: 1, activeSec: 600, kcal: 25 },
    ]);
  });
});

test('starting a plan abandons the active one', async () => {
  const workouts = await startWorkoutService(createEnrollmentRows('beginner-male', ['1-1']));

  await workouts.startPlan('ramadan-male');

  expect(await workouts.listEnrollments()).toMatchObject([
    { planKey: 'ramadan-male', state: 'active', startDate: '2027-01-13', completedDays: [] },
    { planKey: 'beginner-male', state: 'abandoned', endDate: '2027-01-13', completedDays: ['1-1'] },
  ]);
});
