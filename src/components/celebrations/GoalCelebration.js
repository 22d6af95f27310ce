// Celebrates the day's step goal.
import { useLocale } from '../../context/LocaleContext';
import ProgressRing from '../charts/ProgressRing';
import { AppText, Chip, Icon } from '../common';
import CelebrationOverlay from './CelebrationOverlay';

export default function GoalCelebration({ stepGoal, streak, onDismiss }) {
  const { t } = useLocale();

  return (
    <CelebrationOverlay
      color="accent"
      animationName="goal"
      title={t('today.celebration.title')}
      onDismiss={onDismiss}
      emblem={
        <ProgressRing size={184} strokeWidth={16} progress={1} color="accent">
          <Icon name="checkmark" size={88} color="accent" />
        </ProgressRing>
      }
    >
      <AppText variant="heading" color="accent">
        {t('common.steps', { count: stepGoal })}
      </AppText>
      <Chip icon="flame" color="orange" label={t('today.streak', { count: streak })} />
    </CelebrationOverlay>
  );
}
