// Pause or resume, and stop. Stopping saves at once, except that a short walk is offered for discard.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useRecordingStart, useWalkStatus } from '../../hooks/useWalk';
import { Button, Row } from '../common';
import ShortWalkDialog from './ShortWalkDialog';

export default function WalkControls({ onDiscarded }) {
  const { t } = useLocale();
  const { walk } = useServices();
  const isPaused = useWalkStatus() === 'paused';
  const pauseGuardProps = useDoubleTapGuard(!isPaused);
  const resumeGuardProps = useDoubleTapGuard(isPaused);
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const resume = useRecordingStart();
  const stop = useAction(walk.stopWalk, { onSuccess: (isSaved) => setIsDiscardOffered(!isSaved) });
  const save = useAction(walk.saveWalk);
  const discard = useAction(walk.discardWalk, { onSuccess: onDiscarded });
  const isEnding = stop.isPending || save.isPending || discard.isPending;

  function answerOffer(action) {
    setIsDiscardOffered(false);
    action.run();
  }

  const toggleProps = isPaused
    ? { icon: 'play', label: t('walk.resume'), onPress: resume.run, testID: 'walk-resume' }
    : { icon: 'pause', label: t('walk.pause'), onPress: walk.pauseRecording, testID: 'walk-pause' };

  return (
    <Row gap="md">
      <Button
        isDisabled={isEnding}
        isLoading={resume.isPending}
        style={styles.toggle}
        {...(isPaused ? resumeGuardProps : pauseGuardProps)}
        {...toggleProps}
      />
      <Button
        variant="secondary"
        icon="stop"
        iconColor="red"
        label={t('walk.stop')}
        isDisabled={isEnding || resume.isPending}
        isLoading={isEnding}
        onPress={stop.run}
        style={styles.stop}
        testID="walk-stop"
      />
      {isDiscardOffered && (
        <ShortWalkDialog
          onDiscard={() => answerOffer(discard)}
          onSave={() => answerOffer(save)}
          onCancel={() => answerOffer(resume)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toggle: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.sm },
  stop: { flexGrow: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
