// The `preview` fixture. Every test that uses it fails on a console error or an external request.
import { test as baseTest, expect } from '@playwright/test';

export const START_TIME = '2027-01-13T18:30:00+03:00';

export const test = baseTest.extend({
  preview: async ({ page, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL))
        problems.push(`External request: ${url}`);
    });

    await provideFixture({
      /** Loads the preview with `scenario` as globalThis.previewScenario. */
      async openScenario(scenario, { fontScale = 1 } = {}) {
        await page.addInitScript((value) => (globalThis.previewScenario = value), {
          startTime: START_TIME,
          ...scenario,
        });
        await page.goto(`/?fontScale=${fontScale}`);
        await page.getByTestId('preview-app').getByRole('button').first().waitFor();
      },

      /** Calls previewControls[name](...args) and resolves with its result. */
      callControl: (name, ...args) =>
        page.evaluate(
          ([controlName, values]) => globalThis.previewControls[controlName](...values),
          [name, args],
        ),

      /** Dismisses each celebration that gets in the way of an action from now on. */
      skipCelebrations: () =>
        page.addLocatorHandler(page.getByTestId('celebration-dismiss'), async (button) => {
          while (await button.isVisible()) await button.click();
        }),
    });

    expect(problems).toEqual([]);
  },
});

export { expect };
