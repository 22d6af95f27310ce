// A user with a 3-day streak and at least one record of each kind that a backup holds, and
// the steps that export and import that data.
import { readBackupRecords } from '../src/storage/backupRepository';
import { writeDocument } from '../src/storage/documentRepository';
import { advanceClock, startServices } from './startServices';
import { createDailySamples } from './stepSamples';

const LOG_FIELDS = {
  date: '2027-01-11',
  startedAt: '2027-01-11T10:00:00.000Z',
  endedAt: '2027-01-11T10:20:00.000Z',
  activeSec: 1200,
  kcal: 61.5,
};

function createWorkoutRow(id, name) {
  const steps = [{ exerciseKey: 'squat', mode: 'reps', amount: 12, restSec: 15 }];
  return { id, name, stepsJson: JSON.stringify(steps), updatedAt: '2027-01-10T10:00:00.000Z' };
}

export function createEnrollmentRow(id, completedDays) {
  return {
    id,
    planKey: 'beginner-male',
    startDate: '2027-01-10',
    completedDaysJson: JSON.stringify(completedDays),
    state: 'active',
  };
}

export const BACKUP_SCENARIO = {
  installDate: '2026-12-26',
  settings: { stepGoal: 6000, units: 'imperial', restDates: ['2027-01-10'] },
  stepSamples: createDailySamples('2027-01-11', '2027-01-12', 6500),
  tableRows: {
    met_dates: [{ date: '2027-01-09', stepGoal: 6000 }],
    pedometer_totals: [{ date: '2027-01-08', steps: 1200 }],
    badge_awards: [
      {
        id: 'streak-7',
        badgeKey: 'streak-7',
        date: '2027-01-01',
        earnedAt: '2027-01-01T10:00:00.000Z',
        value: 7,
        isCelebrated: 1,
      },
    ],
    challenges: [
      {
        id: 'week-2026-12-26',
        period: 'week',
        startDate: '2026-12-26',
        endDate: '2027-01-01',
        targetSteps: 42000,
        progressSteps: 45000,
        state: 'won',
        basis: 'goal',
        basisSteps: 6000,
        level: 1,
      },
    ],
    custom_workouts: [
      createWorkoutRow('workout-1', 'حصة الصباح'),
      createWorkoutRow('workout-2', 'Legs'),
    ],
    workout_logs: [
      {
        ...LOG_FIELDS,
        id: 'log-1',
        workoutId: 'workout-2',
        workoutName: 'Legs',
        completedSteps: 1,
      },
    ],
    walk_logs: [
      {
        ...LOG_FIELDS,
        id: 'walk-1',
        distanceM: 1520.4,
        steps: 2100,
        splitTimesJson: '{"metric":[790],"imperial":[]}',
      },
    ],
    plan_enrollments: [createEnrollmentRow('enrollment-1', ['1-1'])],
  },
};

export const WEIGHT_PLAN = {
  startKg: 90,
  targetKg: 80,
  weeklyKg: 0.5,
  startDate: '2027-01-02',
  state: 'active',
  endDate: null,
  birthYear: 1990,
};

export async function readUserData({ services }) {
  const { updatedAt, ...settings } = services.settings.getSettings();
  return { settings, ...(await readBackupRecords(services.database)) };
}

/** Resolves with the device and the `text` of its backup. */
export async function exportScenario() {
  const device = await startServices(BACKUP_SCENARIO);
  await writeDocument(device.services.database, 'weightPlan', WEIGHT_PLAN);
  await device.services.backup.exportBackup();
  const file = await device.adapters.fileSharing.pickTextFile();
  return { ...device, text: await file.readText() };
}

export async function importText({ adapters, services }, text) {
  adapters.fileSharing.setPickedFile({ text });
  const { backup } = await services.backup.previewImport();
  await services.backup.importBackup(backup);
  await advanceClock();
}
