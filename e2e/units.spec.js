import { expect, test } from './support/fixtures';

const METRIC_UNIT_PATTERN = /.{0,30}\b(km|kg|cm|kilomet\w+|kilogram\w*)\b.{0,30}/gi;
const IMPERIAL_UNIT_PATTERN = /\b(mi|miles?|lb|ft)\b/i;

// The test IDs that lead from Today to each screen that shows a unit.
const PATHS_BY_SCREEN = {
  Today: [],
  'Day Detail': ['today-rings'],
  'GPS Walk': ['open-walk', 'walk-start'],
  History: ['open-history'],
  'Past walks': ['open-history', 'history-past-walks'],
  'Walk summary': ['open-history', 'history-past-walks', 'past-walk'],
  'Badge Detail': ['tab-badges', 'earned-badge-distance-42'],
  Health: ['tab-health'],
  Weight: ['tab-health', 'open-weight'],
  'Weight Plan': ['tab-health', 'open-weight', 'open-weight-plan'],
};

for (const [screenName, testIDs] of Object.entries(PATHS_BY_SCREEN)) {
  test(`${screenName} has only imperial units`, async ({ page, preview }) => {
    const readContent = () => page.locator('body').ariaSnapshot();
    await preview.skipCelebrations();
    await preview.openScenario({
      name: 'returning-user',
      settings: { language: 'en', units: 'imperial' },
    });

    for (const testID of testIDs) await page.getByTestId(testID).first().click();

    await expect.poll(readContent).toMatch(IMPERIAL_UNIT_PATTERN);
    expect((await readContent()).match(METRIC_UNIT_PATTERN)).toBeNull();
  });
}
