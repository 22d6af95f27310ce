// Leads back to the player while a session is unfinished or unsaved, and is otherwise empty.
import { useNavigation } from '@react-navigation/native';
import { getTintStyle } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getCurrentStep } from '../../domain/session/stateMachine';
import { useSessionState } from '../../hooks/useWorkouts';
import { Icon } from '../common';
import ThumbnailCard from './ThumbnailCard';
import { formatWorkoutName } from './workoutText';

export default function UnfinishedSessionCard() {
  const locale = useLocale();
  const { t } = locale;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const session = useSessionState((state) => state.session);
  if (!session) return null;

  const { workout, phase, stepIndex } = session;
  return (
    <ThumbnailCard
      exerciseKey={getCurrentStep(session).exerciseKey}
      overline={t(
        phase === 'finished' ? 'session.unfinished.unsaved' : 'session.unfinished.resume',
      )}
      title={formatWorkoutName(workout, locale)}
      subtitle={t('session.position', { position: stepIndex + 1, total: workout.steps.length })}
      trailing={<Icon name="play-circle" size={44} color="accent" />}
      style={getTintStyle(colors.accent)}
      onPress={() => navigation.navigate('SessionPlayer')}
      testID="resume-session"
    />
  );
}
