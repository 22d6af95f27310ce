import { expect, test } from './support/fixtures';
import { openHistory } from './support/storyActions';

test('a tap on a bar of the mirrored week chart leads to its day', async ({ page, preview }) => {
  await preview.openScenario({
    settings: { language: 'ar' },
    stepSamples: [
      { startTime: '2027-01-09T09:00:00', endTime: '2027-01-09T10:00:00', count: 2500 },
      { startTime: '2027-01-12T09:00:00', endTime: '2027-01-12T10:00:00', count: 6000 },
    ],
  });
  await openHistory(page);

  const box = await page.getByRole('img', { name: 'مخطط' }).locator('rect').first().boundingBox();
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await page.getByTestId('history-readout').click();

  await expect(page.getByTestId('day-steps')).toHaveText('2,500');
});

test('rest days survive a reload', async ({ page, preview }) => {
  await preview.openScenario({ settings: { language: 'en' } });
  await openHistory(page, 'history-rest-days', 'rest-preset-3', 'rest-day-2027-01-22');
  await page.getByText('Days marked: 4 of 30').waitFor();

  await page.reload();
  await openHistory(page, 'history-rest-days');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);
});

test('a calendar day is at least 44 points wide on a 320-point screen', async ({
  page,
  preview,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await preview.openScenario({ settings: {} });
  await openHistory(page);

  const box = await page.getByTestId('history-calendar').getByRole('button').first().boundingBox();

  expect(box.width).toBeGreaterThanOrEqual(44);
});
