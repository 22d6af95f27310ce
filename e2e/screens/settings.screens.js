import {
  answerOnboardingSteps,
  exportAndDeleteData,
  openImportPreview,
} from '../support/backupSteps';
import { captureScreen } from '../support/captureScreen';

const REMINDERS_ON = { reminder: { enabled: true, days: [0, 1, 2, 3, 4] } };

/** Clicks `testIDs` in order from Settings, then scrolls `visibleTestID` into view. */
function captureSettings(name, { scenario = { settings: {} }, testIDs = [], visibleTestID }) {
  captureScreen(name, {
    scenario,
    async navigate({ page }) {
      for (const testID of ['open-settings', ...testIDs]) await page.getByTestId(testID).click();
      if (visibleTestID) await page.getByTestId(visibleTestID).scrollIntoViewIfNeeded();
    },
  });
}

captureSettings('settings', { scenario: { settings: REMINDERS_ON } });
captureSettings('settings-icon', { testIDs: ['setting-iconColor-purple'] });
captureSettings('settings-region', { visibleTestID: 'setting-units-metric' });
captureSettings('settings-data', { visibleTestID: 'link-About' });
captureSettings('settings-step-goal', { testIDs: ['setting-stepGoal'] });
captureSettings('settings-minutes-goal', { testIDs: ['setting-minutesGoal'] });
captureSettings('settings-hijri', { testIDs: ['setting-hijriOffsetDays'] });
captureSettings('settings-privacy', { testIDs: ['link-Privacy'] });
captureSettings('settings-about', { testIDs: ['link-About'] });
captureSettings('settings-permissions', {
  scenario: { settings: {}, permissions: { location: 'notRequested', notifications: 'denied' } },
  testIDs: ['link-Permissions'],
});

captureSettings('reminders', { scenario: { settings: REMINDERS_ON }, testIDs: ['link-Reminders'] });
captureSettings('reminders-overnight', {
  scenario: {
    settings: { reminder: { enabled: true, intervalMin: 30, startHour: 18, endHour: 2 } },
  },
  testIDs: ['link-Reminders'],
  visibleTestID: 'reminders-weekdays',
});
captureSettings('reminders-denied', {
  scenario: { settings: {}, permissions: { notifications: 'denied' } },
  testIDs: ['link-Reminders'],
  visibleTestID: 'reminders-denied',
});

captureSettings('backup', { testIDs: ['link-Backup'] });
captureSettings('backup-errors', {
  scenario: {
    settings: {},
    provider: 'healthConnect',
    cloudMode: 'failing',
    pickedFile: { text: '{"format":"mamsha-backup",' },
  },
  testIDs: ['link-Backup', 'backup-import'],
  visibleTestID: 'backup-error',
});
captureSettings('backup-delete', { testIDs: ['link-Backup', 'delete-data'] });
captureSettings('backup-preview-empty', {
  testIDs: ['link-Backup', 'backup-export', 'backup-import'],
});

captureScreen('backup-preview', {
  async navigate({ page, settings }) {
    await exportAndDeleteData(page);
    await answerOnboardingSteps(page, settings.language);
    await openImportPreview(page);
  },
});
