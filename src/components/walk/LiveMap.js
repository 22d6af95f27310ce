// The map of the ready and the live screen, with the buttons above it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { sizes, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { fitRegion } from '../../domain/walk/mapRegion';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocationAccess, useWalkState, useWalkStatus } from '../../hooks/useWalk';
import { Chip, IconButton, Row } from '../common';
import RouteMap from '../map/RouteMap';

/** During a walk the position is filtered, so that a bad fix does not move the map. */
function selectPosition({ walk, polyline, latestFix }) {
  return walk ? (walk.track.smoothedFix ?? polyline.vertices.at(-1) ?? latestFix) : latestFix;
}

/** `coveredHeight` is the number of points at the bottom that the panel covers. */
export default function LiveMap({ coveredHeight }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const controlsTop = useSafeAreaInsets().top + spacing.md;
  const [controlsSize, handleControlsLayout] = useLayoutSize({ height: sizes.touchTarget });
  const status = useWalkStatus();
  const isActive = status !== 'idle';
  const isRecording = useLocationAccess().data === 'granted' && status === 'recording';
  const isNarrowScreen = useIsNarrowScreen();
  const noTilesKey =
    isRecording && !isNarrowScreen ? 'walk.map.unavailableWhileRecording' : 'walk.map.unavailable';
  // The camera shows the 'route', follows the 'position', or stays where it was 'panned'.
  const [cameraMode, setCameraMode] = useState('route');
  const isFollowing = cameraMode === 'position';
  const polyline = useWalkState((state) => state.polyline);
  const position = useWalkState(selectPosition);
  const isPositionConnected = useWalkState(({ walk }) => walk?.track.hasMoved ?? false);
  const region = useWalkState(
    useShallow((state) =>
      fitRegion(isFollowing ? null : state.polyline.bounds, selectPosition(state)),
    ),
  );

  const renderControls = (tileSwitch) => (
    <Row onLayout={handleControlsLayout} style={[styles.controls, { top: controlsTop }]}>
      <IconButton
        icon="chevron-down"
        label={t(isActive ? 'walk.minimize' : 'common.close')}
        onPress={navigation.goBack}
        testID="walk-close"
      />
      <View style={styles.status}>
        {!tileSwitch && <Chip icon="cloud-offline-outline" label={t(noTilesKey)} />}
      </View>
      {tileSwitch}
      {isActive ? (
        <IconButton
          icon={isFollowing ? 'scan-outline' : 'locate-outline'}
          label={t(isFollowing ? 'walk.map.showRoute' : 'walk.map.followPosition')}
          onPress={() => setCameraMode(isFollowing ? 'route' : 'position')}
          testID="walk-camera"
        />
      ) : (
        <IconButton
          icon="time-outline"
          label={t('walk.past.title')}
          onPress={() => navigation.navigate('PastWalks', undefined, { pop: true })}
          testID="walk-open-past"
        />
      )}
    </Row>
  );

  return (
    <RouteMap
      polyline={polyline}
      region={region}
      position={position}
      isPositionConnected={isPositionConnected}
      padding={{ top: controlsTop + controlsSize.height, bottom: coveredHeight + spacing.lg }}
      isPanned={cameraMode === 'panned'}
      onPan={isActive ? () => setCameraMode('panned') : undefined}
      renderControls={renderControls}
    />
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', start: spacing.lg, end: spacing.lg },
  status: { flex: 1, alignItems: 'center' },
});
