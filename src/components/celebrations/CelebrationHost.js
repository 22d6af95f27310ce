// Shows the first queued celebration above the navigator.
import { useServices } from '../../context/ServicesContext';
import { useVisibleCelebration } from '../../hooks/useCelebrations';
import GoalCelebration from './GoalCelebration';

const COMPONENT_BY_TYPE = { goal: GoalCelebration };

export default function CelebrationHost() {
  const { celebrations } = useServices();
  const celebration = useVisibleCelebration();
  if (!celebration) return null;

  const Celebration = COMPONENT_BY_TYPE[celebration.type];
  return (
    <Celebration {...celebration} onDismiss={() => celebrations.dismissCelebration(celebration)} />
  );
}
