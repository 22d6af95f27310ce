// The key pose of an exercise in a square of `size` points. Decorative, with no background.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useExerciseIllustration } from './useExerciseIllustration';

export default function ExerciseStill({ exerciseKey, size, sex }) {
  const { imageAsset, mirrorStyle } = useExerciseIllustration({ exerciseKey, sex });

  return (
    <View aria-hidden style={[{ width: size, height: size }, mirrorStyle]}>
      <Image source={imageAsset} contentFit="contain" accessibilityLabel="" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
