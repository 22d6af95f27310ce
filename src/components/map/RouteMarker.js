// A marker on either map. `type` is 'start', 'distance' (with a `number`), 'finish' or 'position'.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { AppText, Icon } from '../common';

export default function RouteMarker({ type, number }) {
  const styles = useStyles(createStyles);
  const { formatNumber } = useLocale();
  const { colors, isDark } = useTheme();
  const borderColor = isDark ? colors.onSurface : colors.surface;

  return (
    <View testID={`route-marker-${type}`} style={[styles.circle, styles[type]]}>
      {type === 'distance' && (
        <AppText variant="label" weight="extraBold" color="background" align="center" isFixedSize>
          {formatNumber(number)}
        </AppText>
      )}
      {type === 'finish' && <Icon name="flag" size={12} color="onAccent" />}
      {type === 'position' && <View style={[styles.circle, styles.positionDot, { borderColor }]} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
    start: {
      width: 18,
      height: 18,
      borderWidth: 3,
      borderColor: colors.onSurface,
      backgroundColor: colors.background,
    },
    distance: { width: 22, height: 22, backgroundColor: colors.onSurface },
    finish: {
      width: 28,
      height: 28,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.accent,
    },
    position: { width: 48, height: 48, backgroundColor: addOpacity(colors.accent, 0.22) },
    positionDot: {
      width: 22,
      height: 22,
      borderWidth: 3,
      backgroundColor: colors.accent,
    },
  });
