import { advanceClock, startServices } from '../../../../test/startServices';
import { createEnrollmentRows } from '../../../../test/workoutFixtures';
import { findBundledWorkout } from '../../../domain/workouts/bundledWorkouts';
import { findPlan } from '../../../domain/workouts/plans';
import { listBadgeAwards } from '../../../storage/badgeAwardRepository';

async function completeSteps({ services }, stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    services.session.skipPhase();
    const { remainingSec } = services.session.store.getState().playback;
    if (remainingSec === null) services.session.completeRepStep();
    await advanceClock((remainingSec ?? 0) * 1000);
  }
}

describe('a plan session of 15 steps', () => {
  async function recordPlanSession(tableRows, completedCount) {
    const device = await startServices({ tableRows });
    await device.services.session.startSession(findBundledWorkout('ramadan-male/1-1', 'en'));
    await completeSteps(device, completedCount);
    device.services.session.endSession();
    await advanceClock();
    return device.services;
  }

  test.each([
    ['ramadan-male', 8, ['1-1']],
    ['ramadan-male', 7, []],
    ['beginner-male', 15, []],
  ])(
    'with %s active and %i steps done completes %j',
    async (planKey, completedCount, completedDays) => {
      const { workouts } = await recordPlanSession(createEnrollmentRows(planKey), completedCount);
      expect(await workouts.listEnrollments()).toMatchObject([{ completedDays }]);
    },
  );

  test('earns the workout and plan badges when it is the last one', async () => {
    const otherDayKeys = findPlan('ramadan-male')
      .days.slice(1)
      .map(({ dayId }) => dayId);
    const { database } = await recordPlanSession(
      createEnrollmentRows('ramadan-male', otherDayKeys),
      15,
    );

    const badgeKeys = (await listBadgeAwards(database)).map(({ badgeKey }) => badgeKey);
    expect(badgeKeys.sort()).toEqual(['plans-1', 'workouts-1']);
  });
});
