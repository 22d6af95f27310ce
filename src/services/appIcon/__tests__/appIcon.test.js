import { advanceClock, startServices } from '../../../../test/startServices';

const ANDROID_SCENARIO = { provider: 'healthConnect', settings: { iconColor: 'blue' } };

async function enterBackground({ controls }) {
  controls.setAppState('background');
  await advanceClock();
}

test('Android does not switch in the foreground', async () => {
  const { controls } = await startServices(ANDROID_SCENARIO);

  expect(controls.getState().iconColor).toBe('green');
});

test('Android switches on entering the background', async () => {
  const device = await startServices(ANDROID_SCENARIO);

  await enterBackground(device);

  expect(device.controls.getState().iconColor).toBe('blue');
});

test('Android does not switch during a walk', async () => {
  const device = await startServices(ANDROID_SCENARIO);
  await device.services.walk.startRecording();

  await enterBackground(device);

  expect(device.controls.getState().iconColor).toBe('green');
});

test('retries a failed switch on the next foreground', async () => {
  const { adapters, controls, services } = await startServices();
  jest.spyOn(adapters.appIcon, 'setIconColor').mockRejectedValueOnce(new Error('cancelled'));
  await services.settings.updateSettings({ iconColor: 'purple' });
  await advanceClock();

  controls.reopenApp();
  await advanceClock();

  expect(controls.getState().iconColor).toBe('purple');
});
