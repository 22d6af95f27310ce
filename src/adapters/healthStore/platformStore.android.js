import { accessMethods } from './healthConnect/access';
import { activityMethods } from './healthConnect/activity';

export const healthStore = { provider: 'healthConnect', ...accessMethods, ...activityMethods };
