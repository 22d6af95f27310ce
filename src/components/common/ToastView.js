// Draws the visible toast. A modal covers the root view, so ModalLayer draws a copy above itself.
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { VisibleToastContext } from '../../context/ToastContext';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function ToastView({ isCopy = false }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const toast = useContext(VisibleToastContext);
  if (!toast) return null;

  return (
    <Row
      role="alert"
      aria-hidden={isCopy}
      gap="md"
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Icon
        name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
        color={toast.isError ? 'red' : 'accent'}
      />
      <AppText weight="bold" style={styles.message}>
        {toast.message}
      </AppText>
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      start: spacing.lg,
      end: spacing.lg,
      padding: spacing.lg,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
  });
