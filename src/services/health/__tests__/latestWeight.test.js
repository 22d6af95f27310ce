import { advanceClock, startServices } from '../../../../test/startServices';

const WEIGHT_SAMPLES = [
  { time: '2027-01-10T07:00:00', kg: 82.4 },
  { time: '2025-03-01T07:00:00', kg: 88 },
];

describe('readLatestWeightKg', () => {
  test('returns the weight of the newest sample', async () => {
    const { services } = await startServices({ weightSamples: WEIGHT_SAMPLES });

    expect(await services.health.readLatestWeightKg()).toBe(82.4);
  });

  test('returns 70 without a sample', async () => {
    const { services } = await startServices();

    expect(await services.health.readLatestWeightKg()).toBe(70);
  });

  test('returns 70 when the read fails', async () => {
    const { services, controls } = await startServices({ weightSamples: WEIGHT_SAMPLES });
    controls.setHealthStoreMode('failing');

    expect(await services.health.readLatestWeightKg()).toBe(70);
  });

  test('returns 70 within 2 seconds when the read hangs', async () => {
    const { services, controls } = await startServices({ weightSamples: WEIGHT_SAMPLES });
    controls.setHealthStoreMode('hanging');

    const weightPromise = services.health.readLatestWeightKg();
    await advanceClock(2000);

    expect(await weightPromise).toBe(70);
  });

  test('does not log a missing permission as an error', async () => {
    const { services, controls } = await startServices({
      provider: 'healthConnect',
      deniedHealthTypes: ['read:weight'],
    });

    await services.health.readLatestWeightKg();

    expect(controls.getState().loggedErrors).toEqual([]);
  });
});
