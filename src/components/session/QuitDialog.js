// The ways out of a session: save the completed steps, keep it for later, or discard it.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { countRequiredSteps } from '../../domain/workouts/enrollment';
import { findPlanDay } from '../../domain/workouts/plans';
import { useAction } from '../../hooks/useAction';
import { Button, ConfirmDialog } from '../common';

function getMessageKey({ workout, completedIndexes }) {
  if (completedIndexes.length === 0) return 'session.quit.emptyMessage';
  const isBelowRequired = completedIndexes.length < countRequiredSteps(workout.steps.length);
  return isBelowRequired && findPlanDay(workout.id)
    ? 'session.quit.planDayMessage'
    : 'session.quit.message';
}

export default function QuitDialog({ session, onCancel }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { discardSession, endSession } = useServices().session;
  const discard = useAction(discardSession);
  const completedCount = session.completedIndexes.length;
  const stepCount = session.workout.steps.length;
  const canSave = completedCount > 0;

  return (
    <ConfirmDialog
      icon="stop"
      isDestructive={!canSave}
      title={t('session.quit.title')}
      message={t(getMessageKey(session), {
        completed: completedCount,
        total: stepCount,
        required: countRequiredSteps(stepCount),
      })}
      confirmLabel={t(canSave ? 'session.quit.save' : 'session.quit.discard')}
      cancelLabel={t('session.quit.cancel')}
      onConfirm={canSave ? endSession : discard.run}
      onCancel={onCancel}
    >
      <Button
        variant="secondary"
        label={t('session.quit.later')}
        onPress={() => navigation.goBack()}
        testID="session-later"
      />
      {canSave && (
        <Button
          variant="secondary"
          icon="trash-outline"
          iconColor="red"
          label={t('session.quit.discard')}
          onPress={discard.run}
        />
      )}
    </ConfirmDialog>
  );
}
