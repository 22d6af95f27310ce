import { accessMethods } from './healthKit/access';
import { activityMethods } from './healthKit/activity';
import { bodyMethods } from './healthKit/body';
import { workoutMethods } from './healthKit/workouts';

export const healthStore = {
  provider: 'healthKit',
  ...accessMethods,
  ...activityMethods,
  ...bodyMethods,
  ...workoutMethods,
};
