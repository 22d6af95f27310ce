// The scrim under a dialog or sheet. iOS cannot present two sibling modals, so a dialog that opens
// from a sheet is rendered inside that sheet.
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../context/ThemeContext';
import { useCelebrationSuspension } from '../../hooks/useCelebrations';
import DirectionRoot from './DirectionRoot';
import ToastView from './ToastView';

export default function ModalLayer({ label, onClose, style, children }) {
  const styles = useStyles(createStyles);
  // A celebration would be drawn under the modal.
  useCelebrationSuspension();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <DirectionRoot>
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <View style={[styles.content, style]}>{children}</View>
        </KeyboardAvoidingView>
        <ToastView isCopy />
      </DirectionRoot>
    </Modal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    content: { flex: 1, pointerEvents: 'box-none' },
  });
