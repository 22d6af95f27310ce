import { expect, test } from './support/fixtures';

const ACTIVE_PLAN = {
  startKg: 90,
  targetKg: 85,
  weeklyKg: 0.5,
  startDate: '2027-01-10',
  state: 'active',
  endDate: null,
  birthYear: 1992,
};

async function clickTestIds(page, testIDs) {
  for (const testID of testIDs) await page.getByTestId(testID).filter({ visible: true }).click();
}

async function saveWeight(page, text) {
  await page.getByRole('button', { name: 'Add weight' }).click();
  await page.getByTestId('weight-input').fill(text);
  await clickTestIds(page, ['weight-save']);
}

test.beforeEach(async ({ page, preview }) => {
  await preview.openScenario({
    settings: { language: 'en', heightCm: 175 },
    weightSamples: [{ time: '2027-01-10T07:00', kg: 90 }],
    tableRows: { documents: [{ name: 'weightPlan', json: JSON.stringify(ACTIVE_PLAN) }] },
  });
  await clickTestIds(page, ['tab-health', 'open-weight', 'open-weight-plan']);
});

test('going back from "Adjust plan" returns to the plan', async ({ page }) => {
  await clickTestIds(page, ['plan-adjust', 'header-back']);

  await expect(page.getByRole('button', { name: 'Stop plan' })).toBeVisible();
});

test('an adjusted plan shows its new target', async ({ page }) => {
  await clickTestIds(page, ['plan-adjust']);

  await page.getByLabel('Target weight').fill('80');
  await clickTestIds(page, ['weight-plan-start']);

  await expect(page.getByRole('progressbar', { name: 'Target 80.0 kg' })).toBeVisible();
});

test('names the lowest allowed target as the user types', async ({ page }) => {
  await clickTestIds(page, ['plan-adjust']);

  await page.getByLabel('Target weight').fill('50');

  await expect(page.getByText(/lowest target for your height is 56.7 kg/)).toBeVisible();
});

test('a stopped plan returns to the form', async ({ page }) => {
  await clickTestIds(page, ['plan-stop', 'dialog-confirm']);

  await expect(page.getByRole('button', { name: 'Start plan' })).toBeVisible();
});

test('an entry at the target shows the plan as reached', async ({ page }) => {
  await saveWeight(page, '85');

  await expect(page.getByRole('heading', { name: 'Target reached!' })).toBeVisible();
});

test('an entry below 30 kg is refused with the range', async ({ page, preview }) => {
  await saveWeight(page, '29.9');

  await expect(page.getByText('Enter a weight from 30 to 300 kg.')).toBeVisible();
  expect((await preview.callControl('getState')).weightSamples).toHaveLength(1);
});
