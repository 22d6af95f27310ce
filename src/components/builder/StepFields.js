// The mode, amount and rest of one builder step, with its move, duplicate and remove buttons.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { AMOUNT_RANGES, getDefaultAmount, REST_RANGE } from '../../domain/workouts/steps';
import { Button, IconButton, Row, SegmentedControl, TextField } from '../common';

export default function StepFields({
  step,
  amountError,
  restError,
  canDuplicate,
  moves,
  onMove,
  actions,
}) {
  const { t, formatDigits } = useLocale();
  const modeOptions = Object.keys(AMOUNT_RANGES).map((mode) => ({
    value: mode,
    label: t(`workouts.builder.mode.${mode}`),
  }));

  function handleModeChange(mode) {
    if (mode === step.mode) return;
    // otherModeAmount keeps the typed text for a change back.
    const amount = step.otherModeAmount ?? formatDigits(getDefaultAmount(step.exerciseKey, mode));
    actions.changeStep(step.id, { mode, amount, otherModeAmount: step.amount });
  }

  const getFieldProps = (fieldName) => ({
    value: step[fieldName],
    inputMode: 'numeric',
    selectTextOnFocus: true,
    onChangeText: (text) => actions.changeStep(step.id, { [fieldName]: text }),
    onBlur: () => actions.touchStepField(step.id, fieldName),
    style: styles.field,
  });

  return (
    <View style={styles.container}>
      <SegmentedControl options={modeOptions} value={step.mode} onChange={handleModeChange} />
      <Row gap="md" isWrapping style={styles.fields}>
        <TextField
          label={t(`workouts.builder.amount.${step.mode}`)}
          error={amountError && t('workouts.builder.rangeError', AMOUNT_RANGES[step.mode])}
          testID="step-amount"
          {...getFieldProps('amount')}
        />
        <TextField
          label={t('workouts.builder.rest')}
          error={restError && t('workouts.builder.rangeError', REST_RANGE)}
          testID="step-rest"
          {...getFieldProps('restSec')}
        />
      </Row>
      <Row isWrapping style={styles.actions}>
        <Row>
          {moves.map(({ name, icon, label, isDisabled }) => (
            <IconButton
              key={name}
              icon={icon}
              label={label}
              isDisabled={isDisabled}
              onPress={() => onMove(name)}
            />
          ))}
          <IconButton
            icon="copy-outline"
            label={t('workouts.builder.duplicate')}
            isDisabled={!canDuplicate}
            onPress={() => actions.duplicateStep(step.id)}
          />
        </Row>
        <Button
          isCompact
          variant="secondary"
          icon="trash-outline"
          iconColor="red"
          label={t('workouts.builder.remove')}
          onPress={() => actions.removeStep(step.id)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, padding: spacing.xs, paddingTop: 0 },
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 140 },
  actions: { justifyContent: 'space-between' },
});
