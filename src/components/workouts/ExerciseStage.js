// The animation of an exercise on a lit card. `children` are drawn over it, and the
// remaining props are those of ExerciseAnimation.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from '../common';
import ExerciseAnimation from '../exercises/ExerciseAnimation';
import RadialTint from './RadialTint';

export default function ExerciseStage({ color = 'accent', style, children, ...animationProps }) {
  return (
    <Card latticeColor={color} style={style}>
      <RadialTint color={color} />
      <ExerciseAnimation {...animationProps} />
      <View style={styles.overlay}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, padding: spacing.md, alignItems: 'flex-start' },
});
