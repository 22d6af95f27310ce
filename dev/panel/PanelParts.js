// The building blocks of the control panel.
import { StyleSheet, View } from 'react-native';
import { AppText, Row, Touchable } from '../../src/components/common';
import { radii, spacing } from '../../src/constants/theme';
import { useTheme } from '../../src/context/ThemeContext';

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" color="onSurfaceVariant" isFixedSize>
        {title}
      </AppText>
      <Row gap="xs" isWrapping>
        {children}
      </Row>
    </View>
  );
}

export function PanelButton({ label, isSelected = false, onPress }) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.surfaceVariant;

  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      <AppText variant="label" color={isSelected ? 'onAccent' : 'onSurface'} isFixedSize>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A section with one button per value. */
export function PanelChoice({ title, values, selectedValue, onSelect }) {
  return (
    <PanelSection title={title}>
      {values.map((value) => (
        <PanelButton
          key={value}
          label={value}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </PanelSection>
  );
}

export function PanelText({ children }) {
  return (
    <AppText variant="label" weight="regular" isFixedSize selectable style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  button: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.small },
  text: { width: '100%' },
});
