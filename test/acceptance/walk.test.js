import { screen } from '@testing-library/react-native';
import { pressGuardedButton } from '../pressGuardedButton';
import { performAction, pressControl } from '../renderApp';
import { createCoordinate, emitStraightWalk } from '../walkPoints';
import { recordWalk, startWalk } from '../walkSteps';

function countDrawnSegments() {
  return screen.getByTestId('route-line', { includeHiddenElements: true }).props.d.match(/M/g)
    .length;
}

/** Emits `count` points on a circle through the origin, `stepAngle` radians apart. */
function emitCircle({ adapters, controls }, { count, radiusM, stepAngle, intervalMs }) {
  const startMs = adapters.clock.getTime().getTime();
  controls.emitLocations(
    Array.from({ length: count }, (_, index) => ({
      time: startMs + index * intervalMs,
      accuracyM: 10,
      ...createCoordinate(
        radiusM * Math.sin(index * stepAngle),
        radiusM * (1 - Math.cos(index * stepAngle)),
      ),
    })),
  );
}

test('acceptance check 7: a walk of 400 m shows 0.40 km and is saved with its route', async () => {
  const { controls } = await recordWalk(400);
  await pressControl('Stop');

  expect(screen.getByTestId('walk-distance')).toHaveTextContent('0.40');
  expect(screen.getByText('Saved to Apple Health.')).toBeVisible();
  const { workoutSamples } = controls.getState();
  expect(workoutSamples).toMatchObject([
    { activityType: 'walking', distanceM: expect.closeTo(400, 0) },
  ]);
  expect(workoutSamples[0].route).toHaveLength(31);
});

test('a pause counts neither its time nor its displacement', async () => {
  const app = await recordWalk(200);
  await pressGuardedButton('Pause');
  await performAction(() =>
    emitStraightWalk(app, { northM: 200, distanceM: 2000, durationSec: 600 }),
  );
  await pressGuardedButton('Resume');
  await performAction(() => emitStraightWalk(app, { northM: 2200, distanceM: 200 }));
  await pressControl('Stop');

  expect(screen.getByTestId('walk-distance')).toHaveTextContent('0.40');
  expect(screen.getByTestId('walk-duration')).toHaveTextContent(/05:00/);
  expect(screen.getByTestId('walk-pace')).toHaveTextContent(/12:30/);
  expect(countDrawnSegments()).toBe(2);
});

test('drift at rest gives no distance and no pace, and can be discarded', async () => {
  const app = await startWalk();
  await performAction(() =>
    emitCircle(app, { count: 300, radiusM: 4, stepAngle: 2.4, intervalMs: 1000 }),
  );
  expect(screen.getByTestId('walk-distance')).toHaveTextContent('0.00');
  expect(screen.getByTestId('walk-pace')).toHaveTextContent('–');

  await pressControl('Stop');
  await pressGuardedButton('Discard walk');
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeVisible();
  expect(app.controls.getState().workoutSamples).toEqual([]);
});

test('a loop of 800 m is recorded with the screen locked', async () => {
  const app = await startWalk();
  await performAction(() => {
    app.controls.setAppState('background');
    emitCircle(app, { count: 121, radiusM: 127.3, stepAngle: Math.PI / 60, intervalMs: 5000 });
    app.controls.setAppState('active');
  });
  expect(screen.getByTestId('walk-distance')).toHaveTextContent('0.80');
});

test('10 minutes without fixes are reported as a gap with no line across it', async () => {
  const app = await recordWalk(200);
  await performAction(() => {
    app.controls.setTime('2027-01-13T18:42:30.500');
    emitStraightWalk(app, { northM: 200, distanceM: 200 });
  });
  await pressControl('Stop');

  expect(screen.getByText(/The route has a gap.*10 minutes/)).toBeVisible();
  expect(countDrawnSegments()).toBe(2);
});
