import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { HealthPermissionError } from '../../../domain/health/HealthPermissionError';
import { WEIGHT_PLAN_SCHEMA } from '../../../domain/weight/weightPlanSchema';

const TODAY = '2027-01-13';
const OWN_SAMPLE = { time: '2027-01-10T07:00:00', kg: 90, clientId: 'first', version: 1 };
const PLAN_INPUT = {
  startKg: 90,
  targetKg: 70,
  weeklyKg: 0.75,
  startDate: TODAY,
  heightCm: 175,
  birthYear: 1992,
  sex: 'male',
};

async function startWithEntry(sampleFields, scenario) {
  const device = await startServices({
    weightSamples: [{ ...OWN_SAMPLE, ...sampleFields }],
    ...scenario,
  });
  const { health } = device.services;
  const [storedEntry] = (await health.readWeightHistory()).entries;
  return {
    ...device,
    health,
    storedEntry,
    editEntry: (kg) =>
      health.saveWeight({ clientId: 'first', kg, date: storedEntry.date, storedEntry }),
    addEntry: (kg) => health.saveWeight({ clientId: 'second', kg, date: TODAY }),
    listStoredWeights: () => device.controls.getState().weightSamples.map(({ kg }) => kg),
  };
}

describe('reads', () => {
  test('includes the evening before the first of 30 nights', async () => {
    const { services } = await startServices({
      sleepSamples: [
        { startTime: '2026-12-14T22:00', endTime: '2026-12-14T23:30' },
        { startTime: '2026-12-15T00:00', endTime: '2026-12-15T06:00' },
      ],
    });

    const [firstNight] = await services.health.readSleepNights(TODAY);

    expect(firstNight).toMatchObject({ date: '2026-12-15', minutes: 450 });
  });

  test('resolves with null when Health Connect reports a missing permission', async () => {
    const { services } = await startServices({
      provider: 'healthConnect',
      deniedHealthTypes: ['read:sleep'],
    });

    expect(await services.health.readSleepNights(TODAY)).toBeNull();
  });

  test('rejects when the health store fails', async () => {
    const { services } = await startServices({ healthStoreMode: 'failing' });

    await expect(services.health.readHeartRateDays(TODAY)).rejects.toThrow('failing');
  });
});

describe('weight writes', () => {
  test('an edit replaces the sample', async () => {
    const { editEntry, listStoredWeights } = await startWithEntry();

    await editEntry(89.5);

    expect(listStoredWeights()).toEqual([89.5]);
  });

  test('an edit replaces a sample that was saved under a later clock', async () => {
    const { editEntry, listStoredWeights } = await startWithEntry({
      version: Date.parse('2030-01-01'),
    });

    await editEntry(89.5);

    expect(listStoredWeights()).toEqual([89.5]);
  });

  test('a refused edit keeps the old sample', async () => {
    const { editEntry, listStoredWeights } = await startWithEntry(
      {},
      { deniedHealthTypes: ['write:weight'] },
    );

    await expect(editEntry(89.5)).rejects.toBeInstanceOf(HealthPermissionError);

    expect(listStoredWeights()).toEqual([90]);
  });

  test('a repeated clientId replaces the earlier attempt', async () => {
    const { addEntry, listStoredWeights } = await startWithEntry();

    await addEntry(88);
    await advanceClock(1000);
    await addEntry(88.2);

    expect(listStoredWeights()).toEqual([90, 88.2]);
  });

  test('a deletion removes only its sample', async () => {
    const { health, storedEntry, addEntry, listStoredWeights } = await startWithEntry();
    await addEntry(88);

    await health.deleteWeight(storedEntry);

    expect(listStoredWeights()).toEqual([88]);
  });
});

describe('weight plan', () => {
  async function startWithPlan(inputFields) {
    const device = await startWithEntry();
    await device.health.startWeightPlan({ ...PLAN_INPUT, ...inputFields });
    return device;
  }

  test('survives a restart with its capped pace', async () => {
    const { services } = await restartServices(await startWithPlan({ startKg: 65, targetKg: 60 }));

    expect(await services.health.readWeightPlan()).toEqual({
      startKg: 65,
      targetKg: 60,
      weeklyKg: 0.65,
      startDate: TODAY,
      state: 'active',
      endDate: null,
      birthYear: 1992,
    });
  });

  test('satisfies the schema of the backup import', async () => {
    const { health } = await startWithPlan();

    expect(WEIGHT_PLAN_SCHEMA.validate(await health.readWeightPlan()).error).toBeUndefined();
  });

  test('saves the height to the settings', async () => {
    const { services } = await startWithPlan();

    expect(services.settings.getSettings().heightCm).toBe(175);
  });

  test('keeps the birth year out of the synced settings', async () => {
    const { services } = await startWithPlan();

    expect(JSON.stringify(services.settings.getSettings())).not.toContain('1992');
  });

  test('records the date on which it is stopped', async () => {
    const { health } = await startWithPlan();

    await health.stopWeightPlan();

    expect(await health.readWeightPlan()).toMatchObject({ state: 'stopped', endDate: TODAY });
  });

  test('is reached by a sample from another app', async () => {
    const { health, fakeStore } = await startWithPlan();
    fakeStore.setState({ weightSamples: [OWN_SAMPLE, { time: '2027-01-13T18:00', kg: 69.8 }] });

    await health.readWeightHistory();

    expect(await health.readWeightPlan()).toMatchObject({ state: 'reached', endDate: TODAY });
  });

  test('does not fail the weight read when its state cannot be stored', async () => {
    const { health, connection } = await startWithPlan();
    jest.spyOn(connection, 'withTransactionAsync').mockRejectedValue(new Error('disk full'));

    expect((await health.readWeightHistory()).entries).toHaveLength(1);
  });
});
