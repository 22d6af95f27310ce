// The first launch: language, sex, goal, then one permission at a time.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, ProgressSegments, Row } from '../../components/common';
import GoalStep from '../../components/onboarding/GoalStep';
import HealthStep from '../../components/onboarding/HealthStep';
import LanguageStep from '../../components/onboarding/LanguageStep';
import PermissionStep from '../../components/onboarding/PermissionStep';
import SexStep from '../../components/onboarding/SexStep';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSettings } from '../../hooks/useSettings';

const STEP_NAMES = ['language', 'sex', 'goal', 'health', 'motion', 'notifications'];

export default function OnboardingScreen() {
  const { t, formatNumber } = useLocale();
  const services = useServices();
  const settings = useSettings();
  const finishOnboarding = useAction(services.settings.finishOnboarding);
  const [stepIndex, setStepIndex] = useState(0);
  const [selectedSex, setSelectedSex] = useState(null);
  const [goalText, setGoalText] = useState(null);

  // A slow permission request can settle after the user has left its step.
  function showNextStep() {
    setStepIndex((currentIndex) => (currentIndex === stepIndex ? stepIndex + 1 : currentIndex));
  }
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : null;
  useBackHandler(showPreviousStep);

  const header = showPreviousStep && (
    <Row gap="lg" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={showPreviousStep} />
      <ProgressSegments
        segmentCount={STEP_NAMES.length}
        filledCount={stepIndex + 1}
        label={t('onboarding.progress', { index: stepIndex + 1, total: STEP_NAMES.length })}
        style={styles.progress}
      />
    </Row>
  );
  const stepProps = { header, onNext: showNextStep };
  // Settings restored from the cloud have an installDate, and their `sex` is the user's own answer.
  const restoredSex = settings.installDate ? settings.sex : null;

  switch (STEP_NAMES[stepIndex]) {
    case 'language':
      return <LanguageStep {...stepProps} />;
    case 'sex':
      return <SexStep {...stepProps} sex={selectedSex ?? restoredSex} onChange={setSelectedSex} />;
    case 'goal':
      return (
        <GoalStep
          {...stepProps}
          text={goalText ?? formatNumber(settings.stepGoal)}
          onChangeText={setGoalText}
        />
      );
    case 'health':
      return <HealthStep {...stepProps} />;
    case 'motion':
      return (
        <PermissionStep
          key="motion"
          permission="motion"
          requestPermission={services.activity.requestMotionAccess}
          header={header}
          onAnswered={showNextStep}
        />
      );
    default:
      return (
        <PermissionStep
          key="notifications"
          permission="notifications"
          requestPermission={services.reminders.requestPermission}
          header={header}
          onAnswered={finishOnboarding.run}
        />
      );
  }
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  progress: { flex: 1 },
});
