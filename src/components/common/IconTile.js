// An icon on a rounded square of its own hue.
import { StyleSheet, View } from 'react-native';
import { getTintStyle, sizes } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

export default function IconTile({ icon, color = 'accent', size = sizes.touchTarget }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.32 };

  return (
    <View style={[styles.tile, shape, getTintStyle(colors[color])]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
