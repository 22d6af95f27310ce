// Declares the screenshots of one screen state: one per variant, each checked for layout problems.
import { findLayoutProblems } from './findLayoutProblems';
import { expect, test } from './fixtures';

const PHONE = { viewport: { width: 390, height: 844 }, fontScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, fontScale: 1.5 };
const SETTLE_DELAY_MS = 400;

const VARIANTS = {
  'ar-dark': { ...PHONE, settings: { language: 'ar', appearance: 'dark' } },
  'en-light': { ...PHONE, settings: { language: 'en', appearance: 'light' } },
  'ar-small': {
    ...SMALL_PHONE,
    settings: { language: 'ar', appearance: 'light', numberingSystem: 'arab', sex: 'male' },
  },
  'en-small': {
    ...SMALL_PHONE,
    settings: { language: 'en', appearance: 'dark', units: 'imperial' },
  },
};

/**
 * Writes screenshots/<variant>/<name>.png. `navigate({ page, preview, settings })` leads from the
 * launch of `scenario` to the state; it uses test IDs, which are the same in both languages.
 */
export function captureScreen(
  name,
  { scenario = { name: 'returning-user' }, navigate, isCelebration = false },
) {
  for (const [variantName, { viewport, fontScale, settings }] of Object.entries(VARIANTS)) {
    test(`${name} has no layout problem in ${variantName}`, async ({ page, preview }) => {
      const isOnboarding = scenario.name === 'new-user';
      await page.setViewportSize(viewport);
      await page.emulateMedia({ reducedMotion: 'reduce' });
      if (!isCelebration) await preview.skipCelebrations();
      await preview.openScenario(
        isOnboarding ? scenario : { ...scenario, settings: { ...settings, ...scenario.settings } },
        { fontScale },
      );
      await navigate?.({ page, preview, settings });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await expect(page.getByTestId('preview-app')).toBeVisible();

      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      expect(await page.evaluate(findLayoutProblems)).toEqual([]);
    });
  }
}
