import { captureScreen } from '../support/captureScreen';

const DAY_MS = 86400000;
const LAST_MORNING_MS = Date.parse('2027-01-13T07:00:00+03:00');

function listMornings(count) {
  return Array.from({ length: count }, (_, daysAgo) => LAST_MORNING_MS - daysAgo * DAY_MS);
}

function createPlanScenario(planFields) {
  const plan = {
    startKg: 75,
    targetKg: 68,
    weeklyKg: 0.25,
    startDate: '2026-10-20',
    state: 'active',
    endDate: null,
    birthYear: 1992,
    ...planFields,
  };
  return {
    name: 'returning-user',
    settings: { heightCm: 165 },
    tableRows: { documents: [{ name: 'weightPlan', json: JSON.stringify(plan) }] },
  };
}

function createOneEntryScenario(kg, settings = {}) {
  return { settings, weightSamples: [{ time: LAST_MORNING_MS, kg, clientId: 'own' }] };
}

const fillField = (testID, text) => (page) => page.getByTestId(testID).fill(text);
const scrollTo = (testID) => (page) =>
  page
    .getByTestId(testID)
    .first()
    .evaluate((element) => element.scrollIntoView());

/** A step is a testID to click or a function of the page. The steps start on the Health tab. */
function captureHealthScreen(name, scenario, steps) {
  captureScreen(name, {
    scenario,
    async navigate({ page }) {
      for (const step of ['tab-health', ...steps]) {
        await (typeof step === 'string' ? page.getByTestId(step).first().click() : step(page));
      }
    },
  });
}

const RETURNING_USER = { name: 'returning-user' };
const EMPTY_STORE = { name: 'empty-store' };
const PLAN_STEPS = ['open-weight', 'open-weight-plan'];

captureHealthScreen('health', RETURNING_USER, []);
captureHealthScreen('health-sleep', RETURNING_USER, [scrollTo('sleep-card')]);
captureHealthScreen('health-periods', RETURNING_USER, [
  'sleep-period-30',
  'heart-rate-period-90',
  'heart-rate-chart',
  scrollTo('heart-rate-card'),
]);
captureHealthScreen('health-weight-card', createPlanScenario(), [scrollTo('weight-details')]);
captureHealthScreen(
  'health-three-notes',
  {
    settings: {},
    sleepSamples: listMornings(5).map((endTime) => ({ startTime: endTime - DAY_MS / 5, endTime })),
    restingHeartRateSamples: listMornings(30).map((time, daysAgo) => ({
      time,
      bpm: daysAgo < 7 ? 71 : 61,
    })),
    stepSamples: listMornings(5).map((time) => ({ startTime: time, endTime: time, count: 2140 })),
  },
  [],
);
captureHealthScreen('health-empty', EMPTY_STORE, []);
captureHealthScreen('health-locked', { name: 'health-denied' }, []);
captureHealthScreen('health-loading', { name: 'slow-store' }, []);
captureHealthScreen('health-error', { name: 'failing-store' }, []);
captureHealthScreen(
  'health-permission',
  {
    settings: {},
    provider: 'healthConnect',
    deniedHealthTypes: ['read:sleep', 'read:restingHeartRate', 'read:weight'],
  },
  [],
);

captureHealthScreen('weight', createPlanScenario(), ['open-weight']);
captureHealthScreen('weight-list', RETURNING_USER, ['open-weight', scrollTo('open-weight-plan')]);
captureHealthScreen('weight-empty', EMPTY_STORE, ['open-weight']);
captureHealthScreen('weight-error', { name: 'failing-store' }, ['open-weight']);
captureHealthScreen('weight-loading', { name: 'slow-store' }, ['open-weight']);
captureHealthScreen('weight-locked', { name: 'health-denied' }, ['open-weight']);
captureHealthScreen('weight-one-entry', createOneEntryScenario(90), ['open-weight']);
captureHealthScreen(
  'weight-1000-entries',
  {
    settings: {},
    weightSamples: listMornings(1000).map((time, daysAgo) => ({
      time,
      kg: 92 + daysAgo / 70 + 2 * Math.sin(daysAgo / 60) + 0.7 * Math.sin(daysAgo ** 2),
    })),
  },
  ['open-weight', 'weight-period-all'],
);
captureHealthScreen('weight-add', RETURNING_USER, ['open-weight', 'weight-add']);
captureHealthScreen('weight-add-invalid', RETURNING_USER, [
  'open-weight',
  'weight-add',
  fillField('weight-input', '12'),
  'weight-save',
]);
captureHealthScreen('weight-add-refused', { name: 'health-denied' }, [
  'open-weight',
  'weight-add',
  fillField('weight-input', '82.5'),
  'weight-save',
]);
captureHealthScreen('weight-edit', RETURNING_USER, ['open-weight', 'weight-entry']);
captureHealthScreen('weight-delete', RETURNING_USER, [
  'open-weight',
  'weight-entry',
  'weight-delete',
]);
captureHealthScreen('weight-calendar', EMPTY_STORE, [
  'open-weight',
  'weight-add',
  'weight-other-date',
]);
captureHealthScreen('weight-calendar-months', EMPTY_STORE, [
  'open-weight',
  'weight-add',
  'weight-other-date',
  'calendar-title',
  'calendar-previous',
]);

captureHealthScreen('weight-plan-no-weight', EMPTY_STORE, PLAN_STEPS);
captureHealthScreen('weight-plan-form', createOneEntryScenario(90), PLAN_STEPS);
captureHealthScreen(
  'weight-plan-limits',
  createOneEntryScenario(65, { sex: 'female', heightCm: 155, units: 'metric' }),
  [
    ...PLAN_STEPS,
    fillField('plan-birth-year', '1982'),
    fillField('plan-target', '58'),
    'plan-pace-brisk',
    scrollTo('plan-disclaimer'),
  ],
);
captureHealthScreen(
  'weight-plan-errors',
  createOneEntryScenario(90, { heightCm: 175, units: 'metric' }),
  [...PLAN_STEPS, fillField('plan-birth-year', '2012'), fillField('plan-target', '50')],
);
captureHealthScreen('weight-plan-active', createPlanScenario(), PLAN_STEPS);
captureHealthScreen('weight-plan-overdue', createPlanScenario({ targetKg: 70, weeklyKg: 0.5 }), [
  ...PLAN_STEPS,
  scrollTo('plan-projected-date'),
]);
captureHealthScreen('weight-plan-adjust', createPlanScenario(), [...PLAN_STEPS, 'plan-adjust']);
captureHealthScreen('weight-plan-stop', createPlanScenario(), [...PLAN_STEPS, 'plan-stop']);
captureHealthScreen('weight-plan-reached', createPlanScenario({ targetKg: 72 }), PLAN_STEPS);
