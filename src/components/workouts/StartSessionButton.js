// Starts `workout` and opens the player. It asks first while another session is unfinished.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { isSessionOfWorkout } from '../../domain/session/stateMachine';
import { useAction } from '../../hooks/useAction';
import { useSessionState } from '../../hooks/useWorkouts';
import { Button, ConfirmDialog } from '../common';
import { formatWorkoutName } from './workoutText';

export default function StartSessionButton({ workout, label, onStarted, ...buttonProps }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const unfinishedSession = useSessionState((state) => state.session);
  const [isConfirming, setIsConfirming] = useState(false);
  const isResumable = unfinishedSession && isSessionOfWorkout(unfinishedSession, workout);

  function openPlayer() {
    setIsConfirming(false);
    onStarted?.();
    navigation.navigate('SessionPlayer');
  }

  const start = useAction(useServices().session.startSession, { onSuccess: openPlayer });

  function handlePress() {
    if (isResumable) openPlayer();
    else if (unfinishedSession) setIsConfirming(true);
    else start.run(workout);
  }

  return (
    <>
      <Button
        icon="play"
        label={isResumable ? t('session.unfinished.resume') : label}
        onPress={handlePress}
        {...buttonProps}
      />
      {isConfirming && unfinishedSession && (
        <ConfirmDialog
          isDestructive
          icon="pause"
          title={t('session.unfinished.title')}
          message={t('session.unfinished.replaceMessage', {
            name: formatWorkoutName(unfinishedSession.workout, locale),
          })}
          confirmLabel={t('session.unfinished.startNew')}
          isLoading={start.isPending}
          onConfirm={() => start.run(workout)}
          onCancel={() => setIsConfirming(false)}
        >
          <Button
            variant="secondary"
            label={t('session.unfinished.resumePrevious')}
            onPress={openPlayer}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
