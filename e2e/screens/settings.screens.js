import { readFileSync } from 'node:fs';
import { captureScreen } from '../support/captureScreen';

const BACKUP_TEXT = readFileSync('test/fixtures/1.0.0/backup.json', 'utf8');
const REMINDERS_ON = { reminder: { enabled: true, days: [0, 1, 2, 3, 4] } };
const RAMADAN_SCENARIO = {
  startTime: '2027-02-19T20:30:00+03:00',
  settings: {
    ...REMINDERS_ON,
    ramadanPeriods: [
      {
        hijriYear: 1448,
        startDate: '2027-02-08',
        endDate: '2027-03-08',
        stepGoal: 5000,
        startHour: 20,
        endHour: 1,
      },
    ],
  },
};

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
captureSettings('settings-step-goal-ramadan', {
  scenario: RAMADAN_SCENARIO,
  testIDs: ['setting-stepGoal'],
});
captureSettings('settings-minutes-goal', { testIDs: ['setting-minutesGoal'] });
captureSettings('settings-hijri', { testIDs: ['setting-hijriOffsetDays'] });
captureSettings('settings-privacy', { testIDs: ['link-Privacy'] });
captureSettings('settings-privacy-android', {
  scenario: { settings: {}, provider: 'healthConnect' },
  testIDs: ['link-Privacy'],
  visibleTestID: 'privacy-maps',
});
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
captureSettings('reminders-ramadan', {
  scenario: RAMADAN_SCENARIO,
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
captureSettings('backup-preview', {
  scenario: { settings: {}, pickedFile: { text: BACKUP_TEXT } },
  testIDs: ['link-Backup', 'backup-import'],
});
captureSettings('backup-invalid', {
  scenario: { settings: {}, pickedFile: { text: BACKUP_TEXT.replace('"squat"', '"backflip"') } },
  testIDs: ['link-Backup', 'backup-import'],
  visibleTestID: 'backup-error',
});
