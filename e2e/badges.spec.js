import { expect, test } from './support/fixtures';

const RAMADAN_SCENARIO = {
  startTime: '2027-02-10T20:00:00',
  installDate: '2026-02-01',
  settings: { language: 'en' },
  stepSamples: ['2026-02-20', '2027-02-09', '2027-02-10'].map((date) => ({
    startTime: `${date}T09:00:00`,
    endTime: `${date}T10:00:00`,
    count: 6000,
  })),
};

function hasVisiblePixel(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.some((channel) => channel > 0);
}

test('acceptance check 9: each Ramadan is awarded and celebrated once', async ({
  page,
  preview,
}) => {
  await preview.openScenario(RAMADAN_SCENARIO);
  await expect(page.getByRole('heading', { name: '2 new badges' })).toBeVisible();
  await page.getByTestId('celebration-dismiss').click();

  await page.reload();
  await page.getByTestId('tab-badges').click();

  await expect(page.getByTestId('earned-badge-ramadan')).toHaveCount(2);
  await expect(page.getByTestId('celebration-dismiss')).toHaveCount(0);
});

test('a celebration plays its Lottie file', async ({ page, preview }) => {
  await preview.openScenario(RAMADAN_SCENARIO);
  const canvas = page.getByTestId('confetti-burst').locator('canvas');

  await expect.poll(() => canvas.evaluate(hasVisiblePixel), { intervals: [100] }).toBe(true);
});

test('a celebration has no confetti under reduced motion', async ({ page, preview }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await preview.openScenario(RAMADAN_SCENARIO);

  await expect(page.getByTestId('celebration-dismiss')).toBeVisible();
  await expect(page.getByTestId('confetti-burst')).toHaveCount(0);
});

test('a weekly target stays as stored when earlier samples arrive', async ({ page, preview }) => {
  await preview.openScenario({ settings: { language: 'en' } });
  await expect(page.getByTestId('today-challenge')).toContainText('24,000');

  await preview.callControl('addStepSamples', [
    { startTime: '2027-01-03T09:00:00', endTime: '2027-01-03T10:00:00', count: 9000 },
  ]);
  await page.reload();
  await page.getByTestId('tab-badges').click();
  await expect(page.getByTestId('lifetime-steps')).toHaveText('9,000 steps');
  await page.getByTestId('open-challenges').click();

  await expect(page.getByTestId('weekly-target')).toHaveText('of 24,000 steps');
});
