// The current challenge of a period, and how its target was set.
import { useCurrentChallenge } from '../../hooks/useChallenges';
import { Card, Divider } from '../common';
import ChallengeProgress from './ChallengeProgress';
import PendingChallengeRow from './PendingChallengeRow';
import { PERIOD_STYLES } from './periodStyles';
import TargetBasis from './TargetBasis';

export default function CurrentChallengeCard({ period, targetTestID }) {
  const challenge = useCurrentChallenge(period);

  return challenge ? (
    <Card latticeColor={PERIOD_STYLES[period].color}>
      <ChallengeProgress challenge={challenge} targetTestID={targetTestID} />
      <Divider />
      <TargetBasis challenge={challenge} />
    </Card>
  ) : (
    <Card>
      <PendingChallengeRow period={period} />
    </Card>
  );
}
