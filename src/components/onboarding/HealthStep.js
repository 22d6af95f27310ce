// Requests health access and, when steps stay unreadable, explains how to allow it.
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useActivityState } from '../../hooks/useActivity';
import { isAccessLocked } from '../../services/activity/healthAccess';
import HealthAccessCard from '../activity/HealthAccessCard';
import OnboardingStep from './OnboardingStep';
import PermissionStep from './PermissionStep';

export default function HealthStep({ header, onNext }) {
  const { activity } = useServices();
  const isLocked = useActivityState() === 'locked';
  const [wasRefused, setWasRefused] = useState(false);

  function handleAnswered() {
    if (isAccessLocked(activity.statusStore.getState().accessState)) setWasRefused(true);
    else onNext();
  }

  if (wasRefused && isLocked) {
    return (
      <OnboardingStep header={header} buttonVariant="secondary" onContinue={onNext}>
        <HealthAccessCard />
      </OnboardingStep>
    );
  }
  return (
    <PermissionStep
      header={header}
      permission="health"
      requestPermission={activity.requestHealthAccess}
      onAnswered={handleAnswered}
    />
  );
}
