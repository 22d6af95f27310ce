import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function openWidgets(page, viewName = 'published') {
  await page.getByRole('button', { name: 'Preview controls' }).click();
  await page.getByRole('button', { name: viewName }).click();
  await page.getByTestId('preview-widgets').evaluate((element) => element.scrollIntoView());
}

// The panel covers any celebration, so there is none to dismiss.
function captureWidgets(name, { scenario, viewName } = {}) {
  captureScreen(name, {
    scenario,
    isCelebration: true,
    navigate: ({ page }) => openWidgets(page, viewName),
  });
}

captureWidgets('widgets');
captureWidgets('widgets-midnight', { viewName: 'after midnight' });
captureWidgets('widgets-outdated', { viewName: 'two days later' });
captureWidgets('widgets-onboarding', { scenario: { name: 'new-user' } });
captureWidgets('widgets-locked', { scenario: { name: 'health-denied' } });

captureWidgets('widgets-past-goal', {
  scenario: {
    installDate: '2027-01-09',
    settings: { stepGoal: 40000, minutesGoal: 120, iconColor: 'orange', restDates: ['2027-01-12'] },
    stepSamples: [
      { startTime: '2027-01-11T06:00:00', endTime: '2027-01-11T13:00:00', count: 41000 },
      { startTime: '2027-01-13T06:00:00', endTime: '2027-01-13T13:10:00', count: 48888 },
    ],
  },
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
      await preview.openScenario({ name: 'returning-user' });
      await openWidgets(page);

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
