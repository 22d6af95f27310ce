import { exportScenario, importText, readUserData } from '../../../../test/backupScenario';
import { advanceClock, startServices } from '../../../../test/startServices';

async function deleteAndOnboard({ services }) {
  await services.backup.deleteAllData();
  await advanceClock(1000);
  await services.settings.finishOnboarding();
  await advanceClock();
}

function toUnorderedData(userData) {
  return Object.entries(userData).map(([name, value]) => [
    name,
    Array.isArray(value) ? new Set(value) : value,
  ]);
}

describe('export, delete, onboard and import', () => {
  test('restores the settings and every record', async () => {
    const device = await exportScenario();
    const expectedData = await readUserData(device);
    await deleteAndOnboard(device);

    await importText(device, device.text);

    expect(toUnorderedData(await readUserData(device))).toEqual(toUnorderedData(expectedData));
  });

  test('restores the streak', async () => {
    const device = await exportScenario();
    await deleteAndOnboard(device);

    await importText(device, device.text);

    expect(device.services.activity.todayStore.getState().progress.currentStreak).toBe(3);
  });

  test('drops the higher goal of the second onboarding when the import is a day later', async () => {
    const device = await exportScenario();
    await deleteAndOnboard(device);
    device.controls.setTime('2027-01-14T08:00');

    await importText(device, device.text);

    expect(device.services.settings.getSettings().goalHistory).toEqual([
      { effectiveDate: '2026-12-26', stepGoal: 6000 },
    ]);
  });
});

test('exports pedometer steps that are not stored yet', async () => {
  const { services, controls } = await startServices();
  controls.emitSteps(40);

  await services.backup.exportBackup();

  const { backup } = await services.backup.previewImport();
  expect(backup.pedometerTotals).toEqual([{ date: '2027-01-13', steps: 40 }]);
});

test('exports a recorded walk without its route', async () => {
  const { services, controls } = await startServices({ permissions: { health: 'denied' } });
  await services.walk.startRecording();
  controls.emitLocations(
    Array.from({ length: 60 }, (_, index) => ({
      time: new Date(2027, 0, 13, 18, 31, index * 5).toISOString(),
      latitude: 24.7 + index * 0.00006,
      longitude: 46.6753,
      accuracyM: 5,
    })),
  );
  await services.walk.stopWalk();

  await services.backup.exportBackup();

  expect((await services.backup.previewImport()).backup.walkLogs).toHaveLength(1);
  expect(controls.getState().sharedFiles[0].uri).not.toContain('46.6753');
});
