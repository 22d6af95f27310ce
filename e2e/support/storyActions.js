// Navigation to History and the stories, and access to the shared image.
import { expect } from './fixtures';

/** Opens History from Today, then presses each of `testIDs`. */
export async function openHistory(page, ...testIDs) {
  for (const testID of ['open-history', ...testIDs]) await page.getByTestId(testID).click();
}

/** Shares the visible card and resolves with the PNG that the share sheet received. */
export async function shareVisibleCard(page) {
  const countSharedFiles = () =>
    page.evaluate(() => globalThis.previewControls.getState().sharedFiles.length);
  const previousCount = await countSharedFiles();
  await page.getByTestId('story-share').click();
  await expect.poll(countSharedFiles).toBe(previousCount + 1);

  const { uri } = await page.evaluate(() =>
    globalThis.previewControls.getState().sharedFiles.at(-1),
  );
  return Buffer.from(uri.split(',')[1], 'base64');
}
