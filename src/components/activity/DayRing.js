// A day's progress toward its goal, around `children`. Only a partial ring mounts an SVG view.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import MiniRing from '../charts/MiniRing';

const RING_SIZE = 34;

export default function DayRing({ day: { steps, stepGoal, goalMet }, strokeWidth, children }) {
  const styles = useStyles(createStyles);

  if (goalMet || steps === 0) {
    return (
      <View style={[styles.ring, goalMet && styles.goalMet, { borderWidth: strokeWidth }]}>
        {children}
      </View>
    );
  }
  return (
    <MiniRing size={RING_SIZE} strokeWidth={strokeWidth} progress={steps / stepGoal}>
      {children}
    </MiniRing>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ring: {
      alignItems: 'center',
      justifyContent: 'center',
      width: RING_SIZE,
      height: RING_SIZE,
      borderRadius: radii.round,
      borderColor: colors.surfaceVariant,
    },
    goalMet: { borderColor: colors.accent, backgroundColor: addOpacity(colors.accent, 0.2) },
  });
