// A question with a confirm and a cancel button. Mount it to show it. `children` go between the two
// buttons.
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';
import ModalLayer from './ModalLayer';

export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useLocale();

  return (
    <ModalLayer label={title} onClose={onCancel} style={styles.layer}>
      <Card style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.question}>
            <IconTile icon={icon} color={isDestructive ? 'red' : 'accent'} size={56} />
            <AppText variant="heading" role="heading" align="center">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          </View>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
            testID="dialog-confirm"
          />
          {children}
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            testID="dialog-cancel"
          />
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: spacing.xl },
  dialog: { maxHeight: '90%', padding: 0, borderRadius: radii.sheet },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xl },
  question: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
});
