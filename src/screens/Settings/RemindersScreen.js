// Turns reminders to move on and sets their interval, hours and weekdays.
import { Card, Divider, Notice, Screen, StackHeader, ToggleRow } from '../../components/common';
import NotificationsDeniedCard from '../../components/reminders/NotificationsDeniedCard';
import ReminderSchedule from '../../components/reminders/ReminderSchedule';
import ReminderTimeline from '../../components/reminders/ReminderTimeline';
import WeekdayPicker from '../../components/reminders/WeekdayPicker';
import RowGroup from '../../components/settings/RowGroup';
import { useLocale } from '../../context/LocaleContext';
import { countDaysBetween, toLocalDate } from '../../domain/dates';
import { SKIP_MIN_STEPS } from '../../domain/reminders/slots';
import { useToday } from '../../hooks/useClock';
import { useAreRemindersOn, useNextSlotMs, useReminderActions } from '../../hooks/useReminders';

const RELATIVE_DAY_NAMES = ['today', 'tomorrow'];

function formatNextSlot(slotMs, today, { t, formatDayMonth, formatTimeOfDay }) {
  const time = new Date(slotMs);
  const date = toLocalDate(time);
  const dayName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? 'later';
  return t(`reminders.next.${dayName}`, {
    date: formatDayMonth(date),
    time: formatTimeOfDay(time),
  });
}

export default function RemindersScreen() {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const isOn = useAreRemindersOn();
  const nextSlotMs = useNextSlotMs();
  const { updateReminder, toggleReminders, isPermissionDenied } = useReminderActions();

  return (
    <Screen header={<StackHeader title={t('reminders.title')} />}>
      <Card latticeColor="accent">
        <ToggleRow
          icon={isOn ? 'notifications' : 'notifications-off'}
          iconColor={isOn ? 'accent' : 'onSurfaceVariant'}
          title={t('reminders.toggle')}
          subtitle={
            isOn && nextSlotMs ? formatNextSlot(nextSlotMs, today, locale) : t('reminders.subtitle')
          }
          isOn={isOn}
          onChange={toggleReminders}
          testID="reminders-toggle"
        />
        <Divider />
        <ReminderTimeline color={isOn ? 'accent' : 'onSurfaceVariant'} />
      </Card>
      {isPermissionDenied && <NotificationsDeniedCard />}
      <ReminderSchedule onChange={updateReminder} />
      <RowGroup title={t('reminders.days.title')} footnote={t('reminders.days.footnote')}>
        <WeekdayPicker onChange={updateReminder} />
      </RowGroup>
      <Notice
        icon="footsteps-outline"
        message={t('reminders.skipRule', { steps: SKIP_MIN_STEPS })}
      />
    </Screen>
  );
}
