import { createTestDevice } from '../../../../test/createTestDevice';
import { advanceClock, restartServices, startServices } from '../../../../test/startServices';
import { createDailySamples } from '../../../../test/stepSamples';
import { listChallenges } from '../../../storage/challengeRepository';

const stepSamples = createDailySamples('2026-11-01', '2027-01-12', 5000);
const CURRENT_CHALLENGES = [
  { id: 'month-2027-01-01', targetSteps: 173000, progressSteps: 60000, state: 'active' },
  { id: 'week-2027-01-09', targetSteps: 40000, progressSteps: 20000, state: 'active' },
];

test('creates the current challenges from the whole history at the first launch', async () => {
  const { services } = await startServices({ stepSamples });

  expect(await listChallenges(services.database)).toMatchObject(CURRENT_CHALLENGES);
});

test('creates nothing before onboarding is complete', async () => {
  const { services } = await startServices({ stepSamples, settings: null });

  await services.refreshAllInBackground();

  expect(await listChallenges(services.database)).toEqual([]);
});

test('creates nothing while the history import has failed', async () => {
  const device = await createTestDevice({ stepSamples });
  jest
    .spyOn(device.adapters.healthStore, 'readEarliestStepDate')
    .mockRejectedValue(new Error('Unavailable'));

  const { services } = await restartServices(device);

  expect(await listChallenges(services.database)).toEqual([]);
});

test('neither lowers nor judges a challenge with a cleared cache and a failing store', async () => {
  const device = await startServices({ stepSamples });
  device.controls.setHealthStoreMode('failing');
  device.controls.setTime('2027-02-02T09:00:00');
  await advanceClock();
  await device.adapters.keyValueStore.clear();

  const { services } = await restartServices(device);

  expect(await listChallenges(services.database)).toMatchObject(CURRENT_CHALLENGES);
});

test('judges the week and creates the next one at midnight on Saturday', async () => {
  const { services, controls } = await startServices({ stepSamples });

  controls.setTime('2027-01-16T00:00:10');
  await advanceClock();

  expect((await listChallenges(services.database)).slice(1)).toMatchObject([
    { id: 'week-2027-01-16', state: 'active' },
    { id: 'week-2027-01-09', state: 'missed' },
  ]);
});

test('reads the challenges again after loadAll', async () => {
  const { services } = await startServices({ stepSamples });

  await services.loadAll();
  await advanceClock();

  expect(services.challenges.store.getState().records).toMatchObject(CURRENT_CHALLENGES);
});
