// Append new migrations; never edit or reorder a released one.
import { ACTIVITY_MIGRATION } from './001-activity';
import { PROGRESS_MIGRATION } from './002-progress';
import { WORKOUTS_MIGRATION } from './003-workouts';
import { WALKS_MIGRATION } from './004-walks';

export const MIGRATIONS = [
  ACTIVITY_MIGRATION,
  PROGRESS_MIGRATION,
  WORKOUTS_MIGRATION,
  WALKS_MIGRATION,
];
