// The interval and the active hours. `onChange` receives a function from the reminder to its changes.
import { useLocale } from '../../context/LocaleContext';
import { findRamadanPeriod } from '../../domain/goals';
import { shiftActiveHour, shiftInterval } from '../../domain/reminders/changes';
import { REMINDER_INTERVAL_LIMITS } from '../../domain/settings';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import RowGroup from '../settings/RowGroup';
import { StepperRow } from '../common';

export default function ReminderSchedule({ onChange }) {
  const { t, formatHour } = useLocale();
  const settings = useSettings();
  const ramadanPeriod = findRamadanPeriod(settings, useToday());
  const { intervalMin, startHour, endHour } = settings.reminder;
  const ramadanFootnote =
    ramadanPeriod &&
    t('reminders.schedule.ramadanFootnote', {
      start: formatHour(ramadanPeriod.startHour),
      end: formatHour(ramadanPeriod.endHour),
    });

  return (
    <RowGroup title={t('reminders.schedule.title')} footnote={ramadanFootnote}>
      <StepperRow
        title={t('reminders.schedule.interval')}
        value={t('common.minutes', { count: intervalMin })}
        isAtMinimum={intervalMin <= REMINDER_INTERVAL_LIMITS.min}
        isAtMaximum={intervalMin >= REMINDER_INTERVAL_LIMITS.max}
        onStep={(direction) => onChange((reminder) => shiftInterval(reminder, direction))}
      />
      <StepperRow
        title={t('reminders.schedule.start')}
        value={formatHour(startHour)}
        onStep={(direction) =>
          onChange((reminder) => shiftActiveHour(reminder, 'startHour', direction))
        }
      />
      <StepperRow
        title={t('reminders.schedule.end')}
        subtitle={endHour <= startHour && t('reminders.schedule.nextDay')}
        value={formatHour(endHour)}
        onStep={(direction) =>
          onChange((reminder) => shiftActiveHour(reminder, 'endHour', direction))
        }
      />
    </RowGroup>
  );
}
