import { createStraightWalk, toLocationPoints } from '../test/walkPoints';
import { expect, START_TIME, test } from './support/fixtures';

const FIRST_FIX_MS = Date.parse(START_TIME) + 60000;

function emitWalk(preview, options) {
  const fixes = createStraightWalk({ startMs: FIRST_FIX_MS, ...options });
  return preview.callControl('emitLocations', toLocationPoints(fixes));
}

test.describe('with emitted locations', () => {
  test.beforeEach(async ({ page, preview }) => {
    await preview.skipCelebrations();
    await preview.openScenario({ settings: { language: 'en' } });
    await page.getByTestId('open-walk').click();
    await page.getByTestId('walk-start').click();
  });

  test('acceptance check 7: a walk of 400 m is saved with its route', async ({ page, preview }) => {
    await emitWalk(preview, { distanceM: 400 });
    await page.getByTestId('walk-stop').click();

    await expect(page.getByText('Saved to Apple Health.')).toBeVisible();
    await expect(page.getByTestId('walk-distance')).toHaveText('0.40');
    const { workoutSamples } = await preview.callControl('getState');
    expect(workoutSamples.map(({ route }) => route.length)).toEqual([31]);

    await page.getByTestId('walk-done').click();
    await expect(page.getByRole('button', { name: 'Start walk' })).toBeVisible();
  });

  test('a deleted walk leaves the list of past walks', async ({ page, preview }) => {
    await emitWalk(preview, { distanceM: 400 });
    for (const testID of ['walk-stop', 'walk-done', 'open-walk', 'walk-open-past', 'past-walk']) {
      await page.getByTestId(testID).click();
    }

    await page.getByTestId('log-delete').click();
    await page.getByTestId('dialog-confirm').click();

    await expect(page.getByTestId('past-walks-empty')).toBeVisible();
  });

  test('a pause does not count its displacement', async ({ page, preview }) => {
    await emitWalk(preview, { distanceM: 200 });
    await page.getByTestId('walk-pause').click();
    await preview.callControl('setTime', FIRST_FIX_MS + 750000);
    await page.getByTestId('walk-resume').click();
    await emitWalk(preview, { startMs: FIRST_FIX_MS + 780000, northM: 2200, distanceM: 200 });

    await expect(page.getByTestId('walk-distance')).toHaveText('0.40');
  });

  test('a walk of 4 hours draws at most 1,000 vertices', async ({ page, preview }) => {
    await emitWalk(preview, { distanceM: 19200, intervalSec: 1 });

    await expect(page.getByTestId('walk-distance')).toHaveText('19.20');
    const vertexCount = await page
      .getByTestId('route-grid')
      .locator('path')
      .evaluateAll(
        (paths) => paths.flatMap((path) => path.getAttribute('d').match(/[ML]/g)).length,
      );
    expect(vertexCount).toBeLessThanOrEqual(1000);
  });
});

test.describe('a double tap', () => {
  async function tapTwice(page, testID) {
    await page.getByTestId(testID).click();
    await page.waitForTimeout(100);
    await page.mouse.down();
    await page.mouse.up();
  }

  test.beforeEach(async ({ page, preview }) => {
    await preview.openScenario({ settings: { language: 'en' } });
    await page.getByTestId('open-walk').click();
  });

  test('on Start does not pause the walk', async ({ page }) => {
    await tapTwice(page, 'walk-start');

    await expect(page.getByTestId('walk-pause')).toBeEnabled();
  });

  test('on Pause does not resume the walk', async ({ page }) => {
    await page.getByTestId('walk-start').click();

    await tapTwice(page, 'walk-pause');

    await expect(page.getByTestId('walk-resume')).toBeEnabled();
  });
});

test('a started walk moves by itself in a named scenario, and survives a reload', async ({
  page,
  preview,
}) => {
  await preview.skipCelebrations();
  await page.goto('/?scenario=empty-store');
  await page.getByTestId('open-walk').click();
  await page.getByTestId('walk-start').click();
  await expect(page.getByTestId('walk-distance')).toHaveText('0.02', { timeout: 30000 });

  await page.reload();
  await page.getByTestId('open-walk').click();
  await expect(page.getByTestId('walk-distance')).toHaveText(/0\.0[1-9]/);
});
