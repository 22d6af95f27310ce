import { advanceToHealthStep, answerPermissionSteps } from '../onboardingSteps';
import { advanceClock, renderApp } from '../renderApp';
import { createSamplesByDate } from '../stepSamples';

test('finishing onboarding replaces the notice on the widgets with the steps and goal', async () => {
  const { controls } = await renderApp({
    settings: null,
    stepSamples: createSamplesByDate({ '2027-01-13': 2340 }),
  });
  await advanceClock(1000);
  expect(controls.getState().widgetSnapshot.notice.kind).toBe('onboarding');

  await advanceToHealthStep('6000');
  await answerPermissionSteps();
  await advanceClock(1000);

  expect(controls.getState().widgetSnapshot.days[0]).toMatchObject({
    stepsText: '2,340',
    stepGoalText: 'of 6,000 steps',
  });
});
