// The evening reminder window of Ramadan mode. onChange receives { startHour } or { endHour }.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { REMINDER_END_HOURS, REMINDER_START_HOURS } from '../../domain/ramadan/ramadanPeriods';
import { useSettings } from '../../hooks/useSettings';
import { Card, ListRow, Notice, StepperRow } from '../common';

/** Steps `hour` through the ordered list `hours`. */
function HourStepper({ title, hours, hour, onChange }) {
  const { formatHour } = useLocale();
  const index = hours.indexOf(hour);

  return (
    <StepperRow
      title={title}
      value={formatHour(hour)}
      isAtMinimum={index <= 0}
      isAtMaximum={index === hours.length - 1}
      onStep={(direction) => onChange(hours[index + direction])}
    />
  );
}

export default function RamadanRemindersCard({ startHour, endHour, onChange }) {
  const { t } = useLocale();
  const { reminder } = useSettings();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="notifications"
        iconColor="amber"
        title={t('ramadan.reminders.title')}
        subtitle={t('ramadan.reminders.hint')}
      />
      <HourStepper
        title={t('ramadan.reminders.start')}
        hours={REMINDER_START_HOURS}
        hour={startHour}
        onChange={(hour) => onChange({ startHour: hour })}
      />
      <HourStepper
        title={t('ramadan.reminders.end')}
        hours={REMINDER_END_HOURS}
        hour={endHour}
        onChange={(hour) => onChange({ endHour: hour })}
      />
      {!reminder.enabled && (
        <Notice
          icon="notifications-off-outline"
          message={t('ramadan.reminders.disabled')}
          actionLabel={t('ramadan.reminders.open')}
          onAction={() => navigation.navigate('Reminders')}
        />
      )}
    </Card>
  );
}
