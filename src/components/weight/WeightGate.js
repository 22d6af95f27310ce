// Shows `children(history)` once the weights are read. Readable weights are shown even while step
// access is locked.
import { useActivityState } from '../../hooks/useActivity';
import { useWeightHistory } from '../../hooks/useHealth';
import { Card } from '../common';
import LockedHealthState from '../health/LockedHealthState';
import MetricContent from '../health/MetricContent';

export default function WeightGate({ children }) {
  const query = useWeightHistory();
  const isLocked = useActivityState() === 'locked';

  if (isLocked && !query.data?.entries.length) return <LockedHealthState />;
  const content = (
    <MetricContent metric="weight" query={query}>
      {children}
    </MetricContent>
  );
  // `children` renders its own cards.
  return query.data ? content : <Card>{content}</Card>;
}
