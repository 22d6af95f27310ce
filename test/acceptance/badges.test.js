import { screen } from '@testing-library/react-native';
import { advanceToHealthStep, answerPermissionSteps } from '../onboardingSteps';
import {
  dismissCelebrations,
  performAction,
  pressTestId,
  relaunchApp,
  renderApp,
} from '../renderApp';
import { createDailySamples, createSamplesByDate } from '../stepSamples';

test('acceptance check 1: a fresh install over a full health store earns no badge', async () => {
  await renderApp({
    settings: null,
    stepSamples: createDailySamples('2026-11-01', '2027-01-13', 12000),
  });
  await advanceToHealthStep('6000');
  await answerPermissionSteps();
  await dismissCelebrations();

  await pressTestId('tab-badges');

  expect(screen.getAllByTestId(/^locked-badge-/)).toHaveLength(35);
});

test('acceptance check 9: 6,000 steps in Ramadan award its badge once', async () => {
  const device = await renderApp({
    startTime: '2027-02-10T20:00:00',
    stepSamples: createSamplesByDate({ '2027-02-10': 6000 }),
  });
  expect(screen.getByRole('heading', { name: 'Ramadan 1448' })).toBeVisible();

  await performAction(() => {
    device.controls.addStepSamples(createSamplesByDate({ '2027-02-11': 6000 }));
    device.controls.setTime('2027-02-11T20:00:00');
  });
  await relaunchApp(device);
  await pressTestId('tab-badges');

  expect(screen.getAllByTestId('earned-badge-ramadan')).toHaveLength(1);
});
