import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { captureScreen } from '../support/captureScreen';
import { expect } from '../support/fixtures';

const STEP_NAMES = ['language', 'sex', 'goal', 'health', 'motion', 'notifications'];

// Onboarding is light only with settings from the cloud. These follow the emulated colour scheme.
const SCENARIO = {
  name: 'new-user',
  cloudSettings: {
    ...DEFAULT_SETTINGS,
    appearance: 'system',
    updatedAt: '2027-01-01T00:00:00.000Z',
  },
};

async function advanceToStep({ page, settings }, stepIndex) {
  await page.emulateMedia({ colorScheme: settings.appearance });
  await page.getByTestId(`language-${settings.language}`).click();
  for (let index = 1; index <= stepIndex; index += 1) {
    await page.getByTestId('onboarding-continue').click();
    await expect(page.getByRole('progressbar', { name: `${index + 1} ` })).toBeVisible();
    if (STEP_NAMES[index] === 'sex') await page.getByTestId('sex-female').click();
  }
}

STEP_NAMES.forEach((stepName, stepIndex) =>
  captureScreen(`onboarding-${stepName}`, {
    scenario: SCENARIO,
    navigate: (context) => advanceToStep(context, stepIndex),
  }),
);

captureScreen('onboarding-health-denied', {
  scenario: { ...SCENARIO, promptAnswer: 'denied' },
  async navigate(context) {
    await advanceToStep(context, STEP_NAMES.indexOf('health'));
    await context.page.getByTestId('onboarding-continue').click();
  },
});

captureScreen('onboarding-goal-invalid', {
  scenario: SCENARIO,
  async navigate(context) {
    await advanceToStep(context, STEP_NAMES.indexOf('goal'));
    await context.page.getByTestId('step-goal-input').fill('500');
    await context.page.getByTestId('onboarding-continue').click();
  },
});
