// The steps of a backup round trip, by test ID.
import { expect } from './fixtures';

const ONBOARDING_STEP_COUNT = 6;

async function clickTestIds(page, testIDs) {
  for (const testID of testIDs) await page.getByTestId(testID).click();
}

export async function exportAndDeleteData(page) {
  await clickTestIds(page, ['open-settings', 'link-Backup', 'backup-export']);
  await page.waitForFunction(() => globalThis.previewControls.getState().sharedFiles.length > 0);
  await clickTestIds(page, ['delete-data', 'dialog-confirm']);
  await page.getByRole('alert').waitFor();
}

export async function answerOnboardingSteps(page, language) {
  await clickTestIds(page, [`language-${language}`, 'onboarding-continue', 'sex-male']);
  for (let stepNumber = 2; stepNumber <= ONBOARDING_STEP_COUNT; stepNumber += 1) {
    await expect(
      page.getByRole('progressbar', { name: new RegExp(` ${stepNumber} `) }),
    ).toBeVisible();
    await page.getByTestId('onboarding-continue').click();
  }
}

export async function openImportPreview(page) {
  await clickTestIds(page, ['open-settings', 'link-Backup', 'backup-import']);
  await page.getByTestId('backup-confirm').waitFor();
}
