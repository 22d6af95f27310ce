// The evening reminder window of Ramadan mode. onChange receives { startHour } or { endHour }.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { REMINDER_END_HOURS, REMINDER_START_HOURS } from '../../domain/ramadan/ramadanPeriods';
import { useSettings } from '../../hooks/useSettings';
import { Card, ListRow, Notice } from '../common';
import HourStepper from './HourStepper';

export default function RamadanRemindersCard({ startHour, endHour, onChange }) {
  const { t } = useLocale();
  const { reminder } = useSettings();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        icon="notifications"
        iconColor="indigo"
        title={t('ramadan.reminders.title')}
        subtitle={t('ramadan.reminders.hint')}
      />
      <HourStepper
        label={t('ramadan.reminders.start')}
        hours={REMINDER_START_HOURS}
        hour={startHour}
        onChange={(hour) => onChange({ startHour: hour })}
      />
      <HourStepper
        label={t('ramadan.reminders.end')}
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
