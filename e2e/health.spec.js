import { expect, test } from './support/fixtures';

const HEART_RATE_SAMPLES = [
  { time: '2026-12-15T07:00:00', bpm: 58 },
  { time: '2026-12-30T07:00:00', bpm: 66 },
  { time: '2027-01-13T07:00:00', bpm: 62 },
];

async function openHeartRateChart({ page, preview }, language) {
  await preview.openScenario({
    settings: { language },
    restingHeartRateSamples: HEART_RATE_SAMPLES,
  });
  await page.getByTestId('tab-health').click();
  await page.getByTestId('heart-rate-chart').hover();
  return page.getByTestId('heart-rate-chart').boundingBox();
}

test('acceptance check 8: a plan from 90 to 70 kg takes about 27 weeks', async ({
  page,
  preview,
}) => {
  await preview.openScenario({ settings: { language: 'en', sex: 'male' } });
  for (const testID of ['tab-health', 'open-weight', 'weight-add']) {
    await page.getByTestId(testID).click();
  }
  await page.getByTestId('weight-input').fill('90');
  await page.getByTestId('weight-save').click();

  await page.getByTestId('open-weight-plan').click();
  await page.getByLabel('Height').fill('175');
  await page.getByLabel('Birth year').fill('1992');
  await page.getByLabel('Target weight').fill('70');
  await page.getByRole('radio', { name: '0.75 kg' }).click();
  await page.getByRole('button', { name: 'Start plan' }).click();

  await expect(page.getByRole('button', { name: 'Stop plan' })).toBeVisible();
  await expect(page.getByText('In about 27 weeks')).toBeVisible();
  await expect(page.getByTestId('plan-daily-kcal')).toHaveText('1,728');
});

for (const [language, edgeName, widthRatio] of [
  ['en', 'left', 0.05],
  ['ar', 'right', 0.95],
]) {
  test(`a tap at the ${edgeName} edge inspects the oldest reading in ${language}`, async ({
    page,
    preview,
  }) => {
    const { x, y, width } = await openHeartRateChart({ page, preview }, language);

    await page.mouse.click(x + width * widthRatio, y + 50);

    await expect(page.getByTestId('heart-rate-readout')).toHaveText(/^58/);
  });
}

test('a horizontal drag inspects the reading where it ends', async ({ page, preview }) => {
  const { x, y, width } = await openHeartRateChart({ page, preview }, 'en');

  await page.mouse.move(x + 10, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 50, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByTestId('heart-rate-readout')).toHaveText(/^66/);
});

test('the second tap of a double tap on Save does not open another sheet', async ({
  page,
  preview,
}) => {
  await preview.openScenario({ settings: { language: 'en' } });
  for (const testID of ['tab-health', 'open-weight', 'weight-add']) {
    await page.getByTestId(testID).click();
  }
  await page.getByTestId('weight-input').fill('90');
  await page.getByTestId('weight-save').hover();

  await page.getByTestId('weight-save').evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    while (button.isConnected) await new Promise(requestAnimationFrame);
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });

  await expect(page.getByTestId('weight-input')).toBeHidden();
});
