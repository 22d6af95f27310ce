// Links to reminders, rest days and Ramadan mode, each with its current state.
import { useLocale } from '../../context/LocaleContext';
import { findOpenPeriod } from '../../domain/ramadan/ramadanPeriods';
import { useToday } from '../../hooks/useClock';
import { useAreRemindersOn } from '../../hooks/useReminders';
import { useSettings } from '../../hooks/useSettings';
import LinkRow from './LinkRow';
import RowGroup from './RowGroup';

export default function RoutineGroup() {
  const { t } = useLocale();
  const { reminder, restDates, ramadanPeriods } = useSettings();
  const today = useToday();
  const areRemindersOn = useAreRemindersOn();
  const restDayCount = restDates.filter((date) => date >= today).length;

  return (
    <RowGroup title={t('settings.groups.routine')}>
      <LinkRow
        routeName="Reminders"
        icon="notifications"
        iconColor="amber"
        title={t('reminders.title')}
        value={
          areRemindersOn
            ? t('reminders.summary', { count: reminder.intervalMin })
            : t('settings.off')
        }
      />
      <LinkRow
        routeName="RestDays"
        icon="cafe"
        iconColor="cyan"
        title={t('history.restDays.title')}
        value={restDayCount > 0 && t('common.days', { count: restDayCount })}
      />
      <LinkRow
        routeName="RamadanMode"
        icon="moon"
        iconColor="amber"
        title={t('ramadan.title')}
        value={t(findOpenPeriod(ramadanPeriods, today) ? 'settings.on' : 'settings.off')}
      />
    </RowGroup>
  );
}
