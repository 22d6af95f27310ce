// The header of a saved walk: its time of day as the title, its date and time, and Delete.
// `onBack` is also called after the deletion.
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getDayPeriod } from '../../domain/walk/walkLog';
import { StackHeader } from '../common';
import DeleteLogButton from '../healthWrites/DeleteLogButton';

export default function WalkHeader({ walkLog, onBack, ...headerProps }) {
  const { t, formatDayMonth, formatTimeOfDay } = useLocale();
  const { walk } = useServices();
  const startTime = new Date(walkLog.startedAt);

  return (
    <StackHeader
      title={t(`walk.name.${getDayPeriod(startTime)}`)}
      subtitle={t('common.joined', {
        first: formatDayMonth(walkLog.date),
        second: formatTimeOfDay(startTime),
      })}
      onBack={onBack}
      {...headerProps}
    >
      <DeleteLogButton
        label={t('walk.past.delete')}
        title={t('walk.past.deleteTitle')}
        deleteLog={() => walk.deleteWalkLog(walkLog.id)}
        onDeleted={onBack}
      />
    </StackHeader>
  );
}
