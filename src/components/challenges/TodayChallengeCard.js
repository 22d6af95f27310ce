// The weekly challenge on Today. It opens Challenges.
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentChallenge } from '../../hooks/useChallenges';
import { Card } from '../common';
import ChallengeProgress from './ChallengeProgress';
import PendingChallengeRow from './PendingChallengeRow';

export default function TodayChallengeCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const challenge = useCurrentChallenge('week');
  const title = t('challenges.periods.week');

  return (
    <Card label={title} onPress={() => navigation.navigate('Challenges')} testID="today-challenge">
      {challenge ? (
        <ChallengeProgress challenge={challenge} isCompact />
      ) : (
        <PendingChallengeRow period="week" />
      )}
    </Card>
  );
}
