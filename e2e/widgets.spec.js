import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1000, height: 900 } });

test.beforeEach(async ({ page, preview }) => {
  await preview.openScenario({
    settings: { language: 'en' },
    stepSamples: [
      { startTime: '2027-01-13T09:00:00', endTime: '2027-01-13T10:00:00', count: 3000 },
    ],
  });
  await expect(page.getByTestId('preview-widget-small-square')).toContainText('3,000');
});

test('the widgets show live steps once the app is in the background', async ({ page, preview }) => {
  await preview.callControl('emitSteps', 250);
  await preview.callControl('setAppState', 'background');

  await expect(page.getByTestId('preview-widget-medium-wide')).toContainText('3,250');
});

test('the widgets reset when the date changes', async ({ page, preview }) => {
  await preview.callControl('setTime', '2027-01-14T00:01:00+03:00');

  await expect(page.getByTestId('preview-widget-small-square')).toHaveText('0of 8,000 steps');
});
