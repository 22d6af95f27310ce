import { createTestDevice } from '../../../../test/createTestDevice';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { loadServices } from '../..';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { SETTINGS_SCHEMA } from '../../../domain/settingsSchema';

const NEWER_SETTINGS = {
  ...DEFAULT_SETTINGS,
  units: 'imperial',
  installDate: '2027-01-13',
  updatedAt: '2027-01-20T00:00:00.000Z',
};
const PREVIOUS_PHONE_SETTINGS = {
  ...NEWER_SETTINGS,
  stepGoal: 6000,
  installDate: '2026-11-01',
  goalHistory: [{ effectiveDate: '2026-11-01', stepGoal: 6000 }],
  restDates: ['2026-12-25'],
  updatedAt: '2027-01-01T00:00:00.000Z',
};

const getLocalSettings = ({ services }) => services.settings.getSettings();
const getCloudSettings = ({ controls }) => JSON.parse(controls.getState().cloudJson);

async function receiveCloudJson({ adapters }, json) {
  adapters.settingsSync.emitExternalChange(json);
  await advanceClock();
}

async function updateSettings({ services }, changes) {
  await services.settings.updateSettings(changes);
  await advanceClock();
}

test('pushes a local change', async () => {
  const device = await startServices();

  await updateSettings(device, { minutesGoal: 45 });

  expect(getCloudSettings(device).minutesGoal).toBe(45);
});

test('adopts a newer cloud value unchanged', async () => {
  const device = await startServices({ cloudSettings: NEWER_SETTINGS });

  expect(getLocalSettings(device)).toEqual(NEWER_SETTINGS);
});

test('overwrites an older cloud value', async () => {
  const device = await startServices({
    cloudSettings: { ...NEWER_SETTINGS, updatedAt: '2027-01-01T00:00:00.000Z' },
  });

  expect(getCloudSettings(device).units).toBe('metric');
});

test('pushes nothing when updatedAt is equal', async () => {
  const device = await startServices();
  const push = jest.spyOn(device.adapters.settingsSync, 'push');

  await restartServices(device);

  expect(push).not.toHaveBeenCalled();
});

test('validates nothing at an ordinary launch or after a local change', async () => {
  const validate = jest.spyOn(SETTINGS_SCHEMA, 'validate');

  await updateSettings(await restartServices(await startServices()), { minutesGoal: 45 });

  expect(validate).not.toHaveBeenCalled();
});

test('keeps a change made after a value from a clock that is ahead', async () => {
  const device = await startServices({ cloudSettings: NEWER_SETTINGS });

  await updateSettings(device, { units: 'metric' });

  expect(getCloudSettings(device).units).toBe('metric');
});

test('syncs the removal of a rest day', async () => {
  const device = await startServices({
    settings: { restDates: ['2027-01-14'] },
    cloudSettings: NEWER_SETTINGS,
  });

  expect(getLocalSettings(device).restDates).toEqual([]);
});

test.each([
  ['truncated JSON', '{"stepGoal":'],
  ['a string', '"text"'],
  ['an array', '[]'],
  ['missing fields', JSON.stringify({ updatedAt: NEWER_SETTINGS.updatedAt })],
  ['a stepGoal of 0', JSON.stringify({ ...NEWER_SETTINGS, stepGoal: 0 })],
  ['an unknown language', JSON.stringify({ ...NEWER_SETTINGS, language: 'fr' })],
  ['an impossible date', JSON.stringify({ ...NEWER_SETTINGS, installDate: '2026-02-30' })],
])('replaces a cloud value with %s by the local settings', async (_, json) => {
  const device = await startServices();

  await receiveCloudJson(device, json);

  expect(getCloudSettings(device)).toMatchObject({
    language: 'en',
    units: 'metric',
    stepGoal: 8000,
  });
});

describe('with an unreachable cloud', () => {
  async function startAfterFailedPush() {
    const device = await startServices({ cloudMode: 'failing' });
    await updateSettings(device, { minutesGoal: 45 });
    device.fakeStore.setState({ cloudMode: 'normal' });
    return device;
  }

  test('keeps the local change', async () => {
    expect(getLocalSettings(await startAfterFailedPush()).minutesGoal).toBe(45);
  });

  test('retries in the next minute', async () => {
    const device = await startAfterFailedPush();

    await advanceClock(60000);

    expect(getCloudSettings(device).minutesGoal).toBe(45);
  });

  test('retries after a restart', async () => {
    const device = await restartServices(await startAfterFailedPush());

    expect(getCloudSettings(device).minutesGoal).toBe(45);
  });

  test('delays a first launch by at most 400 ms', async () => {
    const { adapters } = await createTestDevice({ settings: null, cloudMode: 'hanging' });
    const handleLoaded = jest.fn();

    loadServices(adapters).then(handleLoaded);
    await advanceClock(400);

    expect(handleLoaded).toHaveBeenCalledTimes(1);
  });
});

describe('on a new phone', () => {
  test('has the cloud settings before the first frame', async () => {
    const { adapters } = await createTestDevice({
      settings: null,
      cloudSettings: PREVIOUS_PHONE_SETTINGS,
    });

    const { settings } = await loadServices(adapters);

    expect(settings.store.getState()).toEqual({
      settings: PREVIOUS_PHONE_SETTINGS,
      isOnboardingComplete: false,
    });
  });

  test('pushes nothing during onboarding', async () => {
    const device = await startServices({ settings: null });

    await updateSettings(device, { language: 'en' });

    expect(getCloudSettings(await restartServices(device))).toBeNull();
  });

  test('keeps the answers given before the cloud value arrives', async () => {
    const device = await startServices({ settings: null });
    await updateSettings(device, { language: 'en' });

    await receiveCloudJson(device, JSON.stringify(PREVIOUS_PHONE_SETTINGS));

    expect(getLocalSettings(device)).toMatchObject({
      language: 'en',
      units: 'imperial',
      stepGoal: 6000,
    });
  });

  test('merges the history of a cloud value that arrives after onboarding', async () => {
    const device = await startServices({ settings: null });
    await updateSettings(device, { stepGoal: 9000 });
    await device.services.settings.finishOnboarding();
    await advanceClock();

    await receiveCloudJson(device, JSON.stringify(PREVIOUS_PHONE_SETTINGS));

    expect(getLocalSettings(device)).toMatchObject({
      stepGoal: 9000,
      installDate: '2026-11-01',
      goalHistory: [
        { effectiveDate: '2026-11-01', stepGoal: 6000 },
        { effectiveDate: '2027-01-13', stepGoal: 9000 },
      ],
      restDates: ['2026-12-25'],
    });
  });
});

test('the previous phone pushes its installDate over that of a newer install', async () => {
  const device = await startServices({ installDate: '2026-11-01', cloudSettings: NEWER_SETTINGS });

  expect(getCloudSettings(device)).toMatchObject({ installDate: '2026-11-01', units: 'imperial' });
});
