// The panel before a walk: the signal or an explainer, and Start.
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useLocationAccess, useRecordingStart } from '../../hooks/useWalk';
import { Button, QueryContent, SkeletonBlock } from '../common';
import LocationExplainer from './LocationExplainer';
import ReadyMessage from './ReadyMessage';

export default function ReadyPanel() {
  const { t } = useLocale();
  const accessQuery = useLocationAccess();
  const start = useRecordingStart();
  const isGranted = accessQuery.data === 'granted';

  const skeleton = (
    <>
      <SkeletonBlock width={120} height={26} radius="round" style={styles.centred} />
      <SkeletonBlock width={200} height={36} style={styles.centred} />
      <SkeletonBlock height={44} />
    </>
  );

  return (
    <>
      <QueryContent query={accessQuery} skeleton={skeleton}>
        {(accessState) =>
          isGranted ? <ReadyMessage /> : <LocationExplainer accessState={accessState} />
        }
      </QueryContent>
      <Button
        variant={isGranted ? 'primary' : 'secondary'}
        icon="play"
        label={t('walk.ready.start')}
        isDisabled={!isGranted}
        isLoading={start.isPending}
        onPress={start.run}
        testID="walk-start"
      />
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
