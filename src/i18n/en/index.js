import backup from './backup.json';
import badges from './badges.json';
import challenges from './challenges.json';
import common from './common.json';
import health from './health.json';
import healthAccess from './healthAccess.json';
import healthWrites from './healthWrites.json';
import history from './history.json';
import onboarding from './onboarding.json';
import ramadan from './ramadan.json';
import reminders from './reminders.json';
import session from './session.json';
import settings from './settings.json';
import stories from './stories.json';
import today from './today.json';
import walk from './walk.json';
import weight from './weight.json';
import widgets from './widgets.json';
import workouts from './workouts.json';

export const ENGLISH_CATALOG = {
  backup,
  badges,
  challenges,
  common,
  health,
  healthAccess,
  healthWrites,
  history,
  onboarding,
  ramadan,
  reminders,
  session,
  settings,
  stories,
  today,
  walk,
  weight,
  widgets,
  workouts,
};
