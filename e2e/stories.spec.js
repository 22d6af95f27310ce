import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { openHistory, shareVisibleCard } from './support/storyActions';

const STEP_SAMPLES = [
  { startTime: '2027-01-05T09:00:00', endTime: '2027-01-05T10:00:00', count: 6000 },
  { startTime: '2027-01-13T09:00:00', endTime: '2027-01-13T10:00:00', count: 1234 },
];
const CARD_CENTER = { x: 195, y: 300 };

test('acceptance check 12: sharing the Year Story yields a 1080 by 1920 image', async ({
  page,
  preview,
}) => {
  await preview.openScenario({ settings: {}, stepSamples: STEP_SAMPLES });
  await openHistory(page, 'open-year-story');

  const image = sharp(await shareVisibleCard(page));

  expect(await image.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1920 });
  // The gradient has almost no red, so a bright red channel means that white text was drawn.
  const [redChannel] = (await image.stats()).channels;
  expect(redChannel.max).toBeGreaterThan(240);
  expect(redChannel.mean).toBeLessThan(80);
});

test('the Year Story has the total and average of History', async ({ page, preview }) => {
  await preview.openScenario({ settings: { language: 'en' }, stepSamples: STEP_SAMPLES });
  await openHistory(page, 'history-year');
  await expect(page.getByTestId('history-total')).toHaveText('7,234');
  await expect(page.getByTestId('history-average')).toHaveText('750');

  await page.getByTestId('open-year-story').click();

  await expect(page.getByTestId('story-card-yearTotal')).toContainText('7,234steps750a day');
});

for (const [language, endOffset] of [
  ['ar', -130],
  ['en', 130],
]) {
  test.describe(`in ${language}`, () => {
    test.beforeEach(async ({ page, preview }) => {
      await preview.openScenario({ settings: { language }, stepSamples: STEP_SAMPLES });
      await openHistory(page, 'open-year-story', 'story-next');
    });

    test('a tap at the start edge shows the previous card', async ({ page }) => {
      await page.mouse.click(CARD_CENTER.x - endOffset, CARD_CENTER.y);

      await expect(page.getByTestId('story-card-yearTotal')).toBeVisible();
    });

    test('a swipe from the end edge shows the next card', async ({ page }) => {
      await page.mouse.move(CARD_CENTER.x + endOffset, CARD_CENTER.y);
      await page.mouse.down();
      await page.mouse.move(CARD_CENTER.x, CARD_CENTER.y, { steps: 8 });
      await page.mouse.up();

      await expect(page.getByTestId('story-card-bestMonth')).toBeVisible();
    });
  });
}
