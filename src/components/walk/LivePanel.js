// The panel during a walk: its status, its figures and its controls.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import {
  useLocationAccess,
  useLocationRequest,
  useWalkState,
  useWalkStatus,
} from '../../hooks/useWalk';
import { Chip, Notice } from '../common';
import LiveStats from './LiveStats';
import SignalChip from './SignalChip';
import WalkControls from './WalkControls';

function WalkStatus() {
  const { t } = useLocale();
  const isPaused = useWalkStatus() === 'paused';
  const wasInterrupted = useWalkState(({ walk }) => walk?.wasInterrupted);
  const { data: accessState = 'granted' } = useLocationAccess();
  const accessRequest = useLocationRequest(accessState);

  if (accessState !== 'granted') {
    return (
      <Notice
        icon="location-outline"
        color="amber"
        message={t('walk.access.lost')}
        actionLabel={accessRequest.label}
        onAction={accessRequest.run}
      />
    );
  }
  if (wasInterrupted) return <Notice color="amber" message={t('walk.interrupted')} />;
  return (
    <View style={styles.chip}>
      {isPaused ? <Chip icon="pause" color="amber" label={t('walk.paused')} /> : <SignalChip />}
    </View>
  );
}

export default function LivePanel({ onDiscarded }) {
  return (
    <>
      <ScrollView bounces={false}>
        <WalkStatus />
        <LiveStats />
      </ScrollView>
      <WalkControls onDiscarded={onDiscarded} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center' },
});
