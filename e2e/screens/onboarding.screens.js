import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';

const STEP_NAMES = ['language', 'sex', 'goal', 'health', 'motion', 'notifications'];

async function advanceToStep({ page, settings }, stepIndex) {
  await page.getByTestId(`language-${settings.language}`).click();
  for (let index = 1; index <= stepIndex; index += 1) {
    await page.getByTestId('onboarding-continue').click();
    await expect(page.getByRole('progressbar', { name: `${index + 1} ` })).toBeVisible();
    if (STEP_NAMES[index] === 'sex') await page.getByTestId('sex-female').click();
  }
}

STEP_NAMES.forEach((stepName, stepIndex) =>
  captureScreen(`onboarding-${stepName}`, {
    scenario: { name: 'new-user' },
    navigate: (context) => advanceToStep(context, stepIndex),
  }),
);

captureScreen('onboarding-health-denied', {
  scenario: { name: 'new-user', promptAnswer: 'denied' },
  async navigate(context) {
    await advanceToStep(context, STEP_NAMES.indexOf('health'));
    await context.page.getByTestId('onboarding-continue').click();
  },
});
