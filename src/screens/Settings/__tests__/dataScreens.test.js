import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { BACKUP_SCENARIO } from '../../../../test/backupScenario';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import { performAction, pressControl, pressTestId, renderApp } from '../../../../test/renderApp';

async function openBackup(scenario) {
  const device = await renderApp(scenario);
  await pressTestId('open-settings');
  await pressTestId('link-Backup');
  return device;
}

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return performAction(() => listener({ url }));
}

describe('Backup', () => {
  test('shows what an import will add', async () => {
    const { connection } = await openBackup({
      tableRows: { custom_workouts: BACKUP_SCENARIO.tableRows.custom_workouts },
    });
    await pressControl(/^Export a backup/);
    await connection.execAsync('DELETE FROM custom_workouts');

    await pressControl(/^Import a backup/);

    expect(screen.getByTestId('backup-count-customWorkouts')).toHaveTextContent(
      /Custom workouts2$/,
    );
  });

  test('explains a backup from a newer version', async () => {
    await openBackup({ pickedFile: { text: '{"format":"mamsha-backup","schemaVersion":2}' } });

    await pressControl(/^Import a backup/);

    expect(screen.getByText(/^This backup is from a newer version/)).toBeVisible();
  });

  test('shows a failed sync', async () => {
    await openBackup({ cloudMode: 'failing' });

    expect(screen.getByText(/^Couldn’t sync/)).toBeVisible();
  });

  test('reports a sync retry that fails again', async () => {
    await openBackup({ cloudMode: 'failing' });

    await pressControl('Try again');

    expect(screen.getByText('Still can’t sync.')).toBeVisible();
  });

  test('returns to onboarding after "Delete my data"', async () => {
    await openBackup();

    await pressControl(/^Delete my data/);
    await pressGuardedButton('Delete everything');

    expect(screen.getByRole('radio', { name: 'العربية' })).toBeChecked();
  });

  test('a double tap on "Delete my data" does not confirm the deletion', async () => {
    await openBackup();

    await pressControl(/^Delete my data/);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });
});

test.each([
  ['healthKit', /Android|Google/],
  ['healthConnect', /iPhone|Apple|iCloud/],
])('Privacy with %s does not name the other platform', async (provider, otherPlatformPattern) => {
  await renderApp({ provider });

  await emitUrl('mamsha://privacy');

  expect(screen.getByText(/Map tiles load from/)).toBeVisible();
  expect(screen.queryAllByText(otherPlatformPattern)).toEqual([]);
});

describe('links', () => {
  test('a tap on a reminder opens Today', async () => {
    const { adapters } = await openBackup();

    await performAction(adapters.notifier.emitTap);

    expect(screen.getByTestId('today-steps')).toBeVisible();
  });

  test('mamsha://today selects the Today tab', async () => {
    await renderApp();
    await pressTestId('tab-health');

    await emitUrl('mamsha://today');

    expect(screen.getByTestId('tab-today')).toBeSelected();
  });

  test('mamsha://today leaves onboarding open', async () => {
    await renderApp({ settings: null });

    await emitUrl('mamsha://today');

    expect(screen.getByTestId('onboarding-continue')).toBeVisible();
  });

  test('a launch with mamsha://privacy shows the privacy screen before onboarding', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('mamsha://privacy');

    await renderApp({ settings: null });

    expect(screen.getByText('بياناتك لك وحدك')).toBeVisible();
  });
});
