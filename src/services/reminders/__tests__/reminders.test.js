import { createTestDevice } from '../../../../test/createTestDevice';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createStepSample } from '../../../../test/stepSamples';
import { loadServices } from '../..';

// The clock starts at 18:30, so the next slot is 19:00 and its interval starts at 18:00.
const ENABLED_SCENARIO = { settings: { reminder: { enabled: true } } };

function getNextTime({ controls }) {
  return new Date(controls.getState().scheduledReminders[0].time).toTimeString().slice(0, 5);
}

async function emitSteps({ controls }, count) {
  controls.emitSteps(count);
  await advanceClock();
}

async function setTime({ controls }, time) {
  controls.setTime(time);
  await advanceClock();
}

describe('scheduling', () => {
  test('refills to 60 after a delivery', async () => {
    const device = await startServices(ENABLED_SCENARIO);

    await setTime(device, '2027-01-13T19:00');

    expect(getNextTime(device)).toBe('20:00');
    expect(device.controls.getState().scheduledReminders).toHaveLength(60);
  });

  test('schedules nothing again when nothing has changed', async () => {
    const { adapters, controls } = await startServices(ENABLED_SCENARIO);
    const schedule = jest.spyOn(adapters.notifier, 'schedule');

    controls.reopenApp();
    await advanceClock();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('keeps a due reminder that Android has not delivered yet', async () => {
    const device = await startServices({
      ...ENABLED_SCENARIO,
      provider: 'healthConnect',
      notifierMode: 'delayed',
    });

    await setTime(device, '2027-01-13T19:10');

    expect(getNextTime(device)).toBe('19:00');
  });

  test('cancels a due reminder that is later than maxDelayMin', async () => {
    const device = await startServices({
      ...ENABLED_SCENARIO,
      provider: 'healthConnect',
      notifierMode: 'delayed',
    });

    await setTime(device, '2027-01-13T21:10');

    expect(getNextTime(device)).toBe('09:00');
  });

  test('rewrites the pending reminders in a new language', async () => {
    const { services, controls } = await startServices(ENABLED_SCENARIO);

    await services.settings.updateSettings({ language: 'ar' });
    await advanceClock();

    const titles = controls.getState().pendingNotifications.map(({ title }) => title);
    expect(titles.filter((title) => /[\u0600-\u06FF]/.test(title))).toHaveLength(60);
  });

  test('cancels the reminders of a new rest day', async () => {
    const device = await startServices(ENABLED_SCENARIO);

    await device.services.settings.updateSettings({ restDates: ['2027-01-13'] });
    await advanceClock();

    expect(getNextTime(device)).toBe('09:00');
  });

  test('cancels everything when the permission is revoked', async () => {
    const { controls } = await startServices(ENABLED_SCENARIO);

    controls.setPermission('notifications', 'denied');
    controls.reopenApp();
    await advanceClock();

    expect(controls.getState().scheduledReminders).toEqual([]);
  });

  test('schedules nothing before onboarding', async () => {
    const { services, controls } = await startServices({ settings: null });

    await services.reminders.enableReminders();

    expect(controls.getState().scheduledReminders).toEqual([]);
  });

  test('cancels a partial schedule after an error', async () => {
    const { adapters, services, controls } = await startServices();
    const { schedule } = adapters.notifier;
    jest
      .spyOn(adapters.notifier, 'schedule')
      .mockImplementationOnce(schedule)
      .mockRejectedValue(new Error('alarm limit'));

    await expect(services.reminders.enableReminders()).rejects.toThrow('alarm limit');
    await advanceClock();

    expect(controls.getState().scheduledReminders).toEqual([]);
  });

  test('recovers from a notifier call that never settles', async () => {
    const { adapters, services, controls } = await startServices();
    jest.spyOn(adapters.notifier, 'listPendingIds').mockReturnValueOnce(new Promise(() => {}));

    await Promise.all([services.reminders.enableReminders(), advanceClock(10000)]);

    expect(controls.getState().scheduledReminders).toHaveLength(60);
  });
});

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
