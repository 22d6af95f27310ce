// Edits of settings.reminder. Each function returns the changed fields; a `direction` is -1 or 1.
import { REMINDER_INTERVAL_LIMITS } from '../settings';

const INTERVAL_STEP_MIN = 15;

export function shiftInterval({ intervalMin }, direction) {
  const { min, max } = REMINDER_INTERVAL_LIMITS;
  return { intervalMin: Math.min(max, Math.max(min, intervalMin + direction * INTERVAL_STEP_MIN)) };
}

/** `name` is 'startHour' or 'endHour'. It wraps at midnight and skips the other end's hour. */
export function shiftActiveHour(reminder, name, direction) {
  const shiftHour = (hour) => (hour + direction + 24) % 24;
  const otherHour = name === 'startHour' ? reminder.endHour : reminder.startHour;
  const hour = shiftHour(reminder[name]);
  return { [name]: hour === otherHour ? shiftHour(hour) : hour };
}

export function toggleWeekday({ days }, weekday) {
  return {
    days: days.includes(weekday)
      ? days.filter((day) => day !== weekday)
      : [...days, weekday].sort(),
  };
}
