// Creates a custom workout, or edits route.params.workout. The picker returns addedExerciseKeys.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import uuid from 'react-native-uuid';
import AddStepsPanel from '../../components/builder/AddStepsPanel';
import BuilderHeader from '../../components/builder/BuilderHeader';
import StepEditor from '../../components/builder/StepEditor';
import { Button, DiscardGuard, Screen, StackHeader } from '../../components/common';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getStepFieldKey, hasStepError } from '../../domain/workouts/builderForm';
import { MAX_STEP_COUNT } from '../../domain/workouts/steps';
import { useAction } from '../../hooks/useAction';
import { useBuilderForm } from '../../hooks/useBuilderForm';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';

// The pan needs vertical movement to activate, so it cancels neither a tap nor swipe back.
const PAN_ACTIVATION_RANGE = [-8, 8];

// The picker's Add button is at the same position.
function SaveButton(buttonProps) {
  const { t } = useLocale();
  const guardProps = useDoubleTapGuard(useIsFocused());
  return <Button label={t('common.save')} testID="builder-save" {...buttonProps} {...guardProps} />;
}

export default function BuilderScreen({ navigation, route }) {
  const { workout, addedExerciseKeys } = route.params ?? {};
  const { t } = useLocale();
  const listRef = useRef(null);
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY(PAN_ACTIVATION_RANGE), []);
  // One id for the life of the form, so that a repeated save replaces the first.
  const [workoutId] = useState(() => workout?.id ?? uuid.v4());
  const [isSaved, setIsSaved] = useState(false);
  const save = useAction(useServices().workouts.saveCustomWorkout, {
    onSuccess: () => setIsSaved(true),
  });
  const { form, stepActions, getVisibleError } = useBuilderForm(workout, (values) =>
    save.run({ ...values, id: workoutId }),
  );
  const { steps } = form.values;

  useEffect(() => {
    if (!addedExerciseKeys) return;
    stepActions.appendSteps(addedExerciseKeys);
    navigation.setParams({ addedExerciseKeys: undefined });
  }, [addedExerciseKeys, navigation, stepActions]);

  // DiscardGuard must render with isDirty false before the screen can close.
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'Workouts', params: { section: 'custom' } });
  }, [isSaved, navigation]);

  async function handleSave() {
    await form.submitForm();
    const errors = await form.validateForm();
    const invalidIndex = steps.findIndex((step) => hasStepError(errors, step.id));
    if (errors.name) listRef.current?.scrollToOffset({ offset: 0 });
    else if (errors.steps) listRef.current?.scrollToEnd();
    else if (invalidIndex >= 0) listRef.current?.scrollToIndex({ index: invalidIndex });
  }

  const renderStep = ({ item: step, index }) => (
    <StepEditor
      step={step}
      index={index}
      isLast={index === steps.length - 1}
      canDuplicate={steps.length < MAX_STEP_COUNT}
      isInvalid={hasStepError(form.errors, step.id)}
      amountError={getVisibleError(getStepFieldKey(step.id, 'amount'))}
      restError={getVisibleError(getStepFieldKey(step.id, 'restSec'))}
      actions={stepActions}
    />
  );
  const addPanel = (
    <AddStepsPanel
      stepCount={steps.length}
      hasError={Boolean(getVisibleError('steps'))}
      onAdd={() =>
        navigation.navigate('ExercisePicker', { maxCount: MAX_STEP_COUNT - steps.length })
      }
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t(workout ? 'workouts.builder.editTitle' : 'workouts.builder.newTitle')}
        />
      }
      footer={<SaveButton isLoading={save.isPending} onPress={handleSave} />}
      isScrollable={false}
    >
      <ReorderableList
        ref={listRef}
        data={steps}
        keyExtractor={(step) => step.id}
        renderItem={renderStep}
        panGesture={panGesture}
        onReorder={({ from, to }) => stepActions.moveStep(from, to)}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current.scrollToOffset({ offset: index * averageItemLength })
        }
        ListHeaderComponent={<BuilderHeader form={form} nameError={getVisibleError('name')} />}
        ListFooterComponent={addPanel}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <DiscardGuard isDirty={form.dirty && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
