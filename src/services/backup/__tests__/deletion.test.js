import { BACKUP_SCENARIO } from '../../../../test/backupScenario';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { readBackupRecords } from '../../../storage/backupRepository';

async function deleteAllData({ services }) {
  const [result] = await Promise.all([services.backup.deleteAllData(), advanceClock(500)]);
  return result;
}

async function countRecords({ services }) {
  return Object.values(await readBackupRecords(services.database))
    .flat()
    .filter(Boolean).length;
}

test('leaves no record, including steps that were not stored yet', async () => {
  const device = await startServices(BACKUP_SCENARIO);
  device.controls.emitSteps(7000);

  await deleteAllData(device);
  await advanceClock(60000);

  expect(await countRecords(device)).toBe(0);
});

test('leaves no cached health total', async () => {
  const device = await startServices(BACKUP_SCENARIO);

  await deleteAllData(device);

  expect(await device.services.cache.readValues('activity:days')).toEqual({});
});

test('cancels the reminders', async () => {
  const device = await startServices({ settings: { reminder: { enabled: true } } });

  await deleteAllData(device);

  expect(device.controls.getState().scheduledReminders).toEqual([]);
});

test('clears the widget and watch snapshots', async () => {
  const device = await startServices(BACKUP_SCENARIO);
  await advanceClock(1000);

  await deleteAllData(device);
  await advanceClock(1000);

  const { widgetSnapshot, watchSnapshot } = device.controls.getState();
  expect([widgetSnapshot.days, watchSnapshot.days]).toEqual([[], []]);
});

test('clears the cloud settings', async () => {
  const device = await startServices();

  await deleteAllData(device);

  expect(device.controls.getState().cloudJson).toBeNull();
});

test('does not restore the settings from a cloud that was unreachable', async () => {
  const device = await startServices();
  device.fakeStore.setState({ cloudMode: 'failing' });
  await deleteAllData(device);
  device.fakeStore.setState({ cloudMode: 'normal' });

  const { services, controls } = await restartServices(device);

  expect(services.settings.getSettings()).toEqual(DEFAULT_SETTINGS);
  expect(controls.getState().cloudJson).toBeNull();
});

test('reports a cloud copy that could not be cleared', async () => {
  const device = await startServices({ cloudMode: 'failing' });

  expect(await deleteAllData(device)).toEqual({ isCloudClearPending: true });
});

test('does not restore the settings with an onboarding answer given during the deletion', async () => {
  const device = await startServices(BACKUP_SCENARIO);
  const { database, settings } = device.services;
  database.subscribe(['custom_workouts'], () => settings.updateSettings({ language: 'en' }));

  await deleteAllData(device);

  expect(settings.getSettings()).toMatchObject({
    language: 'en',
    installDate: null,
    restDates: [],
  });
});

test('does not restore the settings from a pull that was in progress', async () => {
  const device = await startServices(BACKUP_SCENARIO);
  const { settings, settingsSync } = device.services;
  const cloudSettings = settings.getSettings();
  jest
    .spyOn(device.adapters.settingsSync, 'pull')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 2000, cloudSettings)));
  settingsSync.syncSettings();
  await advanceClock();

  await deleteAllData(device);
  await advanceClock(2000);

  expect(settings.getSettings()).toEqual(DEFAULT_SETTINGS);
});

test('reads the whole health history again after the next onboarding', async () => {
  const device = await startServices({ ...BACKUP_SCENARIO, startTime: '2027-04-01T10:00' });
  await deleteAllData(device);

  await device.services.settings.finishOnboarding();
  await advanceClock();

  expect(device.services.activity.todayStore.getState().progress.lifetimeSteps).toBe(13000);
});

test('completes while the health store hangs', async () => {
  const device = await startServices({ ...BACKUP_SCENARIO, healthStoreMode: 'hanging' });

  await deleteAllData(device);

  expect(await countRecords(device)).toBe(0);
});

test('ends a walk in progress', async () => {
  const device = await startServices();
  await device.services.walk.startRecording();

  await deleteAllData(device);

  expect(device.services.walk.isWalkActive()).toBe(false);
});

test('returns to the app when the cache cannot be deleted', async () => {
  const { adapters, services } = await startServices(BACKUP_SCENARIO);
  jest.spyOn(adapters.keyValueStore, 'multiRemove').mockRejectedValue(new Error('read-only'));

  await expect(services.backup.deleteAllData()).rejects.toThrow('read-only');

  expect(services.settings.store.getState().isOnboardingComplete).toBe(true);
});
