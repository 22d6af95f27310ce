// One pass through every feature that stores something. `isDone` is what the user would see, and
// decides whether the step is performed again after a fault.
import { getRouteCoordinate } from '../../dev/fakes/simulatedRoute';
import { listBadgeAwards } from '../../src/storage/badgeAwardRepository';
import { createDailySamples } from '../stepSamples';

const WORKOUT = {
  id: 'evening',
  name: 'Evening',
  steps: [{ exerciseKey: 'squat', mode: 'time', amount: 30, restSec: 0 }],
};

export const JOURNEY_SCENARIO = {
  installDate: '2027-01-10',
  stepSamples: createDailySamples('2027-01-10', '2027-01-12', 9000),
};

function moveClock({ adapters, controls }, durationSec) {
  controls.setTime(adapters.clock.getTime().getTime() + durationSec * 1000);
}

async function hasRows(rowsPromise) {
  return (await rowsPromise).length > 0;
}

async function performSession(device) {
  const { session } = device.services;
  if (!session.store.getState().session) await session.startSession(WORKOUT);
  session.resumeSession();
  moveClock(device, 60);
  session.requestSave();
}

async function performWalk({ services, adapters, controls }) {
  await services.walk.startRecording();
  const startMs = adapters.clock.getTime().getTime();
  controls.emitLocations(
    Array.from({ length: 15 }, (_, index) => ({
      time: startMs + (index + 1) * 10000,
      ...getRouteCoordinate(index * 14),
    })),
  );
  await services.walk.stopWalk();
}

export const JOURNEY_STEPS = {
  settings: {
    perform: ({ services }) => services.settings.updateSettings({ iconColor: 'blue' }),
    isDone: ({ services }) => services.settings.getSettings().iconColor === 'blue',
  },
  reminders: {
    perform: ({ services }) => services.reminders.enableReminders(),
    isDone: ({ services }) => services.settings.getSettings().reminder.enabled,
  },
  liveSteps: {
    perform({ controls }) {
      controls.emitSteps(8000);
      controls.reopenApp();
    },
    isDone: ({ services }) => services.activity.todayStore.getState().summary.goalMet,
  },
  customWorkout: {
    perform: ({ services }) => services.workouts.saveCustomWorkout({ ...WORKOUT, id: undefined }),
    isDone: ({ services }) => hasRows(services.workouts.listCustomWorkouts()),
  },
  plan: {
    perform: ({ services }) => services.workouts.startPlan('beginner-male'),
    isDone: ({ services }) => hasRows(services.workouts.listEnrollments()),
  },
  session: {
    perform: performSession,
    isDone: ({ services }) => hasRows(services.workouts.listWorkoutLogs()),
  },
  walk: { perform: performWalk, isDone: ({ services }) => hasRows(services.walk.listWalkLogs()) },
  weight: {
    perform: ({ services }) =>
      services.health.saveWeight({ clientId: 'first', kg: 90, date: '2027-01-13' }),
    isDone: ({ controls }) => hasRows(controls.getState().weightSamples),
  },
  backup: {
    perform: ({ services }) => services.backup.exportBackup(),
    isDone: ({ controls }) => hasRows(controls.getState().sharedFiles),
  },
};

export async function readJourneyResult({ services, controls }) {
  const state = controls.getState();
  const awards = await listBadgeAwards(services.database);
  return {
    streak: services.activity.todayStore.getState().progress.currentStreak,
    badgeKeys: awards.map(({ badgeKey }) => badgeKey).sort(),
    customWorkoutCount: (await services.workouts.listCustomWorkouts()).length,
    enrollmentCount: (await services.workouts.listEnrollments()).length,
    workoutLogCount: (await services.workouts.listWorkoutLogs()).length,
    walkLogCount: (await services.walk.listWalkLogs()).length,
    pendingWriteCount: (await services.healthWrites.listPendingWrites()).length,
    workoutSampleTypes: state.workoutSamples.map(({ activityType }) => activityType).sort(),
    weightSampleCount: state.weightSamples.length,
    hasScheduledReminders: state.scheduledReminders.length > 0,
    iconColor: state.iconColor,
    isTrackingLocation: state.isTrackingLocation,
  };
}
