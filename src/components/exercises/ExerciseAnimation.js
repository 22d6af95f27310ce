// The looping animation of an exercise, or its still under reduced motion. Decorative. It fills its
// parent, and the native player advances the frames without a React commit.
import { Image } from 'expo-image';
import LottieView from 'lottie-react-native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useExerciseIllustration } from './useExerciseIllustration';

export default function ExerciseAnimation({ exerciseKey, isPaused = false, isOtherSide, sex }) {
  const { imageAsset, animation, mirrorStyle } = useExerciseIllustration({
    exerciseKey,
    sex,
    isOtherSide,
  });
  const isMotionReduced = useReducedMotion();
  const playerRef = useRef(null);

  // autoPlay applies when a file loads; a later change of isPaused needs a command.
  useEffect(() => {
    if (isPaused) playerRef.current?.pause();
    else playerRef.current?.resume();
  }, [isPaused]);

  return (
    <View aria-hidden style={[styles.container, mirrorStyle]}>
      <View style={StyleSheet.absoluteFill}>
        {isMotionReduced ? (
          <Image
            source={imageAsset}
            contentFit="contain"
            accessibilityLabel=""
            style={styles.figure}
          />
        ) : (
          <LottieView
            key={exerciseKey}
            ref={playerRef}
            source={animation}
            autoPlay={!isPaused}
            loop
            style={styles.figure}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch' },
  figure: { flex: 1 },
});
