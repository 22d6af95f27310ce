import { render, screen } from '@testing-library/react-native';
import App from '../../../../App';
import { createTestDevice } from '../../../../test/createTestDevice';
import {
  advanceClock,
  performAction,
  pressControl,
  pressTestId,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';
import {
  createDailySamples,
  createSamplesByDate,
  createStepSample,
} from '../../../../test/stepSamples';

const TODAY_SAMPLES = createSamplesByDate({ '2027-01-13': 4120 });

describe('content', () => {
  test('shows the difference from yesterday up to the same clock time', async () => {
    await renderApp({
      stepSamples: [
        ...createSamplesByDate({ '2027-01-12': 2500, '2027-01-13': 2800 }),
        createStepSample('2027-01-12T21:00', 4000),
      ],
    });

    expect(screen.getByText(/12%. more than yesterday at this time/)).toBeVisible();
  });

  test('hides the difference when only the pedometer counted yesterday', async () => {
    const { controls } = await renderApp({
      stepSamples: createSamplesByDate({ '2027-01-05': 900 }),
    });
    await performAction(() => controls.emitSteps(3000));

    await performAction(() => controls.setTime('2027-01-14T20:00:00'));

    expect(screen.queryByText(/yesterday at this time/)).toBeNull();
  });

  test('labels a distance that is estimated from steps', async () => {
    await renderApp({ stepSamples: TODAY_SAMPLES });

    expect(screen.getByText('km (est.)')).toBeVisible();
  });

  test('shows the Gregorian and Hijri date', async () => {
    await renderApp();

    expect(screen.getByText('Wednesday 13 January, 5 Sha‘ban')).toBeVisible();
  });

  test('shows the steps that remain to the goal', async () => {
    await renderApp({ stepSamples: TODAY_SAMPLES });

    expect(screen.getByText('3,880 steps to go today')).toBeVisible();
  });

  test('explains a met day before installDate that the streak leaves out', async () => {
    await renderApp({
      installDate: '2027-01-11',
      stepSamples: createSamplesByDate({ '2027-01-10': 8000 }),
    });

    expect(screen.getByText('To count your earlier days too, open Badges.')).toBeVisible();
  });

  test('celebrates the goal when live steps reach it', async () => {
    const { controls } = await renderApp();

    await performAction(() => controls.emitSteps(8000));

    expect(screen.getByText('You reached today’s goal!')).toBeVisible();
  });

  test('the goal celebration has the streak of Today after a history import', async () => {
    await renderApp({
      installDate: '2026-12-01',
      stepSamples: createDailySamples('2026-12-01', '2027-01-13', 8000),
    });

    expect(screen.getByRole('heading', { name: '44-day streak' })).toBeVisible();
  });

  test('a double tap dismisses only the first of two celebrations', async () => {
    const { controls } = await renderApp();
    await performAction(() => controls.emitSteps(50000));

    await pressTestId('celebration-dismiss');
    await pressTestId('celebration-dismiss');

    expect(screen.getByText('Level up')).toBeVisible();
  });

  test('does not celebrate the goal again after a relaunch', async () => {
    const device = await renderApp({ stepSamples: createSamplesByDate({ '2027-01-13': 8000 }) });

    await relaunchApp(device);

    expect(screen.queryByTestId('celebration-dismiss')).toBeNull();
  });
});

describe('states', () => {
  test('links to the health settings when every read is empty', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Health settings' })).toBeVisible();
  });

  test('unlocks on return from the system settings', async () => {
    const { controls } = await renderApp({
      permissions: { health: 'denied' },
      stepSamples: TODAY_SAMPLES,
    });

    controls.setPermission('health', 'granted');
    await performAction(controls.reopenApp);

    expect(screen.getByTestId('today-steps')).toHaveTextContent('4,120');
  });

  test('opens the store listing when the provider is missing', async () => {
    const { controls } = await renderApp({
      provider: 'healthConnect',
      permissions: { health: 'providerMissing' },
    });

    await pressControl('Open the store');

    expect(controls.getState().openedPages).toEqual(['providerListing']);
  });

  test('opens the app settings when motion access is denied', async () => {
    const { controls } = await renderApp({ permissions: { motion: 'denied' } });

    await pressControl('Turn it on');

    expect(controls.getState().openedPages).toEqual(['appSettings']);
  });

  test('recovers from a failed first read through retry', async () => {
    const { controls } = await renderApp({
      healthStoreMode: 'failing',
      stepSamples: TODAY_SAMPLES,
    });

    controls.setHealthStoreMode('normal');
    await pressControl('Try again');

    expect(screen.getByTestId('today-steps')).toHaveTextContent('4,120');
  });

  test('offers retry beside the skeleton when a read is slow', async () => {
    await renderApp({ healthStoreMode: 'hanging' });

    await advanceClock(4000);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('renders the cached total before any health read resolves', async () => {
    const device = await renderApp({ stepSamples: TODAY_SAMPLES });

    device.controls.setHealthStoreMode('hanging');
    await relaunchApp(device);

    expect(screen.getByTestId('today-steps')).toHaveTextContent('4,120');
  });

  test('shows the cached total with retry when the read after a restart fails', async () => {
    const device = await renderApp({ stepSamples: TODAY_SAMPLES });

    device.controls.setHealthStoreMode('failing');
    await relaunchApp(device);

    expect(screen.getByTestId('today-steps')).toHaveTextContent('4,120');
    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  test('opens after a retry when the database failed to open', async () => {
    const { adapters } = await createTestDevice({ stepSamples: TODAY_SAMPLES });
    jest.spyOn(adapters, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App adapters={adapters} />);
    await performAction();

    await pressControl('إعادة المحاولة');

    expect(screen.getByTestId('today-steps')).toHaveTextContent('4,120');
  });

  test('reloads the runtime after a time zone change', async () => {
    const { controls, fakeStore } = await renderApp();

    fakeStore.setState({ timeZone: 'Europe/London' });
    await performAction(controls.reopenApp);

    expect(controls.getState().reloadReasons).toEqual(['Time zone changed']);
  });
});
