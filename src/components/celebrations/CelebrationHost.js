// Shows the first queued celebration above the navigator.
import { useServices } from '../../context/ServicesContext';
import { useVisibleCelebration } from '../../hooks/useCelebrations';

export default function CelebrationHost() {
  const { celebrations } = useServices();
  const celebration = useVisibleCelebration();
  if (!celebration) return null;

  // Imports would evaluate these modules, and Lottie with them, at launch.
  const componentByType = {
    badges: require('./AwardCelebration').default,
    goal: require('./GoalCelebration').default,
    level: require('./LevelCelebration').default,
  };
  const Celebration = componentByType[celebration.type];
  return (
    <Celebration {...celebration} onDismiss={() => celebrations.dismissCelebration(celebration)} />
  );
}
