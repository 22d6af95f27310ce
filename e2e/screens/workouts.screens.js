import {
  createCustomWorkoutRows,
  createEnrollmentRows,
  createTimedStep,
  createWorkoutLogRows,
} from '../../test/workoutFixtures';
import { advancePreviewClock } from '../support/advancePreviewClock';
import { captureScreen } from '../support/captureScreen';

const EMPTY_SCENARIO = { name: 'empty-store' };
const LAST_DAY_SCENARIO = {
  ...EMPTY_SCENARIO,
  tableRows: createEnrollmentRows(
    'ramadan-male',
    '1-1 1-3 1-5 2-1 2-3 2-5 3-1 3-3 3-5 4-1 4-5'.split(' '),
  ),
};
const LAST_DAY_REP_STEP_COUNT = 4;
const ONE_STEP_SCENARIO = {
  ...EMPTY_SCENARIO,
  tableRows: createCustomWorkoutRows({ steps: [createTimedStep('side-plank', 40)] }),
};
const CUSTOM_SHEET = ['workouts-custom', 'custom-workout'];
// The returning user's custom workout has a long Arabic name. Its second step has repetitions.
const CUSTOM_PLAYER = [...CUSTOM_SHEET, 'workout-start'];
const REP_STEP = [...CUSTOM_PLAYER, 'session-skip', 'session-skip', 'session-skip'];
const PLAN_EXERCISE = ['plan-hero-start', 'session-skip'];

async function clickTestIds(page, testIDs) {
  for (const testID of testIDs) {
    await page.getByTestId(testID).filter({ visible: true }).last().click();
  }
}

function openNewestLog({ page }) {
  return page.getByTestId('workout-log-row').first().click();
}

/** Opens the Workouts tab, clicks `testIDs` in order, then calls the optional `finish`. */
function captureWorkoutScreen(name, testIDs, { scenario, finish } = {}) {
  captureScreen(name, {
    scenario,
    async navigate({ page, preview }) {
      await clickTestIds(page, ['tab-workouts', ...testIDs]);
      await finish?.({ page, preview });
    },
  });
}

captureWorkoutScreen('workouts-plans', [], {
  finish: ({ page }) => page.getByTestId('plan-hero').waitFor(),
});
captureWorkoutScreen('workouts-no-plan', [], { scenario: EMPTY_SCENARIO });
captureWorkoutScreen('workouts-sessions', ['workouts-sessions']);
captureWorkoutScreen('workouts-preview', ['workouts-sessions', 'workout-full-body-basics']);
captureWorkoutScreen('workouts-custom', ['workouts-custom']);
captureWorkoutScreen('workouts-custom-empty', ['workouts-custom'], { scenario: EMPTY_SCENARIO });
captureWorkoutScreen('workouts-custom-preview', CUSTOM_SHEET);
captureWorkoutScreen('workouts-custom-delete', [...CUSTOM_SHEET, 'workout-delete']);
captureWorkoutScreen('workouts-resume', [
  ...REP_STEP,
  'header-back',
  'session-later',
  'workouts-plans',
]);
captureWorkoutScreen('workouts-replace-session', [
  ...CUSTOM_PLAYER,
  'header-back',
  'session-later',
  'workouts-plans',
  'plan-hero-start',
]);
captureWorkoutScreen('workouts-log', ['open-workout-log']);
captureWorkoutScreen('workouts-log-session', ['open-workout-log'], { finish: openNewestLog });
captureWorkoutScreen('workouts-log-deleted-workout', ['open-workout-log', 'workout-log-row'], {
  scenario: { ...EMPTY_SCENARIO, tableRows: createWorkoutLogRows(['2027-01-12']) },
});
captureWorkoutScreen('workouts-log-delete', ['open-workout-log'], {
  async finish({ page }) {
    await openNewestLog({ page });
    await clickTestIds(page, ['log-delete']);
  },
});
captureWorkoutScreen('workouts-log-empty', ['open-workout-log'], { scenario: EMPTY_SCENARIO });
captureScreen('workouts-today-card', {
  navigate: async ({ page }) => {
    await page.getByTestId('today-steps').waitFor();
    await page.getByTestId('today-workout').hover();
  },
});

captureWorkoutScreen('plan-active', ['plan-hero']);
captureWorkoutScreen('plan-not-started', ['plan-beginner-male'], { scenario: EMPTY_SCENARIO });
captureWorkoutScreen('plan-trial-day', ['plan-ramadan-male', 'plan-day-1-1'], {
  scenario: EMPTY_SCENARIO,
});
captureWorkoutScreen('plan-switch', ['plan-beginner-male', 'plan-start'], {
  scenario: LAST_DAY_SCENARIO,
});
captureWorkoutScreen('plan-abandon', ['plan-hero', 'plan-abandon']);

captureWorkoutScreen('library', ['open-library']);
captureWorkoutScreen('library-exercise', ['open-library', 'exercise-leg-swings']);
captureWorkoutScreen('library-no-match', ['open-library'], {
  finish: ({ page }) => page.getByTestId('library-search').fill('xyz'),
});

captureWorkoutScreen('builder-empty', ['open-builder', 'builder-save']);
captureWorkoutScreen('builder-picker', ['open-builder', 'builder-add', 'exercise-arm-circles']);
captureWorkoutScreen('builder-steps', [...CUSTOM_SHEET, 'workout-edit']);
captureWorkoutScreen('builder-invalid', [...CUSTOM_SHEET, 'workout-edit', 'step-summary'], {
  async finish({ page }) {
    await page.getByTestId('step-amount').fill('5');
    await page.getByTestId('builder-save').click();
  },
});

captureWorkoutScreen('session-ready', ['plan-hero-start']);
captureWorkoutScreen('session-exercise', PLAN_EXERCISE);
captureWorkoutScreen('session-paused', [...PLAN_EXERCISE, 'session-pause']);
captureWorkoutScreen('session-sound', [...PLAN_EXERCISE, 'session-sound']);
captureWorkoutScreen('session-reps', REP_STEP);
captureWorkoutScreen('session-rest', [...REP_STEP, 'session-done']);
captureWorkoutScreen('session-quit', [...REP_STEP, 'session-done', 'header-back']);
captureWorkoutScreen('session-side-change', [...CUSTOM_PLAYER, 'session-skip'], {
  scenario: ONE_STEP_SCENARIO,
  async finish({ page, preview }) {
    await advancePreviewClock(preview, 16);
    await page.getByTestId('session-side-change').waitFor();
  },
});
captureWorkoutScreen('session-summary', PLAN_EXERCISE, {
  async finish({ page, preview }) {
    await advancePreviewClock(preview, 200);
    await page.getByTestId('session-done').waitFor();
    await clickTestIds(page, ['header-back', 'dialog-confirm']);
    await page.getByTestId('session-summary').waitFor();
  },
});
captureWorkoutScreen('session-nothing-saved', [...CUSTOM_PLAYER, 'session-skip', 'session-skip'], {
  scenario: ONE_STEP_SCENARIO,
});
captureWorkoutScreen('session-plan-completed', ['plan-hero-start'], {
  scenario: LAST_DAY_SCENARIO,
  async finish({ page, preview }) {
    for (let repStepIndex = 0; repStepIndex < LAST_DAY_REP_STEP_COUNT; repStepIndex += 1) {
      await advancePreviewClock(preview, 300);
      await clickTestIds(page, ['session-done']);
    }
    await advancePreviewClock(preview, 300);
    await page.getByTestId('session-summary').waitFor();
  },
});
