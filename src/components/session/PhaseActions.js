// The last row of the player: what comes next during an exercise, or the buttons of a countdown.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { getCurrentStep, REST_EXTENSION_SEC } from '../../domain/session/stateMachine';
import { getExerciseName } from '../../domain/workouts/exercises';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { Button, Card, Chip, ListRow, Row } from '../common';
import ThumbnailCard from '../workouts/ThumbnailCard';
import { formatStepAmount } from '../workouts/workoutText';

function NextStepCard({ session, onOpenExercise, ...cardProps }) {
  const locale = useLocale();
  const { t, language } = locale;
  const isNarrowScreen = useIsNarrowScreen();
  const { restSec } = getCurrentStep(session);
  const nextStep = session.workout.steps[session.stepIndex + 1];

  if (!nextStep) {
    return (
      <Card style={styles.lastStep}>
        <ListRow icon="flag" title={t('session.lastStep')} />
      </Card>
    );
  }
  return (
    <ThumbnailCard
      exerciseKey={nextStep.exerciseKey}
      thumbnailSize={52}
      overline={t(restSec > 0 ? 'session.nextAfterRest' : 'session.next', { restSec })}
      title={getExerciseName(nextStep.exerciseKey, language)}
      chip={!isNarrowScreen && <Chip label={formatStepAmount(nextStep, locale)} />}
      trailing={null}
      accessibilityHint={formatStepAmount(nextStep, locale)}
      onPress={() => onOpenExercise(nextStep.exerciseKey)}
      {...cardProps}
    />
  );
}

export default function PhaseActions({ session, onOpenExercise }) {
  const { t } = useLocale();
  const { extendRest, skipPhase } = useServices().session;
  const guardProps = useDoubleTapGuard();

  if (session.phase === 'exercise') {
    return <NextStepCard session={session} onOpenExercise={onOpenExercise} {...guardProps} />;
  }
  if (session.phase === 'ready') {
    return (
      <Button
        variant="secondary"
        label={t('session.startNow')}
        onPress={skipPhase}
        {...guardProps}
      />
    );
  }
  return (
    <Row>
      <Button
        variant="secondary"
        label={t('session.extendRest', { seconds: REST_EXTENSION_SEC })}
        onPress={extendRest}
        style={styles.restButton}
        testID="rest-extend"
      />
      <Button
        variant="secondary"
        label={t('session.skipRest')}
        onPress={skipPhase}
        style={styles.restButton}
        testID="rest-skip"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  lastStep: { padding: spacing.md },
  restButton: { flexGrow: 1, flexShrink: 1 },
});
