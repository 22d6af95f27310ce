import { captureScreen } from '../support/captureScreen';

const waitForTestId =
  (testID) =>
  ({ page }) =>
    page.getByTestId(testID).waitFor();

captureScreen('today', { navigate: waitForTestId('today-steps') });
captureScreen('today-empty', {
  scenario: { name: 'empty-store' },
  navigate: waitForTestId('today-steps'),
});
captureScreen('today-locked', {
  scenario: { name: 'health-denied' },
  navigate: waitForTestId('today-locked'),
});
captureScreen('today-loading', { scenario: { name: 'slow-store' } });
captureScreen('today-error', {
  scenario: { name: 'failing-store' },
  navigate: waitForTestId('error-state'),
});

captureScreen('today-cached', {
  async navigate({ page, preview }) {
    await page.getByTestId('today-steps').waitFor();
    await preview.callControl('setHealthStoreMode', 'failing');
    await preview.callControl('reopenApp');
  },
});

captureScreen('today-rest-day', {
  scenario: { name: 'returning-user', settings: { restDates: ['2027-01-13', '2027-01-14'] } },
  navigate: ({ page }) => page.getByTestId('today-streak').hover(),
});

captureScreen('today-provider-missing', {
  scenario: { provider: 'healthConnect', permissions: { health: 'providerMissing' } },
  navigate: waitForTestId('today-locked'),
});

captureScreen('today-past-goal', {
  scenario: {
    settings: { stepGoal: 40000, iconColor: 'orange' },
    permissions: { motion: 'denied' },
    stepSamples: [
      { startTime: '2027-01-13T06:00:00', endTime: '2027-01-13T13:10:00', count: 50000 },
    ],
  },
  navigate: waitForTestId('today-steps'),
});

captureScreen('celebration-goal', {
  scenario: { name: 'empty-store' },
  isCelebration: true,
  async navigate({ page, preview }) {
    await page.getByTestId('today-steps').waitFor();
    await preview.callControl('emitSteps', 8000);
  },
});

captureScreen('day-detail', {
  async navigate({ page }) {
    await page.getByTestId('today-rings').click();
    await page.getByTestId('period-previous').click();
    await page.getByTestId('hourly-readout').waitFor();
  },
});

captureScreen('day-detail-hour', {
  async navigate({ page }) {
    await page.getByTestId('today-rings').click();
    await page.getByRole('button', { name: /07:00|٠٧:٠٠/ }).click();
  },
});

captureScreen('day-detail-empty', {
  scenario: { name: 'empty-store' },
  navigate: ({ page }) => page.getByTestId('today-rings').click(),
});
