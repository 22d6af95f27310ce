// Asks for the daily step goal.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { parseStepGoal } from '../../domain/goals';
import { useSettingsUpdate } from '../../hooks/useSettings';
import StepGoalPicker from '../goals/StepGoalPicker';
import GoalEstimateCard from './GoalEstimateCard';
import OnboardingStep from './OnboardingStep';

export default function GoalStep({ header, text, onChangeText, onNext }) {
  const { t } = useLocale();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const updateSettings = useSettingsUpdate({ onSuccess: onNext });
  const stepGoal = parseStepGoal(text);

  function handleContinue() {
    setHasSubmitted(true);
    if (stepGoal !== null) updateSettings.run({ stepGoal });
  }

  return (
    <OnboardingStep
      header={header}
      title={t('onboarding.goal.title')}
      message={t('onboarding.goal.message')}
      onContinue={handleContinue}
    >
      <StepGoalPicker text={text} onChangeText={onChangeText} shouldShowError={hasSubmitted} />
      {stepGoal !== null && <GoalEstimateCard stepGoal={stepGoal} />}
    </OnboardingStep>
  );
}
