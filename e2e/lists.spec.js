import { expect, test } from './support/fixtures';

const MAX_MOUNTED_ROW_COUNT = 40;
// A list mounts its rows in batches, which this delay outlasts.
const BATCH_DELAY_MS = 2000;

const CONTROL_IDS_BY_ROW_ID = {
  'weight-entry': ['tab-health', 'open-weight'],
  'workout-log-row': ['tab-workouts', 'open-workout-log'],
  'challenge-result': ['tab-badges', 'open-challenges'],
};

for (const [rowID, controlIDs] of Object.entries(CONTROL_IDS_BY_ROW_ID)) {
  test(`ten years of data mount few ${rowID} rows`, async ({ page, preview }) => {
    await preview.skipCelebrations();
    await preview.openScenario({ name: 'ten-years' });

    for (const controlID of controlIDs) await page.getByTestId(controlID).click();
    await page.getByTestId(rowID).first().waitFor();
    await page.waitForTimeout(BATCH_DELAY_MS);

    expect(await page.getByTestId(rowID).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });
}
