// A saved session, which can be repeated or deleted. `workout` is undefined once it is deleted.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getLocalizedField } from '../../domain/workouts/localizedField';
import { findPlanDay } from '../../domain/workouts/plans';
import { AppText, Divider, ListRow, Row, Sheet } from '../common';
import DeleteLogButton from '../healthWrites/DeleteLogButton';
import StartSessionButton from './StartSessionButton';
import WorkoutLogStats from './WorkoutLogStats';
import { formatLogName, formatPlanDay } from './workoutText';

export default function WorkoutLogSheet({ log, workout, onClose }) {
  const locale = useLocale();
  const { t, language, formatFullDate, formatTimeOfDay } = locale;
  const { workouts } = useServices();
  const name = formatLogName(log, locale);
  const { plan, planDay } = findPlanDay(log.workoutId) ?? {};
  const subtitle = t('common.joined', {
    first: formatFullDate(log.date),
    second: formatTimeOfDay(new Date(log.startedAt)),
  });

  const footer = (
    <Row gap="md">
      {workout ? (
        <StartSessionButton
          workout={workout}
          label={t('workouts.log.repeat')}
          onStarted={onClose}
          style={styles.fill}
          testID="log-repeat"
        />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.fill}>
          {t('workouts.log.workoutDeleted')}
        </AppText>
      )}
      <DeleteLogButton
        label={t('workouts.log.delete')}
        title={t('workouts.log.deleteTitle', { name })}
        deleteLog={() => workouts.deleteWorkoutLog(log.id)}
        onDeleted={onClose}
      />
    </Row>
  );

  return (
    <Sheet title={name} subtitle={subtitle} footer={footer} onClose={onClose}>
      <WorkoutLogStats log={log} />
      {plan && (
        <>
          <Divider />
          <ListRow
            icon="flag"
            title={getLocalizedField(plan, 'name', language)}
            subtitle={formatPlanDay(planDay, locale)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
