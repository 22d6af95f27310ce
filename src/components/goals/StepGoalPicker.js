// A step goal as presets and a field. The parent holds the text and reads it with parseStepGoal.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { parseStepGoal, STEP_GOAL_LIMITS } from '../../domain/goals';
import { AppText, ChoiceTile, Row, TextField } from '../common';

const PRESET_GOALS = [4000, 6000, 8000, 10000];

/** `shouldShowError` is set once the user has tried to submit. */
export default function StepGoalPicker({ text, onChangeText, shouldShowError }) {
  const { t, formatNumber } = useLocale();
  const stepGoal = parseStepGoal(text);

  return (
    <View style={styles.picker}>
      <TextField
        label={t('onboarding.goal.label')}
        unit={t('onboarding.goal.unit')}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        error={shouldShowError && stepGoal === null && t('onboarding.goal.error', STEP_GOAL_LIMITS)}
        testID="step-goal-input"
      />
      <Row role="radiogroup" isWrapping style={styles.presets}>
        {PRESET_GOALS.map((presetGoal) => (
          <ChoiceTile
            key={presetGoal}
            label={t('common.steps', { count: presetGoal })}
            isSelected={presetGoal === stepGoal}
            onPress={() => onChangeText(formatNumber(presetGoal))}
            style={styles.preset}
          >
            <AppText variant="heading" color={presetGoal === stepGoal ? 'accent' : 'onSurface'}>
              {formatNumber(presetGoal)}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" align="center">
              {t(`onboarding.goal.presets.${presetGoal}`)}
            </AppText>
          </ChoiceTile>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  presets: { alignItems: 'stretch' },
  preset: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.md },
});
