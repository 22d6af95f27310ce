import { captureScreen } from '../support/captureScreen';
import { openHistory } from '../support/storyActions';

const RAMADAN_MODE_SCENARIO = {
  name: 'ramadan',
  startTime: '2027-02-24T20:30:00',
  settings: {
    ramadanPeriods: [
      {
        hijriYear: 1448,
        startDate: '2027-02-08',
        endDate: '2027-03-08',
        stepGoal: 6000,
        startHour: 20,
        endHour: 23,
      },
    ],
  },
};
const RAMADAN_OFFER_SCENARIO = { name: 'ramadan', startTime: '2027-02-06T20:30:00' };

function captureHistory(name, testIDs, scenario) {
  captureScreen(name, { scenario, navigate: ({ page }) => openHistory(page, ...testIDs) });
}

function scrollToTestId(page, testID) {
  return page
    .getByTestId(testID)
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

captureHistory('history-week', []);
captureHistory('history-month', ['history-month', 'period-previous']);
captureHistory('history-year', ['history-year', 'period-previous']);
captureHistory('history-empty', [], { name: 'empty-store' });
captureHistory('history-locked', [], { name: 'health-denied' });
captureHistory('history-loading', [], { settings: {}, healthStoreMode: 'hanging' });
captureHistory('history-error', [], { name: 'failing-store' });

captureScreen('rest-days', {
  async navigate({ page }) {
    await openHistory(page, 'history-rest-days', 'rest-preset-3', 'rest-day-2027-01-22');
    await page.getByRole('checkbox', { checked: true }).nth(3).waitFor();
  },
});

captureScreen('history-chart', {
  async navigate({ page }) {
    await openHistory(page, 'period-previous');
    await scrollToTestId(page, 'history-readout');
  },
});

captureScreen('history-calendar', {
  async navigate({ page }) {
    await openHistory(page, 'history-month');
    await scrollToTestId(page, 'history-calendar');
  },
});

captureScreen('ramadan-offer', {
  scenario: RAMADAN_OFFER_SCENARIO,
  navigate: ({ page }) => scrollToTestId(page, 'ramadan-offer'),
});

captureScreen('ramadan-calendar', {
  scenario: RAMADAN_MODE_SCENARIO,
  navigate: ({ page }) => scrollToTestId(page, 'ramadan-calendar'),
});

captureScreen('ramadan-mode-off', {
  scenario: RAMADAN_OFFER_SCENARIO,
  navigate: ({ page }) => page.getByTestId('ramadan-offer-accept').click(),
});

captureScreen('ramadan-mode-on', {
  scenario: RAMADAN_MODE_SCENARIO,
  navigate: ({ page }) => page.getByTestId('ramadan-edit').click(),
});

captureScreen('ramadan-mode-confirm', {
  scenario: RAMADAN_MODE_SCENARIO,
  async navigate({ page }) {
    await page.getByTestId('ramadan-edit').click();
    await page.getByTestId('ramadan-disable').click();
  },
});
