// An exercise's still on a rounded tile, or an icon without `exerciseKey`.
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { IconTile } from '../common';
import ExerciseStill from '../exercises/ExerciseStill';

export default function ExerciseThumbnail({ exerciseKey, size = 56, sex }) {
  const styles = useStyles(createStyles);
  if (!exerciseKey) return <IconTile icon="barbell" size={size} />;

  return (
    <View style={styles.tile}>
      <ExerciseStill exerciseKey={exerciseKey} size={size - 2 * spacing.xxs} sex={sex} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      padding: spacing.xxs,
      borderRadius: radii.tile,
      backgroundColor: colors.surfaceVariant,
      overflow: 'hidden',
    },
  });
