// A device with hourly reminders, and the steps that the reminder tests share.
import { advanceClock } from './startServices';

// The clock starts at 18:30, so the next slot is 19:00 and its interval starts at 18:00.
export const ENABLED_SCENARIO = { settings: { reminder: { enabled: true } } };

/** Returns the next scheduled reminder as local 'HH:mm'. */
export function getNextTime({ controls }) {
  return new Date(controls.getState().scheduledReminders[0].time).toTimeString().slice(0, 5);
}

export async function setTime({ controls }, time) {
  controls.setTime(time);
  await advanceClock();
}
