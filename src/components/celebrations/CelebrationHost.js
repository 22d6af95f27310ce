// Shows the first queued celebration above the navigator.
import { useServices } from '../../context/ServicesContext';
import { useVisibleCelebration } from '../../hooks/useCelebrations';

// Getters keep the celebrations, and Lottie with them, out of the launch.
const COMPONENT_GETTERS = {
  badges: () => require('./AwardCelebration').default,
  goal: () => require('./GoalCelebration').default,
  level: () => require('./LevelCelebration').default,
};

export default function CelebrationHost() {
  const { celebrations } = useServices();
  const celebration = useVisibleCelebration();
  if (!celebration) return null;

  const Celebration = COMPONENT_GETTERS[celebration.type]();
  return (
    <Celebration {...celebration} onDismiss={() => celebrations.dismissCelebration(celebration)} />
  );
}
