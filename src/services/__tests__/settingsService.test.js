import { restartServices, startServices } from '../../../test/startServices';

test('keeps a change across a restart', async () => {
  const device = await startServices();
  await device.services.settings.updateSettings({ units: 'imperial' });

  const { services } = await restartServices(device);

  expect(services.settings.getSettings().units).toBe('imperial');
});

test('applies two concurrent changes', async () => {
  const { settings } = (await startServices()).services;

  await Promise.all([
    settings.updateSettings({ units: 'imperial' }),
    settings.updateSettings({ sex: 'female' }),
  ]);

  expect(settings.getSettings()).toMatchObject({ units: 'imperial', sex: 'female' });
});

test('keeps the previous settings when the write fails', async () => {
  const { services, connection } = await startServices();
  jest.spyOn(connection, 'runAsync').mockRejectedValueOnce(new Error('disk full'));

  await expect(services.settings.updateSettings({ units: 'imperial' })).rejects.toThrow(
    'disk full',
  );

  expect(services.settings.getSettings().units).toBe('metric');
});

test('sets installDate when onboarding ends', async () => {
  const { services } = await startServices({ settings: null });

  await services.settings.finishOnboarding();

  expect(services.settings.getSettings().installDate).toBe('2027-01-13');
});
