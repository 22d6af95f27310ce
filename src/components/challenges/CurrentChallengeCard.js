// The current challenge of a period, with its dates and how its target was set.
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { getLevelIncreasePercent, PERIOD_RULES } from '../../domain/challenges/challengeTarget';
import { useCurrentChallenge } from '../../hooks/useChallenges';
import { AppText, Card, Divider } from '../common';
import ChallengeProgress from './ChallengeProgress';
import PendingChallengeRow from './PendingChallengeRow';
import { PERIOD_STYLES } from './periodStyles';

function formatTargetBasis({ period, basis, basisSteps, level, startDate, endDate }, locale) {
  const { t, formatDayMonth, formatPercent } = locale;
  return t(`challenges.basis.${basis}`, {
    steps: t('common.steps', { count: basisSteps }),
    days: t('common.days', { count: PERIOD_RULES[period].targetDayCount }),
    increase: formatPercent(getLevelIncreasePercent(level)),
    level,
    startDate: formatDayMonth(startDate),
    endDate: formatDayMonth(endDate),
  });
}

export default function CurrentChallengeCard({ period, targetTestID }) {
  const locale = useLocale();
  const challenge = useCurrentChallenge(period);

  if (!challenge) {
    return (
      <Card>
        <PendingChallengeRow period={period} />
      </Card>
    );
  }
  return (
    <Card latticeColor={PERIOD_STYLES[period].color}>
      <ChallengeProgress challenge={challenge} targetTestID={targetTestID} />
      <Divider />
      <View>
        <AppText variant="caption" weight="bold">
          {locale.t('challenges.basis.title')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatTargetBasis(challenge, locale)}
        </AppText>
      </View>
    </Card>
  );
}
