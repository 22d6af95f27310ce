import { expect, test } from './support/fixtures';

function createHourSample(date, hour, count) {
  return { startTime: `${date}T${hour}:00:00`, endTime: `${date}T${hour}:59:00`, count };
}

test('acceptance check 1: onboarding with a goal of 6,000 leads to Today', async ({
  page,
  preview,
}) => {
  const continueButton = page.getByTestId('onboarding-continue');
  await preview.openScenario({});

  await continueButton.click();
  await page.getByRole('radio', { name: 'امرأة' }).click();
  await continueButton.click();
  await page.getByLabel('هدف الخطوات اليومي').fill('٦٬٠٠٠');
  for (const title of ['اختاري هدفك', 'خطواتك من', 'عدّ مباشر', 'تذكير لطيف']) {
    await page.getByRole('heading', { name: title }).waitFor();
    await continueButton.click();
  }

  await expect(page.getByRole('button', { name: '0 من 6,000 خطوة' })).toBeVisible();
});

test('acceptance check 2: denied health access locks Today', async ({ page, preview }) => {
  await preview.openScenario({ settings: { language: 'en' }, permissions: { health: 'denied' } });

  await expect(
    page.getByTestId('today-locked').getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
});

test('acceptance check 3: live steps pass the goal and start a streak', async ({
  page,
  preview,
}) => {
  await preview.openScenario({
    settings: { language: 'en', stepGoal: 6000 },
    stepSamples: [createHourSample('2027-01-13', '09', 5900)],
  });
  await expect(page.getByTestId('today-steps')).toHaveText('5,900');

  await preview.callControl('emitSteps', 150);
  await page.getByTestId('celebration-dismiss').click();

  await expect(page.getByTestId('today-steps')).toHaveText('6,050');
  await expect(page.getByTestId('today-streak')).toHaveText('1-day streak');
});

test('a tap on the taller bar of the mirrored chart reports its hour', async ({
  page,
  preview,
}) => {
  await preview.openScenario({
    startTime: '2027-01-13T22:30:00',
    settings: { language: 'ar' },
    stepSamples: [
      createHourSample('2027-01-13', '06', 500),
      createHourSample('2027-01-13', '21', 2000),
    ],
  });
  await page.getByTestId('today-rings').click();

  const box = await page.getByRole('img', { name: 'مخطط' }).locator('rect').last().boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);

  expect(box.x).toBeLessThan(195);
  await expect(page.getByTestId('hourly-readout')).toHaveText(/2,000 خطوةالساعة .21:00/);
});

test('live steps survive a reload', async ({ page, preview }) => {
  await preview.openScenario({ settings: { language: 'en' } });
  await expect(page.getByTestId('today-steps')).toHaveText('0');
  await preview.callControl('emitSteps', 320);

  await preview.callControl('setAppState', 'background');
  await page.reload();

  await expect(page.getByTestId('today-steps')).toHaveText('320');
});
