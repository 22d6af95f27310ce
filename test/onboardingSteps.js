// Drives onboarding in English.
import { enterText, pressControl } from './renderApp';

export async function advanceToGoalStep() {
  await pressControl('English', 'radio');
  await pressControl('Continue');
  await pressControl('Female', 'radio');
  await pressControl('Continue');
}

export async function advanceToHealthStep(goalText = '8000') {
  await advanceToGoalStep();
  await enterText('Daily step goal', goalText);
  await pressControl('Continue');
}

/** Continues through the health, motion and notification steps. */
export async function answerPermissionSteps() {
  for (let stepCount = 0; stepCount < 3; stepCount += 1) await pressControl('Continue');
}
