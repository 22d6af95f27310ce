// Drives onboarding in English.
import { DOUBLE_TAP_MS } from '../src/domain/doubleTap';
import { advanceClock, enterText, pressControl, pressTestId } from './renderApp';

/** Waits for the double tap guard of the current step, then presses its button. */
export async function pressContinue() {
  await advanceClock(DOUBLE_TAP_MS);
  await pressTestId('onboarding-continue');
}

export async function advanceToGoalStep() {
  await pressControl('English', 'radio');
  await pressContinue();
  await pressControl('Female', 'radio');
  await pressContinue();
}

export async function advanceToHealthStep(goalText = '8000') {
  await advanceToGoalStep();
  await enterText('Daily step goal', goalText);
  await pressContinue();
}

/** Continues through the health, motion and notification steps. */
export async function answerPermissionSteps() {
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressContinue();
}
