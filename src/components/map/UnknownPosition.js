// Concentric rings at the centre of the grid until the first fix.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { Icon } from '../common';

const RING_SIZES = [200, 124, 48];

export default function UnknownPosition({ maxSize }) {
  const styles = useStyles(createStyles);

  return (
    <>
      {RING_SIZES.filter((size) => size <= maxSize).map((size) => (
        <View key={size} style={[styles.ring, { width: size, height: size }]} />
      ))}
      <Icon name="navigate" color="onSurfaceVariant" />
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: addOpacity(colors.onSurfaceVariant, 0.06),
    },
  });
