// The animation of an exercise on a lit card. `children` are chips over its top corner, and the
// remaining props are those of ExerciseAnimation.
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card, Row } from '../common';
import ExerciseAnimation from '../exercises/ExerciseAnimation';
import RadialTint from './RadialTint';

export default function ExerciseStage({ color = 'accent', style, children, ...animationProps }) {
  return (
    <Card latticeColor={color} style={style}>
      <RadialTint color={color} />
      <ExerciseAnimation {...animationProps} />
      <Row isWrapping style={styles.chips}>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.md,
    end: spacing.md,
    justifyContent: 'space-between',
  },
});
