// A horizontal, vertically centred layout. `gap` is a key of `spacing`.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

export default function Row({ gap = 'sm', isWrapping = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
