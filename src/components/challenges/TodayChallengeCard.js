// The weekly challenge on Today. It opens Challenges.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useChallengeSteps, useCurrentChallenge } from '../../hooks/useChallenges';
import { Card } from '../common';
import ChallengeProgress from './ChallengeProgress';
import PendingChallengeRow from './PendingChallengeRow';

/** A button's label replaces its content for screen readers, so it includes the live steps. */
function LiveLabelCard({ challenge, ...cardProps }) {
  const { t } = useLocale();
  const steps = useChallengeSteps(challenge);
  const label = t('common.labelledValue', {
    label: t('challenges.periods.week'),
    value: t('challenges.steps', { steps, target: challenge.targetSteps }),
  });
  return <Card label={label} {...cardProps} />;
}

export default function TodayChallengeCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const challenge = useCurrentChallenge('week');
  const cardProps = { onPress: () => navigation.navigate('Challenges'), testID: 'today-challenge' };

  return challenge ? (
    <LiveLabelCard challenge={challenge} {...cardProps}>
      <ChallengeProgress challenge={challenge} isCompact />
    </LiveLabelCard>
  ) : (
    <Card label={t('challenges.periods.week')} {...cardProps}>
      <PendingChallengeRow period="week" />
    </Card>
  );
}
