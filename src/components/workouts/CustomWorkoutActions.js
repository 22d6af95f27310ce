// Edit, duplicate and delete, inside the preview of a custom workout.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { Button, ConfirmDialog, Row } from '../common';
import { formatWorkoutName } from './workoutText';

export default function CustomWorkoutActions({ workout, onDone }) {
  const locale = useLocale();
  const { t } = locale;
  const { workouts } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function reportSuccess(message) {
    onDone();
    showToast(message);
  }

  function handleEdit() {
    onDone();
    navigation.navigate('WorkoutBuilder', { workout });
  }

  const duplication = useAction(workouts.duplicateCustomWorkout, {
    onSuccess: () => reportSuccess(t('workouts.custom.duplicated')),
  });
  const deletion = useAction(workouts.deleteCustomWorkout, {
    onSuccess: () => reportSuccess(t('workouts.custom.deleted')),
  });
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };

  return (
    <Row isWrapping>
      <Button
        {...buttonProps}
        icon="create-outline"
        label={t('common.edit')}
        onPress={handleEdit}
        testID="workout-edit"
      />
      <Button
        {...buttonProps}
        icon="copy-outline"
        label={t('workouts.custom.duplicate')}
        isLoading={duplication.isPending}
        onPress={() => duplication.run(workout)}
      />
      <Button
        {...buttonProps}
        icon="trash-outline"
        iconColor="red"
        label={t('common.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
        testID="workout-delete"
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          icon="trash-outline"
          title={t('workouts.custom.deleteTitle')}
          message={t('workouts.custom.deleteMessage', { name: formatWorkoutName(workout, locale) })}
          confirmLabel={t('workouts.custom.deleteConfirm')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.run(workout.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
