// A walking-time goal as a field and presets. The parent reads the text with parseMinutesGoal.
import { StyleSheet } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { MINUTES_GOAL_LIMITS, parseMinutesGoal } from '../../domain/settings';
import { ChoiceTile, Row, TextField } from '../common';

const PRESET_GOALS = [15, 30, 45, 60];

export default function MinutesGoalPicker({ text, onChangeText, shouldShowError }) {
  const { t, formatNumber } = useLocale();
  const minutesGoal = parseMinutesGoal(text);
  const hasError = shouldShowError && minutesGoal === null;

  return (
    <>
      <TextField
        label={t('settings.minutesGoal.label')}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        error={hasError && t('onboarding.goal.error', MINUTES_GOAL_LIMITS)}
        testID="minutes-goal-input"
      />
      <Row role="radiogroup">
        {PRESET_GOALS.map((presetGoal) => (
          <ChoiceTile
            key={presetGoal}
            label={formatNumber(presetGoal)}
            isSelected={presetGoal === minutesGoal}
            onPress={() => onChangeText(formatNumber(presetGoal))}
            style={styles.preset}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preset: { flex: 1, minHeight: sizes.button },
});
