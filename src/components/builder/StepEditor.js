// One step in the builder: a summary with a drag handle, which expands to the step's fields.
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { parseStepValues } from '../../domain/workouts/builderForm';
import { getExerciseName } from '../../domain/workouts/exercises';
import { Card, Icon, ListRow, Row, Touchable } from '../common';
import ExerciseThumbnail from '../workouts/ExerciseThumbnail';
import { formatStepAmount } from '../workouts/workoutText';
import StepFields from './StepFields';

const DRAG_DELAY_MS = 150;

function formatStepSummary(stepValues, locale) {
  const step = parseStepValues(stepValues);
  const key =
    step.restSec > 0 ? 'workouts.builder.stepSummary' : 'workouts.builder.stepSummaryNoRest';
  return locale.t(key, { amount: formatStepAmount(step, locale), restSec: step.restSec });
}

/** `isInvalid` is immediate; amountError and restError wait until their field has been left. */
export default memo(function StepEditor({
  step,
  index,
  isLast,
  canDuplicate,
  isInvalid,
  amountError,
  restError,
  actions,
}) {
  const locale = useLocale();
  const { t, language } = locale;
  const { cues } = useServices();
  const startDrag = useReorderableDrag();
  const [isExpanded, setIsExpanded] = useState(false);
  // A field with a visible error cannot stay hidden.
  if ((amountError || restError) && !isExpanded) setIsExpanded(true);

  const name = getExerciseName(step.exerciseKey, language);
  const moves = [
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isDisabled: index === 0 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1, isDisabled: isLast },
  ].map((move) => ({ ...move, label: t(`workouts.builder.${move.name}`) }));
  const applyMove = (moveName) =>
    actions.moveStep(index, moves.find((move) => move.name === moveName).toIndex);

  function handleLongPress() {
    cues.playHaptic('tick');
    startDrag();
  }

  return (
    <Card style={styles.card} testID={`builder-step-${index}`}>
      <Row gap="xxs">
        <View style={styles.summary}>
          <ListRow
            leading={<ExerciseThumbnail exerciseKey={step.exerciseKey} />}
            title={name}
            subtitle={
              isInvalid ? t('workouts.builder.invalidStep') : formatStepSummary(step, locale)
            }
            trailing={
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                color="onSurfaceVariant"
              />
            }
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            testID="step-summary"
          />
        </View>
        <Touchable
          label={t('workouts.builder.reorder', { name, position: index + 1 })}
          accessibilityActions={moves
            .filter((move) => !move.isDisabled)
            .map((move) => ({ name: move.name, label: move.label }))}
          onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={handleLongPress}
          onPress={() => setIsExpanded(true)}
          style={styles.handle}
          testID="step-handle"
        >
          <Icon name="reorder-three" size={26} color="onSurfaceVariant" />
        </Touchable>
      </Row>
      {isExpanded && (
        <StepFields
          step={step}
          amountError={amountError}
          restError={restError}
          canDuplicate={canDuplicate}
          moves={moves}
          onMove={applyMove}
          actions={actions}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The list measures each cell to position it during a drag, so the spacing is part of the cell.
  card: { marginBottom: spacing.sm, padding: spacing.sm },
  summary: { flex: 1 },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    width: sizes.touchTarget,
  },
});
