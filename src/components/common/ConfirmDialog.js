// A question with a confirm and a cancel button. Mount it to show it. `children` go between the two
// buttons, which stay in view while a long question scrolls.
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import Button from './Button';
import Card from './Card';
import CenteredMessage from './CenteredMessage';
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
  const isNarrowScreen = useIsNarrowScreen();
  const guardProps = useDoubleTapGuard();

  return (
    <ModalLayer label={title} onClose={onCancel} style={styles.layer}>
      <Card style={styles.dialog}>
        <ScrollView persistentScrollbar bounces={false} contentContainerStyle={styles.question}>
          {!isNarrowScreen && (
            <IconTile icon={icon} color={isDestructive ? 'red' : 'accent'} size={56} />
          )}
          <CenteredMessage
            titleVariant={isNarrowScreen ? 'cardTitle' : 'heading'}
            title={title}
            message={message}
          />
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
            testID="dialog-confirm"
            {...guardProps}
          />
          {children}
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
            testID="dialog-cancel"
          />
        </View>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', padding: spacing.lg },
  dialog: { maxHeight: '90%', gap: spacing.lg, borderRadius: radii.sheet },
  question: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  actions: { gap: spacing.sm },
});
