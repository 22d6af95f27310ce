// Append new migrations; never edit or reorder a released one.
import { ACTIVITY_MIGRATION } from './001-activity';

export const MIGRATIONS = [ACTIVITY_MIGRATION];
