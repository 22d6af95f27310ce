import { accessMethods } from './healthKit/access';
import { activityMethods } from './healthKit/activity';

export const healthStore = { provider: 'healthKit', ...accessMethods, ...activityMethods };
