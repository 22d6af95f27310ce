import { createTestDevice } from '../../../../test/createTestDevice';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createDailySamples, createSamplesByDate } from '../../../../test/stepSamples';
import { writePedometerTotals } from '../../../storage/pedometerTotalRepository';
import { loadServices } from '../..';

const NEAR_LEVEL_2 = { stepSamples: createSamplesByDate({ '2027-01-10': 49900 }) };

function listCelebrations({ services }) {
  return services.celebrations.store.getState().queue;
}

async function emitSteps({ controls }, stepCount) {
  controls.emitSteps(stepCount);
  await advanceClock();
}

describe('the level celebration', () => {
  test('follows the live step that reaches the level', async () => {
    const device = await startServices(NEAR_LEVEL_2);
    await emitSteps(device, 99);
    expect(listCelebrations(device)).toEqual([]);

    await emitSteps(device, 1);

    expect(listCelebrations(device)).toMatchObject([{ type: 'level', level: 2 }]);
  });

  test('does not return after a restart', async () => {
    const device = await startServices(NEAR_LEVEL_2);

    await emitSteps(device, 100);

    expect(listCelebrations(await restartServices(device))).toEqual([]);
  });

  test('appears at the launch after a background task reached the level', async () => {
    const device = await createTestDevice(NEAR_LEVEL_2);
    const services = await loadServices(device.adapters);
    await services.refreshAllInBackground();

    device.controls.addStepSamples(createSamplesByDate({ '2027-01-13': 500 }));
    await services.refreshAllInBackground();

    expect(listCelebrations(await restartServices(device))).toMatchObject([
      { type: 'level', level: 2 },
    ]);
  });

  describe('with 500 days of 5,000 steps', () => {
    const stepSamples = createDailySamples('2025-08-31', '2027-01-12', 5000);

    test('does not appear when the import reaches level 8', async () => {
      const device = await startServices({ stepSamples });

      expect(device.services.activity.todayStore.getState().progress).toMatchObject({
        lifetimeSteps: 2500000,
        level: 8,
      });
      expect(listCelebrations(device)).toEqual([]);
    });

    test('does not appear when the cache is rebuilt', async () => {
      const device = await startServices({ stepSamples });

      await device.adapters.keyValueStore.clear();

      expect(listCelebrations(await restartServices(device))).toEqual([]);
    });

    test('does not appear when the weekly import finds older history', async () => {
      const device = await startServices();

      device.controls.addStepSamples(stepSamples.slice(0, 400));
      device.controls.setTime('2027-01-20T09:00:00');
      await advanceClock();

      expect(device.services.activity.todayStore.getState().progress.level).toBe(7);
      expect(listCelebrations(device)).toEqual([]);
    });
  });

  test('does not appear for steps restored from a backup', async () => {
    const device = await startServices();
    await writePedometerTotals(device.services.database, [{ date: '2026-12-01', steps: 60000 }]);

    await device.services.loadAll();
    await emitSteps(device, 10);

    expect(listCelebrations(device)).toEqual([]);
  });
});
