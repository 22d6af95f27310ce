import { mkdirSync, writeFileSync } from 'node:fs';
import { captureScreen } from '../support/captureScreen';
import { findLayoutProblems } from '../support/findLayoutProblems';
import { expect, test } from '../support/fixtures';
import { openHistory, shareVisibleCard } from '../support/storyActions';

const LAST_YEAR_TEST_IDS = ['history-year', 'period-previous', 'open-year-story'];
const LAST_WEEK_TEST_IDS = ['period-previous', 'open-week-review'];

const EIGHT_DIGIT_SAMPLES = Array.from({ length: 377 }, (_, dayIndex) => ({
  startTime: new Date(Date.UTC(2026, 0, 1 + dayIndex, 5)).toISOString(),
  endTime: new Date(Date.UTC(2026, 0, 1 + dayIndex, 15)).toISOString(),
  count: 30000 + ((dayIndex * 7919) % 78888),
}));

const IMAGE_SCENARIOS = {
  ar: { settings: { language: 'ar' } },
  en: { settings: { language: 'en', appearance: 'light' } },
  'ar-large': {
    settings: { language: 'ar', numberingSystem: 'arab', sex: 'male' },
    stepSamples: EIGHT_DIGIT_SAMPLES,
  },
  'en-large': { settings: { language: 'en', units: 'imperial' }, stepSamples: EIGHT_DIGIT_SAMPLES },
};

function captureStory(name, { testIDs, expectedTestID = 'story-share', scenario }) {
  captureScreen(name, {
    scenario,
    async navigate({ page }) {
      await openHistory(page, ...testIDs);
      await page.getByTestId(expectedTestID).waitFor();
    },
  });
}

/** Writes the shared image of every card to screenshots/cards/<variant>/, at 150% text size. */
function captureCardImages(storyName, openStory) {
  for (const [variantName, scenario] of Object.entries(IMAGE_SCENARIOS)) {
    test(`every ${storyName} card is captured in cards/${variantName}`, async ({
      page,
      preview,
    }) => {
      test.slow();
      const outputDirectory = `screenshots/cards/${variantName}`;
      mkdirSync(outputDirectory, { recursive: true });
      await preview.skipCelebrations();
      await preview.openScenario({ name: 'returning-user', ...scenario }, { fontScale: 1.5 });
      await openStory(page);

      const nextButton = page.getByTestId('story-next').and(page.locator(':enabled'));
      for (let cardNumber = 1; ; cardNumber += 1) {
        const fileName = `${storyName}-${String(cardNumber).padStart(2, '0')}.png`;
        writeFileSync(`${outputDirectory}/${fileName}`, await shareVisibleCard(page));
        expect(await page.evaluate(findLayoutProblems)).toEqual([]);
        if (await nextButton.isHidden()) break;
        await nextButton.click();
      }
    });
  }
}

captureStory('story-year', { testIDs: LAST_YEAR_TEST_IDS });
captureStory('story-year-current', { testIDs: ['open-year-story'] });
captureStory('story-week', { testIDs: ['open-week-review'] });
captureStory('story-picker', {
  testIDs: ['open-week-review', 'story-period'],
  expectedTestID: 'sheet-close',
});
captureStory('story-empty', {
  testIDs: ['open-year-story'],
  expectedTestID: 'story-empty',
  scenario: { name: 'empty-store' },
});
captureStory('story-locked', {
  testIDs: ['open-year-story'],
  expectedTestID: 'story-locked',
  scenario: { name: 'health-denied' },
});

captureCardImages('year', (page) => openHistory(page, ...LAST_YEAR_TEST_IDS));
captureCardImages('week', (page) => openHistory(page, ...LAST_WEEK_TEST_IDS));
captureCardImages('badge', async (page) => {
  for (const testID of ['tab-badges', 'earned-badge-streak-7', 'badge-share']) {
    await page.getByTestId(testID).click();
  }
});
