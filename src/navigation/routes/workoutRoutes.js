export const WORKOUT_ROUTES = [
  {
    name: 'PlanDetail',
    getComponent: () => require('../../screens/Workouts/PlanDetailScreen').default,
  },
  { name: 'Library', getComponent: () => require('../../screens/Workouts/LibraryScreen').default },
  {
    name: 'WorkoutBuilder',
    getComponent: () => require('../../screens/Workouts/BuilderScreen').default,
  },
  {
    name: 'ExercisePicker',
    getComponent: () => require('../../screens/Workouts/ExercisePickerScreen').default,
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'SessionPlayer',
    getComponent: () => require('../../screens/Workouts/SessionPlayerScreen').default,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  {
    name: 'WorkoutLog',
    getComponent: () => require('../../screens/Workouts/WorkoutLogScreen').default,
  },
];
