import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createSamplesByDate, createStepSample } from '../../../../test/stepSamples';

function getTodaySteps(services) {
  return services.activity.todayStore.getState().summary.steps;
}

function startWithStoredSteps(steps, scenario) {
  return startServices({ stepSamples: createSamplesByDate({ '2027-01-13': steps }), ...scenario });
}

test('treats a lower pedometer reading as a counter reset', async () => {
  const { services, adapters } = await startWithStoredSteps(3000);

  const totals = [120, 0, 15].map((reading) => {
    adapters.pedometer.emitReading(reading);
    return getTodaySteps(services);
  });

  expect(totals).toEqual([3120, 3120, 3135]);
});

test('does not count live steps twice when the store catches up', async () => {
  const { services, controls } = await startWithStoredSteps(3000);
  controls.emitSteps(200);

  controls.addStepSamples([createStepSample('2027-01-13T18:28', 200, 2)]);
  await services.activity.refreshActivity();

  expect(getTodaySteps(services)).toBe(3200);
});

test('keeps live steps while the store lags', async () => {
  const { services, controls } = await startWithStoredSteps(3000);
  controls.emitSteps(200);

  controls.addStepSamples([createStepSample('2027-01-13T18:28', 50, 1)]);
  await services.activity.refreshActivity();

  expect(getTodaySteps(services)).toBe(3200);
});

test('subtracts samples that the user deleted from the store', async () => {
  const { services, adapters, controls } = await startWithStoredSteps(3000);
  controls.emitSteps(200);

  adapters.healthStore.replaceStepSamples(createSamplesByDate({ '2027-01-13': 1000 }));
  await services.activity.refreshActivity();

  expect(getTodaySteps(services)).toBe(1200);
});

test('takes steps walked in the background from the store only', async () => {
  const { services, controls } = await startWithStoredSteps(5000);

  controls.setAppState('background');
  controls.addStepSamples([createStepSample('2027-01-13T18:20', 800, 8)]);
  controls.setAppState('active');
  controls.emitSteps(800);
  await advanceClock();

  expect(getTodaySteps(services)).toBe(5800);
  expect(services.activity.sensorStore.getState().totalSteps).toBe(0);
});

describe('at midnight', () => {
  async function walkAcrossMidnight() {
    const device = await startWithStoredSteps(7000, { startTime: '2027-01-13T23:59:00' });
    device.controls.emitSteps(100);
    device.controls.setTime('2027-01-14T00:01:00');
    device.controls.emitSteps(40);
    await advanceClock();
    return device;
  }

  test('starts the new date from the steps after midnight', async () => {
    const { services } = await walkAcrossMidnight();

    expect(getTodaySteps(services)).toBe(40);
  });

  test('completes yesterday once the store has its live steps', async () => {
    const { services, controls } = await walkAcrossMidnight();

    controls.addStepSamples([createStepSample('2027-01-13T23:59', 100, 1)]);
    await services.activity.refreshActivity();

    expect(services.activity.getDaySummary('2027-01-13').steps).toBe(7100);
  });
});

test('keeps the displayed total across a restart', async () => {
  const device = await startWithStoredSteps(3000);
  device.controls.emitSteps(200);

  const { services } = await restartServices(device);

  expect(getTodaySteps(services)).toBe(3200);
});

test('keeps a pedometer-only day after the cache is cleared', async () => {
  const device = await startServices({ provider: 'healthConnect' });
  device.controls.emitSteps(2500);
  await advanceClock(10000);

  await device.adapters.keyValueStore.clear();
  device.controls.setTime('2027-01-14T09:00:00');
  const { services } = await restartServices(device);

  expect(services.activity.getDaySummary('2027-01-13').steps).toBe(2500);
});

test('writes to SQLite once per 10 seconds of pedometer events', async () => {
  const { controls, connection } = await startWithStoredSteps(100);
  const runAsync = jest.spyOn(connection, 'runAsync');

  for (let second = 0; second < 30; second += 1) {
    controls.emitSteps(2);
    await advanceClock(1000);
  }

  expect(runAsync).toHaveBeenCalledTimes(3);
});

test('does not rebuild history on a pedometer event', async () => {
  const { services, controls } = await startWithStoredSteps(100);
  const history = services.activity.historyStore.getState();

  controls.emitSteps(9000);
  await advanceClock();

  expect(services.activity.historyStore.getState()).toBe(history);
});
