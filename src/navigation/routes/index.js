// Every screen of the app. getComponent defers a screen's modules until it first opens.
import { HEALTH_ROUTES } from './healthRoutes';
import { HISTORY_ROUTES } from './historyRoutes';
import { PROGRESS_ROUTES } from './progressRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { STORY_ROUTES } from './storyRoutes';
import { WALK_ROUTES } from './walkRoutes';
import { WORKOUT_ROUTES } from './workoutRoutes';

export const TAB_ROUTES = [
  {
    name: 'Today',
    icon: 'footsteps',
    getComponent: () => require('../../screens/Today/TodayScreen').default,
  },
  {
    name: 'Workouts',
    icon: 'barbell',
    getComponent: () => require('../../screens/Workouts/WorkoutsScreen').default,
  },
  {
    name: 'Badges',
    icon: 'ribbon',
    getComponent: () => require('../../screens/Badges/BadgesScreen').default,
  },
  {
    name: 'Health',
    icon: 'heart',
    getComponent: () => require('../../screens/Health/HealthScreen').default,
  },
];

export const STACK_ROUTES = [
  { name: 'DayDetail', getComponent: () => require('../../screens/Today/DayDetailScreen').default },
  ...HEALTH_ROUTES,
  ...HISTORY_ROUTES,
  ...PROGRESS_ROUTES,
  ...SETTINGS_ROUTES,
  ...STORY_ROUTES,
  ...WALK_ROUTES,
  ...WORKOUT_ROUTES,
];

export const ONBOARDING_ROUTE = {
  name: 'Onboarding',
  getComponent: () => require('../../screens/Onboarding/OnboardingScreen').default,
};
