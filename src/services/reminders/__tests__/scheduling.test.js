import { ENABLED_SCENARIO, getNextTime, setTime } from '../../../../test/reminderSteps';
import { advanceClock, startServices } from '../../../../test/startServices';

test('refills to 60 after a delivery', async () => {
  const device = await startServices(ENABLED_SCENARIO);

  await setTime(device, '2027-01-13T19:00');

  expect(device.controls.getState().scheduledReminders).toHaveLength(60);
});

test('makes the following slot next after a delivery', async () => {
  const device = await startServices(ENABLED_SCENARIO);

  await setTime(device, '2027-01-13T19:00');

  expect(getNextTime(device)).toBe('20:00');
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
