import { createCustomWorkoutRows, createWorkoutLogRows } from '../test/workoutFixtures';
import { advancePreviewClock } from './support/advancePreviewClock';
import { expect, test } from './support/fixtures';

async function openMyWorkouts({ page, preview }, tableRows) {
  await preview.skipCelebrations();
  await preview.openScenario({ settings: { language: 'en' }, tableRows });
  await page.getByTestId('tab-workouts').click();
  await page.getByRole('tab', { name: 'My Workouts' }).click();
}

async function startFirstExercise({ page, preview }) {
  await openMyWorkouts({ page, preview }, createCustomWorkoutRows());
  await page.getByTestId('custom-workout').click();
  await page.getByRole('button', { name: 'Start workout' }).click();
  await page.getByRole('button', { name: 'Start now' }).click();
}

test('acceptance check 4: a custom workout is created, edited and deleted', async ({
  page,
  preview,
}) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await openMyWorkouts({ page, preview });

  await clickButton('New workout');
  await page.getByLabel('Workout name').fill('Morning');
  await clickButton('Add exercises');
  for (const name of ['March in place', 'Arm circles', 'Side bends']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await clickButton('Add to workout (3)');
  await clickButton('Save');
  await clickButton(/Morning.*3 exercises/);
  await clickButton('Edit');
  await clickButton(/^Arm circles/);
  await clickButton('Remove');
  await clickButton('Save');
  await clickButton(/Morning.*2 exercises/);
  await clickButton('Delete');
  await clickButton('Delete workout');

  await expect(page.getByTestId('custom-workouts-empty')).toBeVisible();
});

test('acceptance check 5: skipping the rest starts the next exercise', async ({
  page,
  preview,
}) => {
  await startFirstExercise({ page, preview });

  await advancePreviewClock(preview, 29);
  await expect(page.getByTestId('session-rest').getByRole('timer')).toBeVisible();
  await page.getByRole('button', { name: 'Skip rest' }).click();

  await expect(page.getByTestId('session-heading')).toHaveText(/^Plank/);
});

test('acceptance check 6: a completed session has a log and a sample', async ({
  page,
  preview,
}) => {
  await startFirstExercise({ page, preview });

  await advancePreviewClock(preview, 75);
  await expect(page.getByTestId('health-write-saved')).toBeVisible();
  await page.getByTestId('summary-close').click();
  await page.getByTestId('open-workout-log').click();

  await expect(page.getByTestId('workout-log-row')).toHaveText(/Evening.*1 min, 3 kcal/);
  expect((await preview.callControl('getState')).workoutSamples).toHaveLength(1);
});

test('a deleted session leaves the log', async ({ page, preview }) => {
  await startFirstExercise({ page, preview });
  await advancePreviewClock(preview, 75);

  for (const testID of [
    'summary-close',
    'open-workout-log',
    'workout-log-row',
    'log-delete',
    'dialog-confirm',
  ]) {
    await page.getByTestId(testID).click();
  }

  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('a session in the log can be repeated', async ({ page, preview }) => {
  await startFirstExercise({ page, preview });
  await advancePreviewClock(preview, 75);

  for (const testID of ['summary-close', 'open-workout-log', 'workout-log-row', 'log-repeat']) {
    await page.getByTestId(testID).click();
  }

  await expect(page.getByTestId('session-ready')).toHaveText(/Evening.*Next: Squat/);
});

test('scrolling the log reaches the oldest of 100 sessions', async ({ page, preview }) => {
  const dates = Array.from({ length: 100 }, (_, dayIndex) =>
    new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString().slice(0, 10),
  );
  await openMyWorkouts({ page, preview }, createWorkoutLogRows(dates));
  await page.getByTestId('open-workout-log').click();
  const lastRow = page.getByTestId('workout-log-row').last();

  await expect(async () => {
    await lastRow.hover();
    expect(await lastRow.textContent()).toContain('Thursday 1 January');
  }).toPass({ intervals: [100] });
});

test('a session survives a reload', async ({ page, preview }) => {
  await startFirstExercise({ page, preview });
  await advancePreviewClock(preview, 45);
  await expect(page.getByTestId('session-exercise')).toHaveText(/Exercise 2 of 2.*00:2[0-6]/);

  await page.reload();

  await expect(page.getByTestId('resume-session')).toHaveText(/Exercise 2 of 2/);
});

test('dragging a handle reorders the steps', async ({ page, preview }) => {
  await openMyWorkouts({ page, preview }, createCustomWorkoutRows());
  await page.getByTestId('custom-workout').click();
  await page.getByTestId('workout-edit').click();
  const handle = page.getByTestId('step-handle').first();
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(x + width / 2, y + height * 2.2, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByTestId('step-summary')).toHaveText([/Plank/, /Squat/]);
});

test('a double click on Add in the picker does not save the workout', async ({ page, preview }) => {
  await openMyWorkouts({ page, preview }, createCustomWorkoutRows());
  for (const testID of ['custom-workout', 'workout-edit', 'builder-add', 'exercise-arm-circles']) {
    await page.getByTestId(testID).click();
  }

  await page.getByTestId('picker-add').dblclick({ delay: 60 });

  await expect(page.getByTestId('builder-save')).toBeEnabled();
  await expect(page.getByTestId('step-summary')).toHaveCount(3);
});
