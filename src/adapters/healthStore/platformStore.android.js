import { accessMethods } from './healthConnect/access';
import { activityMethods } from './healthConnect/activity';
import { bodyMethods } from './healthConnect/body';
import { workoutMethods } from './healthConnect/workouts';

export const healthStore = {
  provider: 'healthConnect',
  ...accessMethods,
  ...activityMethods,
  ...bodyMethods,
  ...workoutMethods,
};
