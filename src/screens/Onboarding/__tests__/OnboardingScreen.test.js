import { screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  advanceToGoalStep,
  advanceToHealthStep,
  answerPermissionSteps,
  pressContinue,
} from '../../../../test/onboardingSteps';
import {
  advanceClock,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
} from '../../../../test/renderApp';

const FIRST_LAUNCH = {
  settings: null,
  permissions: { health: 'notRequested', motion: 'notRequested', notifications: 'notRequested' },
};

function getLayoutDirection() {
  return screen.UNSAFE_getByType(GestureHandlerRootView).props.style.direction;
}

test('starts in Arabic, right to left', async () => {
  await renderApp(FIRST_LAUNCH);

  expect(screen.getByRole('heading', { name: 'ممشى' })).toBeVisible();
  expect(getLayoutDirection()).toBe('rtl');
});

test('switches to left to right in English without a reload', async () => {
  const { controls } = await renderApp(FIRST_LAUNCH);

  await pressControl('English', 'radio');

  expect(getLayoutDirection()).toBe('ltr');
  expect(controls.getState().reloadReasons).toEqual([]);
});

test('keeps the answers when the language changes', async () => {
  await renderApp(FIRST_LAUNCH);
  await advanceToGoalStep();
  await enterText('Daily step goal', '7500');

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('العربية', 'radio');
  await pressContinue();
  await pressContinue();

  expect(screen.getByText('اختاري هدفك اليومي')).toBeVisible();
  expect(screen.getByDisplayValue('7500')).toBeVisible();
});

test('keeps the language after a relaunch', async () => {
  const device = await renderApp(FIRST_LAUNCH);
  await pressControl('English', 'radio');

  await relaunchApp(device);

  expect(screen.getByText('Every step counts')).toBeVisible();
});

test('explains a stepGoal below the minimum at its field', async () => {
  await renderApp(FIRST_LAUNCH);

  await advanceToHealthStep('999');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1,000 to 50,000.');
});

test('estimates the distance of the typed stepGoal', async () => {
  await renderApp(FIRST_LAUNCH);
  await advanceToGoalStep();

  await enterText('Daily step goal', '10000');

  expect(screen.getByTestId('goal-estimate')).toHaveTextContent(/7\.0km/);
});

test('stores a stepGoal typed in Arabic-Indic digits as a number', async () => {
  const { services } = await renderApp(FIRST_LAUNCH);

  await advanceToHealthStep('٦٬٠٠٠');

  expect(services.settings.getSettings().stepGoal).toBe(6000);
});

test('requests one permission per step', async () => {
  const { controls } = await renderApp(FIRST_LAUNCH);
  await advanceToHealthStep();

  await pressContinue();

  expect(controls.getState().permissions).toMatchObject({
    health: 'granted',
    motion: 'notRequested',
    notifications: 'notRequested',
  });
});

test('a double tap on the goal step requests no permission', async () => {
  const { controls } = await renderApp(FIRST_LAUNCH);
  await advanceToHealthStep();

  await pressControl('Continue');

  expect(controls.getState().permissions.health).toBe('notRequested');
});

test('stays on the current step when a health request settles after Back', async () => {
  await renderApp({ ...FIRST_LAUNCH, healthStoreMode: 'slow' });
  await advanceToHealthStep();
  await pressContinue();
  await pressControl('Back');

  await advanceClock(6000);

  expect(screen.getByRole('progressbar', { name: 'Step 3 of 6' })).toBeOnTheScreen();
});

test('shows the explainer with a settings button when health access is refused', async () => {
  await renderApp({ ...FIRST_LAUNCH, promptAnswer: 'denied' });
  await advanceToHealthStep();

  await pressContinue();

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('reaches a locked Today when every permission is refused', async () => {
  await renderApp({ ...FIRST_LAUNCH, promptAnswer: 'denied' });
  await advanceToHealthStep();

  await pressContinue();
  await answerPermissionSteps();

  expect(screen.getByTestId('today-locked')).toBeVisible();
});

test('offers the health prompt on Today when it has not been shown', async () => {
  await renderApp({ permissions: { health: 'notRequested' } });

  await pressControl('Allow access');

  expect(screen.getByTestId('today-steps')).toBeVisible();
});
