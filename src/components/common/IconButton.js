// A round button with an icon. `label` is what screen readers announce.
import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  size = sizes.touchTarget,
  isPrimary = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const backgroundColor = isPrimary ? colors.accent : colors.surfaceVariant;

  return (
    <Touchable
      style={[styles.button, { width: size, height: size, backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.48)}
        color={isPrimary ? 'onAccent' : 'onSurface'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
