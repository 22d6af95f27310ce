import { createTestDevice } from '../../../../test/createTestDevice';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { WIDGET_SCENARIO } from '../../../../test/widgetSnapshots';
import { loadServices } from '../..';

/** Resolves after the first publish, with `publishSnapshot` spying on the later ones. */
async function startPublishing() {
  const device = await startServices(WIDGET_SCENARIO);
  await advanceClock(1000);
  return {
    ...device,
    publishSnapshot: jest.spyOn(device.adapters.widgetPublisher, 'publishSnapshot'),
  };
}

function getWidgetSteps(controls) {
  return controls.getState().widgetSnapshot.days[0].steps;
}

test('publishes nothing during the launch', async () => {
  const { controls } = await startServices(WIDGET_SCENARIO);

  expect(controls.getState().widgetSnapshot).toBeUndefined();
});

test('sends the widgets and the watch the same snapshot a second after the launch', async () => {
  const { controls } = await startPublishing();

  expect(getWidgetSteps(controls)).toBe(6000);
  expect(controls.getState().watchSnapshot).toBe(controls.getState().widgetSnapshot);
});

test('publishes 4 times for a minute of pedometer events', async () => {
  const { controls, publishSnapshot } = await startPublishing();

  for (let second = 0; second < 60; second += 1) {
    controls.emitSteps(2);
    await advanceClock(1000);
  }

  expect(publishSnapshot).toHaveBeenCalledTimes(4);
  expect(getWidgetSteps(controls)).toBe(6120);
});

test('publishes a settings change without waiting for pending live steps', async () => {
  const { services, controls } = await startPublishing();
  controls.emitSteps(10);

  await services.settings.updateSettings({ language: 'ar' });
  await advanceClock(1000);

  expect(controls.getState().widgetSnapshot.isRtl).toBe(true);
});

test('skips a change that the snapshot does not contain', async () => {
  const { services, publishSnapshot } = await startPublishing();

  await services.settings.updateSettings({ isSoundEnabled: false });
  await advanceClock(1000);

  expect(publishSnapshot).not.toHaveBeenCalled();
});

test('publishes at once on entering the background', async () => {
  const { controls } = await startPublishing();
  controls.emitSteps(40);

  controls.setAppState('background');

  expect(getWidgetSteps(controls)).toBe(6040);
});

test('sends an unchanged snapshot to the watch again on foreground', async () => {
  const { controls, fakeStore } = await startPublishing();
  fakeStore.setState({ watchSnapshot: null });

  controls.reopenApp();
  await advanceClock(1000);

  expect(controls.getState().watchSnapshot).toMatchObject({ date: '2027-01-13' });
});

test('publishes the locked snapshot when health access is revoked', async () => {
  const { controls } = await startPublishing();

  controls.setPermission('health', 'denied');
  controls.reopenApp();
  await advanceClock(1000);

  expect(controls.getState().widgetSnapshot).toMatchObject({
    days: [],
    notice: { kind: 'locked' },
  });
});

test('publishes from a background task that never starts the services', async () => {
  const { adapters, controls } = await createTestDevice(WIDGET_SCENARIO);
  const services = await loadServices(adapters);

  await services.refreshAllInBackground();

  expect(getWidgetSteps(controls)).toBe(6000);
});

test('replaces every copy with the onboarding snapshot after the data is deleted', async () => {
  const { services, controls } = await startPublishing();

  await services.backup.deleteAllData();
  await advanceClock(1000);

  const { widgetSnapshot, watchSnapshot } = controls.getState();
  const expected = { days: [], notice: { kind: 'onboarding' } };
  expect([widgetSnapshot, watchSnapshot, await services.widgets.readSnapshot()]).toMatchObject([
    expected,
    expected,
    expected,
  ]);
});

test('reads the published snapshot from the cache in a new process', async () => {
  const device = await startPublishing();
  device.controls.setTime('2027-01-14T06:00:00');

  const { services } = await restartServices(device);

  expect(await services.widgets.readSnapshot()).toMatchObject({ date: '2027-01-13' });
});

describe('failures', () => {
  test('a widget error is logged and the watch still gets the snapshot', async () => {
    const { services, controls, publishSnapshot } = await startPublishing();
    publishSnapshot.mockImplementation(() => {
      throw new Error('Module not linked');
    });
    controls.emitSteps(40);

    await services.widgets.refreshInBackground();

    expect(controls.getState().watchSnapshot.days[0].steps).toBe(6040);
    expect(controls.getState().loggedErrors).toEqual([
      'Sending the snapshot to the widgets failed: Error: Module not linked',
    ]);
  });

  test('a rejected snapshot is sent again by the next publish', async () => {
    const { services, controls, publishSnapshot } = await startPublishing();
    publishSnapshot.mockRejectedValueOnce(new Error('Launcher unavailable'));
    controls.emitSteps(40);
    await services.widgets.refreshInBackground();

    await services.widgets.refreshInBackground();

    expect(getWidgetSteps(controls)).toBe(6040);
  });

  test('a watch that never answers holds a background refresh for 3 seconds', async () => {
    const { services, adapters, controls } = await startPublishing();
    jest.spyOn(adapters.watchConnectivity, 'sendSnapshot').mockReturnValue(new Promise(() => {}));
    const handleRefreshed = jest.fn();
    controls.emitSteps(40);

    services.widgets.refreshInBackground().then(handleRefreshed);
    await advanceClock(3000);

    expect(handleRefreshed).toHaveBeenCalled();
  });
});
