// A decorative Ionicons glyph. Chevrons and horizontal arrows mirror in Arabic.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow|play-skip)-(back|forward)/;

export default function Icon({ name, size = 20, color = 'onSurface', style }) {
  const { colors } = useTheme();
  const isMirrored = useLocale().isRtl && DIRECTIONAL_NAME_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
