// Shows the first queued celebration above the navigator.
import { useServices } from '../../context/ServicesContext';
import { useVisibleCelebration } from '../../hooks/useCelebrations';
import AwardCelebration from './AwardCelebration';
import GoalCelebration from './GoalCelebration';
import LevelCelebration from './LevelCelebration';

export default function CelebrationHost() {
  const { celebrations } = useServices();
  const celebration = useVisibleCelebration();
  if (!celebration) return null;

  // At module level this map would evaluate the imports, and Lottie with them, at launch.
  const componentByType = {
    badges: AwardCelebration,
    goal: GoalCelebration,
    level: LevelCelebration,
  };
  const Celebration = componentByType[celebration.type];
  return (
    <Celebration {...celebration} onDismiss={() => celebrations.dismissCelebration(celebration)} />
  );
}
