import {
  answerOnboardingSteps,
  exportAndDeleteData,
  openImportPreview,
} from './support/backupSteps';
import { expect, test } from './support/fixtures';

async function openSettings({ page, preview }) {
  await preview.openScenario({ settings: { language: 'en' } });
  await page.getByTestId('open-settings').click();
}

test('acceptance check 10: hourly reminders stay within the active hours', async ({
  page,
  preview,
}) => {
  await openSettings({ page, preview });

  await page.getByTestId('link-Reminders').click();
  await page.getByRole('switch', { name: 'Remind me to move' }).click();
  await page.getByText('Next: today').waitFor();

  const { scheduledReminders } = await preview.callControl('getState');
  expect(scheduledReminders.slice(0, 3)).toEqual([
    { time: '2027-01-13T16:00:00.000Z' },
    { time: '2027-01-13T17:00:00.000Z' },
    { time: '2027-01-14T06:00:00.000Z' },
  ]);
});

test('acceptance check 11: choosing blue changes the home screen icon', async ({
  page,
  preview,
}) => {
  await openSettings({ page, preview });

  await page.getByRole('radio', { name: 'Blue' }).click();

  await expect.poll(async () => (await preview.callControl('getState')).iconColor).toBe('blue');
});

test('a language change survives a reload', async ({ page, preview }) => {
  await openSettings({ page, preview });
  await page.getByTestId('setting-language-ar').click();
  await page.getByRole('heading', { name: 'الإعدادات' }).waitFor();

  await page.reload();

  await expect(page.getByTestId('tab-today')).toContainText('اليوم');
});

test('navigation leaves the URL unchanged', async ({ page, preview }) => {
  await openSettings({ page, preview });

  await page.getByTestId('link-Privacy').click();

  await expect(page).toHaveURL('/?fontScale=1');
});

test('export, delete and import restore the streak', async ({ page, preview }) => {
  await preview.skipCelebrations();
  await preview.openScenario({
    installDate: '2027-01-11',
    settings: { language: 'en', stepGoal: 6000 },
    stepSamples: ['2027-01-11', '2027-01-12'].map((date) => ({
      startTime: `${date}T09:00:00`,
      endTime: `${date}T10:00:00`,
      count: 6500,
    })),
  });

  await exportAndDeleteData(page);
  await answerOnboardingSteps(page, 'ar');
  await openImportPreview(page);
  await page.getByTestId('backup-confirm').click();
  await page.getByText('Backup imported.').first().waitFor();
  await page.reload();

  await expect(page.getByTestId('today-streak')).toHaveText('2-day streak');
});

for (const width of [320, 360]) {
  test(`a reminder weekday is at least 44 points wide at width ${width}`, async ({
    page,
    preview,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    await openSettings({ page, preview });

    await page.getByTestId('link-Reminders').click();

    const checkbox = page.getByRole('checkbox', { name: 'Friday' });
    await expect.poll(async () => (await checkbox.boundingBox()).width).toBeGreaterThanOrEqual(44);
  });
}
