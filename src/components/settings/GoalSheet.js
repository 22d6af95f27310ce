// Edits the goal `name`, which is 'stepGoal' or 'minutesGoal'.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { findRamadanPeriod, parseStepGoal } from '../../domain/goals';
import { parseMinutesGoal } from '../../domain/settings';
import { useToday } from '../../hooks/useClock';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Button, Notice, Sheet } from '../common';
import StepGoalPicker from '../goals/StepGoalPicker';
import MinutesGoalPicker from './MinutesGoalPicker';

const GOAL_EDITORS = {
  stepGoal: { Picker: StepGoalPicker, parseGoal: parseStepGoal },
  minutesGoal: { Picker: MinutesGoalPicker, parseGoal: parseMinutesGoal },
};

export default function GoalSheet({ name, onClose }) {
  const { t, formatNumber } = useLocale();
  const settings = useSettings();
  const ramadanGoal = findRamadanPeriod(settings, useToday())?.[name];
  const [text, setText] = useState(formatNumber(settings[name]));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateSettings = useSettingsUpdate({ onSuccess: onClose });
  const { Picker, parseGoal } = GOAL_EDITORS[name];
  const goal = parseGoal(text);

  function handleSave() {
    setHasSubmitted(true);
    if (goal !== null) updateSettings.run({ [name]: goal });
  }

  return (
    <Sheet
      title={t(`settings.${name}.title`)}
      subtitle={!ramadanGoal && t(`settings.${name}.subtitle`)}
      isDirty={goal !== settings[name]}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={updateSettings.isPending}
          onPress={handleSave}
          testID="goal-save"
        />
      }
    >
      {ramadanGoal && (
        <Notice
          icon="moon"
          color="amber"
          message={t('settings.stepGoal.ramadanNotice', { steps: ramadanGoal })}
        />
      )}
      <Picker text={text} onChangeText={setText} shouldShowError={hasSubmitted} />
    </Sheet>
  );
}
