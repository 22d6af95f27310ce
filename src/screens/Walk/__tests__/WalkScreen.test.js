import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../../../../test/pressGuardedButton';
import {
  advanceClock,
  dismissCelebrations,
  performAction,
  pressControl,
  pressTestId,
  relaunchApp,
} from '../../../../test/renderApp';
import { emitStraightWalk } from '../../../../test/walkPoints';
import { openWalk, recordWalk } from '../../../../test/walkSteps';

function createWalkRows(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `walk-${index}`,
    date: '2027-01-12',
    startedAt: new Date('2027-01-12T07:00').toISOString(),
    endedAt: new Date('2027-01-12T07:25').toISOString(),
    activeSec: 1500,
    distanceM: 2000,
    steps: 2700,
    kcal: 70,
  }));
}

async function openPastWalks(walkCount, scenario) {
  const app = await openWalk({ tableRows: { walk_logs: createWalkRows(walkCount) }, ...scenario });
  await pressControl('Past walks');
  return app;
}

describe('ready', () => {
  test.each([
    ['denied', 'Location access is off', 'appSettings'],
    ['approximate', 'Precise location is off', 'appSettings'],
    ['servicesOff', 'Location services are off', 'locationSettings'],
  ])('explains the %s state and disables Start', async (location, title, expectedPage) => {
    const { controls } = await openWalk({ permissions: { location } });
    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(controls.getState().openedPages).toEqual([expectedPage]);
  });

  test('enables Start after the permission prompt', async () => {
    await openWalk({ permissions: { location: 'notRequested' } });
    await pressControl('Continue');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('enables Start on return from the system settings', async () => {
    const { controls } = await openWalk({ permissions: { location: 'denied' } });
    controls.setPermission('location', 'granted');
    await performAction(controls.reopenApp);
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('enables Start when location services are turned on in the foreground', async () => {
    const { controls } = await openWalk({ permissions: { location: 'servicesOff' } });
    controls.setPermission('location', 'granted');
    await advanceClock(2000);
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('shows the signal quality', async () => {
    const app = await openWalk();
    await performAction(() => emitStraightWalk(app, { distanceM: 10, accuracyM: 65 }));
    expect(screen.getByText('Weak signal')).toBeVisible();
  });
});

describe('live', () => {
  test('counts the elapsed time without fixes', async () => {
    await openWalk();
    await pressControl('Start');
    await advanceClock(3500);
    expect(screen.getByTestId('walk-duration')).toHaveTextContent(/00:03/);
  });

  test('keeps recording behind a card on Today that returns to the walk', async () => {
    const app = await recordWalk(200);
    await pressTestId('walk-close');
    await performAction(() => emitStraightWalk(app, { northM: 200, distanceM: 200 }));
    await pressControl(/^Walk in progress: 0.40 km/);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  });

  test('says when location access is lost', async () => {
    const { controls } = await recordWalk(200);
    controls.setPermission('location', 'denied');
    await performAction(controls.reopenApp);
    expect(screen.getByText(/No distance is recorded/)).toBeVisible();
  });

  test('explains why a recovered walk is paused', async () => {
    const app = await recordWalk(200);
    await performAction(() => app.controls.setTime('2027-01-13T21:00:00'));
    await relaunchApp(app);
    await pressControl(/^Walk paused/);
    expect(screen.getByText(/closed during your walk/)).toBeVisible();
  });

  test('resumes a short walk when the discard offer is declined', async () => {
    const { controls } = await recordWalk(60);
    await pressControl('Stop');
    await pressControl('Keep walking');
    expect(controls.getState().isTrackingLocation).toBe(true);
  });

  test('saves a short walk on request', async () => {
    const { controls } = await recordWalk(60);
    await pressControl('Stop');
    await pressControl('Save anyway');
    expect(controls.getState().workoutSamples).toHaveLength(1);
  });
});

describe('summary', () => {
  test('shows miles and their splits in imperial units', async () => {
    await recordWalk(2000, { settings: { units: 'imperial' } });
    await pressControl('Stop');
    expect(screen.getByTestId('walk-splits')).toHaveTextContent(/1 mi.20:07.Last 0\.24 mi/);
  });

  test('retries a failed health store write', async () => {
    const { controls } = await recordWalk(400);
    controls.setHealthStoreMode('failing');
    await pressControl('Stop');
    controls.setHealthStoreMode('normal');
    await pressControl('Try again');
    expect(screen.getByText('Saved to Apple Health.')).toBeVisible();
  });

  test('leads to the health settings when the write is denied', async () => {
    const { controls } = await recordWalk(400, { permissions: { health: 'denied' } });
    await pressControl('Stop');
    await pressControl('Allow saving');
    expect(controls.getState().openedPages).toEqual(['healthSettings']);
  });
});

describe('past walks', () => {
  test('leads from the empty state to a new walk', async () => {
    await openPastWalks(0);
    await pressControl('Start walk');
    expect(screen.getByText('Ready to walk?')).toBeVisible();
  });

  test('mounts 10 rows of 1,000', async () => {
    await openPastWalks(1000);
    expect(screen.getAllByTestId('past-walk')).toHaveLength(10);
  });

  test('reads the route from the health store, with a retry', async () => {
    const { controls } = await recordWalk(400);
    await pressControl('Stop');
    await pressGuardedButton('Done');
    await dismissCelebrations();
    controls.setHealthStoreMode('failing');
    for (const testID of ['open-walk', 'walk-open-past', 'past-walk']) await pressTestId(testID);
    controls.setHealthStoreMode('normal');
    await pressControl('Try again');
    expect(screen.getByTestId('route-line', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the figures of a walk whose route is missing', async () => {
    await openPastWalks(1);
    await pressControl('Morning walk, Tuesday 12 January, 2.00 km, 25 min');
    expect(screen.getByText(/didn’t find this route/)).toBeVisible();
    expect(screen.getByTestId('walk-pace')).toHaveTextContent(/12:30/);
  });
});
