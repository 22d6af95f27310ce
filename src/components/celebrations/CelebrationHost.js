// Shows the first queued celebration above the navigator.
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useVisibleCelebration } from '../../hooks/useCelebrations';

/** Stays mounted while one celebration directly follows another. */
function CelebrationSequence({ celebration }) {
  const { celebrations } = useServices();
  const [isAfterDismissal, setIsAfterDismissal] = useState(false);

  function handleDismiss() {
    setIsAfterDismissal(true);
    celebrations.dismissCelebration(celebration);
  }

  // Imports would evaluate these modules, and Lottie with them, at launch.
  const componentByType = {
    badges: require('./AwardCelebration').default,
    goal: require('./GoalCelebration').default,
    level: require('./LevelCelebration').default,
  };
  const Celebration = componentByType[celebration.type];
  return (
    <Celebration
      celebration={celebration}
      isAfterDismissal={isAfterDismissal}
      onDismiss={handleDismiss}
    />
  );
}

export default function CelebrationHost() {
  const celebration = useVisibleCelebration();
  return celebration ? <CelebrationSequence celebration={celebration} /> : null;
}
