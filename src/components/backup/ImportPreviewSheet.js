// Shows what a validated backup will add, before anything is stored.
import { useLocale } from '../../context/LocaleContext';
import { toLocalDate } from '../../domain/dates';
import { AppText, Button, ListRow, Notice, Sheet } from '../common';

const CHANGE_ROWS = [
  { name: 'metDates', icon: 'flame', color: 'orange' },
  { name: 'pedometerTotals', icon: 'footsteps', color: 'green' },
  { name: 'badgeAwards', icon: 'ribbon', color: 'amber' },
  { name: 'challenges', icon: 'trophy', color: 'purple' },
  { name: 'customWorkouts', icon: 'create', color: 'indigo' },
  { name: 'workoutLogs', icon: 'barbell', color: 'red' },
  { name: 'planEnrollments', icon: 'calendar', color: 'green' },
  { name: 'walkLogs', icon: 'map', color: 'blue' },
  { name: 'weightPlan', icon: 'scale', color: 'cyan' },
];

function countChanges(changes, name) {
  return name === 'weightPlan' ? Number(changes.weightPlan !== null) : changes[name].length;
}

export default function ImportPreviewSheet({
  preview: { backup, changes },
  isImporting,
  onConfirm,
  onClose,
}) {
  const { t, formatFullDate, formatNumber } = useLocale();
  const rows = CHANGE_ROWS.filter(({ name }) => countChanges(changes, name) > 0);
  const exportDate = toLocalDate(new Date(backup.exportedAt));

  return (
    <Sheet
      title={t('backup.preview.title')}
      subtitle={t('backup.preview.subtitle', { date: formatFullDate(exportDate) })}
      onClose={onClose}
      footer={
        <Button
          label={t('backup.preview.confirm')}
          isLoading={isImporting}
          onPress={onConfirm}
          testID="backup-confirm"
        />
      }
    >
      <Notice
        icon="settings-outline"
        message={t('backup.preview.settings', { steps: backup.settings.stepGoal })}
      />
      {rows.length === 0 && (
        <AppText color="onSurfaceVariant">{t('backup.preview.noChanges')}</AppText>
      )}
      {rows.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          accessible
          icon={icon}
          iconColor={color}
          title={t(`backup.fields.${name}`)}
          trailing={
            <AppText variant="heading">{formatNumber(countChanges(changes, name))}</AppText>
          }
          testID={`backup-count-${name}`}
        />
      ))}
    </Sheet>
  );
}
