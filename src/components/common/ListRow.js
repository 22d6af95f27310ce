// A row inside a card: an icon tile or `leading`, the texts, then `value` and `trailing`. With
// onPress it is a button and `trailing` defaults to a chevron.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

export default function ListRow({
  icon,
  iconColor,
  leading = icon && <IconTile icon={icon} color={iconColor} size={40} />,
  title,
  titleColor,
  subtitle,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const label = [title, subtitle, value].filter(Boolean).join(', ');

  return (
    <Container style={styles.row} {...(onPress && { label, onPress })} {...containerProps}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText weight="bold" color={titleColor} style={styles.shrinkable}>
            {title}
          </AppText>
          {value && (
            <AppText color="onSurfaceVariant" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
