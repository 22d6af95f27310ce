// The header of a saved walk: its time of day as the title, and its date and time.
import { useLocale } from '../../context/LocaleContext';
import { getDayPeriod } from '../../domain/walk/walkLog';
import { StackHeader } from '../common';

export default function WalkHeader({ walkLog, ...headerProps }) {
  const { t, formatFullDate, formatTimeOfDay } = useLocale();
  const startTime = new Date(walkLog.startedAt);

  return (
    <StackHeader
      title={t(`walk.name.${getDayPeriod(startTime)}`)}
      subtitle={t('common.joined', {
        first: formatFullDate(walkLog.date),
        second: formatTimeOfDay(startTime),
      })}
      {...headerProps}
    />
  );
}
