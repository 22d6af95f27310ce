import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  enterText,
  performAction,
  pressControl,
  pressTestId,
  renderApp,
} from '../../../../test/renderApp';
import { createSamplesByDate } from '../../../../test/stepSamples';

const REMINDER_SWITCH_NAME = /^Remind me to move/;

async function openSettings(scenario, routeName) {
  const device = await renderApp(scenario);
  await pressTestId('open-settings');
  if (routeName) await pressTestId(`link-${routeName}`);
  return device;
}

describe('Settings', () => {
  test('applies a step goal typed in Arabic digits to Today', async () => {
    await openSettings();

    await pressControl('Step goal: 8,000');
    await enterText('Daily step goal', '٦٬٥٠٠');
    await pressControl('Save');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^0 of 6,500 steps/ })).toBeVisible();
  });

  test('shows the range beside an invalid minutes goal', async () => {
    await openSettings();

    await pressControl('Walking minutes goal: 30');
    await enterText('Minutes a day', '301');
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number from 5 to 300.')).toBeVisible();
  });

  test('keeps the typed goal when the write fails', async () => {
    const { connection } = await openSettings();
    await pressControl('Step goal: 8,000');
    await enterText('Daily step goal', '7000');
    jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('disk full'));

    await pressControl('Save');

    expect(screen.getByDisplayValue('7000')).toBeVisible();
  });

  test('switches the language at once', async () => {
    await openSettings();

    await pressControl('العربية', 'tab');

    expect(screen.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  });

  test('shows miles on Today after choosing imperial units', async () => {
    await openSettings({ stepSamples: createSamplesByDate({ '2027-01-13': 4000 }) });

    await pressControl('Imperial', 'tab');
    await pressControl('Back');

    expect(screen.getByText('mi (est.)')).toBeVisible();
  });

  test('sets hijriOffsetDays from the chosen date', async () => {
    const { services } = await openSettings();

    await pressControl(/^Hijri date/);
    await pressControl(/^4\sSha‘ban/, 'radio');

    expect(services.settings.getSettings().hijriOffsetDays).toBe(-1);
  });

  test('explains a failed icon switch', async () => {
    const { adapters } = await openSettings();
    jest.spyOn(adapters.appIcon, 'setIconColor').mockRejectedValue(new Error('cancelled'));

    await pressControl('Purple', 'radio');

    expect(screen.getByText('The home screen icon hasn’t changed yet.')).toBeVisible();
  });
});

describe('Reminders', () => {
  test('shows the explainer and schedules nothing after a refusal', async () => {
    const { controls } = await openSettings(
      { permissions: { notifications: 'notRequested' }, promptAnswer: 'denied' },
      'Reminders',
    );

    await pressControl(REMINDER_SWITCH_NAME, 'switch');

    expect(screen.getByText('Notifications aren’t allowed')).toBeVisible();
    expect(controls.getState().scheduledReminders).toEqual([]);
  });

  test('reverts the switch after a scheduling error', async () => {
    await openSettings({ notifierMode: 'failing' }, 'Reminders');

    await pressControl(REMINDER_SWITCH_NAME, 'switch');

    expect(screen.getByRole('switch', { name: REMINDER_SWITCH_NAME })).not.toBeChecked();
    expect(screen.getByText(/^Couldn’t set your reminders/)).toBeVisible();
  });

  test('applies both of two quick taps', async () => {
    await openSettings({ settings: { reminder: { enabled: true } } }, 'Reminders');
    const button = screen.getByRole('button', { name: 'Increase: Interval' });

    await performAction(() => [button, button].forEach((element) => fireEvent.press(element)));

    expect(screen.getByText('90 min')).toBeVisible();
  });

  test('keeps the last weekday', async () => {
    await openSettings({ settings: { reminder: { days: [5] } } }, 'Reminders');

    await pressControl('Friday', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
  });
});

describe('Permissions', () => {
  test('shows a permission as allowed after its prompt', async () => {
    await openSettings({ permissions: { location: 'notRequested' } }, 'Permissions');

    await pressControl('Allow: Location');

    expect(within(screen.getByTestId('permission-location')).getByText('Allowed')).toBeVisible();
  });

  test('opens the health settings for denied health access', async () => {
    const { controls } = await openSettings({ permissions: { health: 'denied' } }, 'Permissions');

    await pressControl('Open settings: Apple Health');

    expect(controls.getState().openedPages).toEqual(['healthSettings']);
  });
});
