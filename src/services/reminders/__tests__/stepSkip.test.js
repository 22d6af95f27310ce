import { createTestDevice } from '../../../../test/createTestDevice';
import { ENABLED_SCENARIO, getNextTime, setTime } from '../../../../test/reminderSteps';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createStepSample } from '../../../../test/stepSamples';
import { loadServices } from '../..';

async function emitSteps({ controls }, count) {
  controls.emitSteps(count);
  await advanceClock();
}

describe('the 250-step skip', () => {
  const THRESHOLD_CASES = [
    [249, '19:00'],
    [250, '20:00'],
  ];

  test.each(THRESHOLD_CASES)('%i live steps make %s next', async (count, expectedTime) => {
    const device = await startServices(ENABLED_SCENARIO);

    await emitSteps(device, count);

    expect(getNextTime(device)).toBe(expectedTime);
  });

  test.each(THRESHOLD_CASES)('%i stored steps make %s next', async (count, expectedTime) => {
    const stepSamples = [
      createStepSample('2027-01-13T17:00', 3000),
      createStepSample('2027-01-13T18:00', count, 5),
    ];

    expect(getNextTime(await startServices({ ...ENABLED_SCENARIO, stepSamples }))).toBe(
      expectedTime,
    );
  });

  test('adds live steps to stored steps', async () => {
    const stepSamples = [createStepSample('2027-01-13T18:05', 200, 5)];
    const device = await startServices({ ...ENABLED_SCENARIO, stepSamples });

    await emitSteps(device, 50);

    expect(getNextTime(device)).toBe('20:00');
  });

  test('does not count live steps again when the store receives them', async () => {
    const device = await startServices(ENABLED_SCENARIO);
    await emitSteps(device, 200);

    device.controls.addStepSamples([createStepSample('2027-01-13T18:28', 200, 2)]);
    device.controls.reopenApp();
    await advanceClock();

    expect(getNextTime(device)).toBe('19:00');
  });

  test('counts steps that reach the store while the app is open', async () => {
    const device = await startServices(ENABLED_SCENARIO);

    device.controls.addStepSamples([createStepSample('2027-01-13T18:20', 300, 5)]);
    await advanceClock(60000);

    expect(getNextTime(device)).toBe('20:00');
  });

  test('starts from 0 in the next interval', async () => {
    const device = await startServices(ENABLED_SCENARIO);
    await emitSteps(device, 300);

    await setTime(device, '2027-01-13T19:05');
    await emitSteps(device, 100);

    expect(getNextTime(device)).toBe('20:00');
  });

  test('ignores live steps before the interval starts', async () => {
    const device = await startServices({ ...ENABLED_SCENARIO, startTime: '2027-01-13T07:30' });

    await emitSteps(device, 300);

    expect(getNextTime(device)).toBe('09:00');
  });

  test('counts stored steps on both sides of midnight', async () => {
    const device = await startServices({
      startTime: '2027-01-14T00:20',
      settings: { reminder: { enabled: true, intervalMin: 120, startHour: 23, endHour: 4 } },
      stepSamples: [createStepSample('2027-01-13T23:55', 260, 10)],
    });

    expect(getNextTime(device)).toBe('03:00');
  });

  test('keeps a skip across a restart', async () => {
    const device = await startServices(ENABLED_SCENARIO);
    await emitSteps(device, 250);

    expect(getNextTime(await restartServices(device))).toBe('20:00');
  });

  test.each(['failing', 'hanging'])(
    'keeps the slot while the health store is %s',
    async (healthStoreMode) => {
      expect(getNextTime(await startServices({ ...ENABLED_SCENARIO, healthStoreMode }))).toBe(
        '19:00',
      );
    },
  );

  test('applies in a background task', async () => {
    const stepSamples = [createStepSample('2027-01-13T18:05', 300, 5)];
    const device = await createTestDevice({ ...ENABLED_SCENARIO, stepSamples });

    await (await loadServices(device.adapters)).refreshAllInBackground();

    expect(getNextTime(device)).toBe('20:00');
  });
});

describe('cost', () => {
  test('600 pedometer events cause one pass over the notifier', async () => {
    const device = await startServices(ENABLED_SCENARIO);
    const listPendingIds = jest.spyOn(device.adapters.notifier, 'listPendingIds');

    for (let index = 0; index < 600; index += 1) device.controls.emitSteps(1);
    await advanceClock();

    expect(listPendingIds).toHaveBeenCalledTimes(1);
  });

  test('makes no health query while reminders are off', async () => {
    const { services, fakeStore } = await startServices();
    fakeStore.setState({ healthCallCount: 0 });

    await services.reminders.refreshInBackground();

    expect(fakeStore.getState().healthCallCount).toBe(0);
  });
});
