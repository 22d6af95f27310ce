import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function openWidgets({ page }, viewName = 'published') {
  await page.getByRole('button', { name: 'Preview controls' }).click();
  await page.getByRole('button', { name: viewName }).click();
  await page.getByTestId('preview-widgets').evaluate((element) => element.scrollIntoView());
}

captureScreen('widgets', { navigate: openWidgets });
captureScreen('widgets-midnight', {
  navigate: (context) => openWidgets(context, 'after midnight'),
});
captureScreen('widgets-outdated', {
  navigate: (context) => openWidgets(context, 'two days later'),
});
captureScreen('widgets-onboarding', { scenario: { name: 'new-user' }, navigate: openWidgets });
captureScreen('widgets-locked', { scenario: { name: 'health-denied' }, navigate: openWidgets });

captureScreen('widgets-past-goal', {
  scenario: {
    installDate: '2027-01-09',
    settings: { stepGoal: 40000, minutesGoal: 120, iconColor: 'orange', restDates: ['2027-01-12'] },
    stepSamples: [
      { startTime: '2027-01-11T06:00:00', endTime: '2027-01-11T13:00:00', count: 41000 },
      { startTime: '2027-01-13T06:00:00', endTime: '2027-01-13T13:10:00', count: 48888 },
    ],
  },
  navigate: openWidgets,
});

// The images that Android's widget picker shows. assets/widgets/ holds copies of them.
test.describe('widget picker', () => {
  const TEST_IDS = {
    SmallWidget: 'preview-widget-small-square',
    MediumWidget: 'preview-widget-medium-wide',
  };
  const WIDGETS_ONLY_STYLE = `
    html, body { background: none !important; }
    body * { visibility: hidden !important; }
    body [data-testid^='preview-widget-'] * { visibility: visible !important; }`;

  test.use({ deviceScaleFactor: 3 });

  for (const [widgetName, testID] of Object.entries(TEST_IDS)) {
    test(`the ${widgetName} image shows a step count`, async ({ page, preview }) => {
      await preview.skipCelebrations();
      await preview.openScenario({ name: 'returning-user' });
      await openWidgets({ page });

      await expect(page.getByTestId(testID)).toContainText('4,620');
      await page.screenshot({
        path: `screenshots/widget-picker/${widgetName}.png`,
        clip: await page.getByTestId(testID).boundingBox(),
        omitBackground: true,
        style: WIDGETS_ONLY_STYLE,
      });
    });
  }
});
