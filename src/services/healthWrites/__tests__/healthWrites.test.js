import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { ROUTE_POINT, WALKING_WORKOUT } from '../../../../test/healthWriteFixtures';
import {
  insertPendingHealthWrite,
  listPendingHealthWrites,
} from '../../../storage/pendingHealthWriteRepository';
import { insertRoutePoints, listRoutePoints } from '../../../storage/routePointRepository';
import { ADAPTER_TIMEOUTS } from '../../addAdapterTimeouts';

async function startWithPendingWalk(scenario) {
  const device = await startServices(scenario);
  await insertPendingHealthWrite(device.services.database, WALKING_WORKOUT);
  await insertRoutePoints(device.services.database, WALKING_WORKOUT.id, [ROUTE_POINT]);
  return device;
}

test('writes a pending workout with its route', async () => {
  const { services, controls } = await startWithPendingWalk();
  await services.healthWrites.flushPendingWrites();
  expect(controls.getState().workoutSamples).toMatchObject([
    { ...WALKING_WORKOUT, route: [ROUTE_POINT] },
  ]);
});

test('deletes the pending write and its route points once the store has them', async () => {
  const { services } = await startWithPendingWalk();
  await services.healthWrites.flushPendingWrites();
  expect(await listPendingHealthWrites(services.database)).toEqual([]);
  expect(await listRoutePoints(services.database, WALKING_WORKOUT.id)).toEqual([]);
});

test('keeps the route points when the write fails', async () => {
  const { services } = await startWithPendingWalk({ healthStoreMode: 'failing' });
  await services.healthWrites.flushPendingWrites();
  expect(await listRoutePoints(services.database, WALKING_WORKOUT.id)).toMatchObject([ROUTE_POINT]);
});

test('reports a write without permission as denied', async () => {
  const { services } = await startWithPendingWalk({ permissions: { health: 'denied' } });
  await services.healthWrites.flushPendingWrites();
  expect(services.healthWrites.store.getState().failureById).toEqual({ 'walk-1': 'denied' });
});

test('reports a write that times out as failed', async () => {
  const { services } = await startWithPendingWalk({ healthStoreMode: 'hanging' });
  services.healthWrites.flushPendingWrites();
  await advanceClock(ADAPTER_TIMEOUTS.healthStore.timeoutMs);
  expect(services.healthWrites.store.getState().failureById).toEqual({ 'walk-1': 'failed' });
});

test.each([
  ['on foreground', ({ controls }) => controls.reopenApp()],
  ['at launch', restartServices],
  ['in a background task', ({ services }) => services.healthWrites.refreshInBackground()],
])('retries a failed write %s', async (_, triggerRetry) => {
  const device = await startWithPendingWalk({ healthStoreMode: 'failing' });
  await device.services.healthWrites.flushPendingWrites();
  device.controls.setHealthStoreMode('normal');
  await triggerRetry(device);
  await advanceClock();
  expect(device.controls.getState().workoutSamples).toHaveLength(1);
});

test('writes no duplicate when the local deletion fails after the save', async () => {
  const { services, controls, connection } = await startWithPendingWalk();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
  await services.healthWrites.flushPendingWrites();
  expect(await listPendingHealthWrites(services.database)).toHaveLength(1);
  await services.healthWrites.flushPendingWrites();
  expect(controls.getState().workoutSamples).toHaveLength(1);
});

test('continues with later writes after one fails', async () => {
  const { services, controls } = await startWithPendingWalk();
  await insertPendingHealthWrite(services.database, {
    ...WALKING_WORKOUT,
    id: 'walk-2',
    startedAt: '2027-01-13T15:01:00.000Z',
  });
  jest.spyOn(services.adapters.healthStore, 'saveWorkout').mockRejectedValueOnce(new Error('I/O'));
  await services.healthWrites.flushPendingWrites();
  expect(controls.getState().workoutSamples).toMatchObject([{ id: 'walk-2' }]);
});

test('calls saveWorkout once for concurrent flushes', async () => {
  const { services } = await startWithPendingWalk();
  const saveWorkout = jest.spyOn(services.adapters.healthStore, 'saveWorkout');
  const { flushPendingWrites } = services.healthWrites;
  await Promise.all([flushPendingWrites(), flushPendingWrites()]);
  expect(saveWorkout).toHaveBeenCalledTimes(1);
});
