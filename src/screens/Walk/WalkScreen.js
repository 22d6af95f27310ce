// GPS Walk: ready, live, then the summary. Leaving the screen does not end the walk.
import LivePanel from '../../components/walk/LivePanel';
import ReadyPanel from '../../components/walk/ReadyPanel';
import WalkLayout from '../../components/walk/WalkLayout';
import WalkSummary from '../../components/walk/WalkSummary';
import { useCelebrationSuspension } from '../../hooks/useCelebrations';
import { useWalkState, useWalkStatus } from '../../hooks/useWalk';

export default function WalkScreen({ navigation }) {
  const isActive = useWalkStatus() !== 'idle';
  const summary = useWalkState((state) => state.summary);
  // The badge for this walk waits until the summary is closed.
  useCelebrationSuspension();

  function returnToToday() {
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  if (summary) return <WalkSummary summary={summary} onClose={returnToToday} />;
  return (
    <WalkLayout>{isActive ? <LivePanel onDiscarded={returnToToday} /> : <ReadyPanel />}</WalkLayout>
  );
}
