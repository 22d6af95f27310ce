import { captureScreen } from '../support/captureScreen';

function createMorningSample(date, count) {
  return { startTime: `${date}T08:00:00`, endTime: `${date}T11:00:00`, count };
}

/** Opens the Badges tab and clicks each of `testIDs`. */
function openFromBadges(...testIDs) {
  return async ({ page }) => {
    for (const testID of ['tab-badges', ...testIDs]) await page.getByTestId(testID).first().click();
  };
}

function scrollBadgesTo(testIDPattern) {
  return async ({ page }) => {
    await page.getByTestId('tab-badges').click();
    await page.getByTestId('earned-badge-streak-3').hover();
    await page
      .getByTestId(testIDPattern)
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  };
}

function emitSteps(count) {
  return async ({ page, preview }) => {
    await page.getByTestId('today-challenge').getByText(/%|٪/).waitFor();
    await preview.callControl('emitSteps', count);
    await page.getByTestId('celebration-dismiss').waitFor();
  };
}

const STATE_SCENARIOS = {
  empty: 'empty-store',
  locked: 'health-denied',
  loading: 'slow-store',
  error: 'failing-store',
};

for (const [state, name] of Object.entries(STATE_SCENARIOS)) {
  captureScreen(`badges-${state}`, { scenario: { name }, navigate: openFromBadges() });
  captureScreen(`challenges-${state}`, {
    scenario: { name },
    navigate: openFromBadges('open-challenges'),
  });
}

captureScreen('badges', { navigate: scrollBadgesTo('level-number') });
captureScreen('badges-seasons', { navigate: scrollBadgesTo(/badge-ramadan/) });
captureScreen('badges-workouts', { navigate: scrollBadgesTo(/badge-workouts-1$/) });

captureScreen('badges-earlier-history', {
  scenario: { settings: {}, stepSamples: [createMorningSample('2026-12-01', 7000)] },
  navigate: openFromBadges('count-earlier-history'),
});

captureScreen('badge-detail-earned', { navigate: openFromBadges('earned-badge-streak-3') });
captureScreen('badge-detail-locked', { navigate: openFromBadges('locked-badge-day-steps-40000') });
captureScreen('badge-detail-record', { navigate: openFromBadges(/badge-record/) });
captureScreen('badge-detail-seasonal', {
  scenario: {
    settings: {},
    installDate: '2025-03-01',
    stepSamples: [createMorningSample('2025-03-04', 6000), createMorningSample('2026-02-20', 6000)],
  },
  navigate: openFromBadges('earned-badge-ramadan'),
});

captureScreen('challenges', { navigate: openFromBadges('open-challenges', 'weekly-target') });
captureScreen('challenges-results', {
  async navigate({ page }) {
    await openFromBadges('open-challenges', 'weekly-target')({ page });
    await page
      .getByTestId('challenge-result')
      .first()
      .evaluate((element) => element.scrollIntoView());
  },
});
captureScreen('today-challenge', {
  navigate: ({ page }) => page.getByTestId('today-challenge').getByText(/%|٪/).hover(),
});

captureScreen('celebration-badge', {
  scenario: { settings: { stepGoal: 12000 }, installDate: '2027-01-12' },
  isCelebration: true,
  navigate: emitSteps(10000),
});
captureScreen('celebration-level', {
  scenario: { settings: {}, stepSamples: [createMorningSample('2027-01-10', 49900)] },
  isCelebration: true,
  navigate: emitSteps(100),
});
captureScreen('celebration-summary', {
  isCelebration: true,
  navigate: ({ page }) => page.getByTestId('celebration-dismiss').waitFor(),
});
