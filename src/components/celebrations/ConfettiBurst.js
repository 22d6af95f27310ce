// A Lottie burst from the centre of its parent. Its last frame is empty, and that is what reduced
// motion shows.
import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const BURST_SIZE = 560;
const SOURCE_BY_NAME = {
  badge: require('../../../assets/animations/badge.lottie'),
  goal: require('../../../assets/animations/goal.lottie'),
  level: require('../../../assets/animations/level.lottie'),
};

export default function ConfettiBurst({ name }) {
  if (useReducedMotion()) return null;

  return (
    <View aria-hidden style={styles.burst} testID="confetti-burst">
      <LottieView source={SOURCE_BY_NAME[name]} autoPlay loop={false} style={styles.animation} />
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { position: 'absolute', width: BURST_SIZE, height: BURST_SIZE, pointerEvents: 'none' },
  animation: { flex: 1 },
});
