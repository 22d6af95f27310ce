// A bottom sheet sized to its content, with a pinned `footer`. Mount it to show it. While
// `isDirty`, closing asks first. `onOpen` is called once, when the opening animation ends.
import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useContext, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import DiscardDialog from './DiscardDialog';
import IconButton from './IconButton';
import ModalLayer from './ModalLayer';
import Row from './Row';

// footerComponent must keep its identity across renders, so its content arrives by context.
const FooterContext = createContext(null);

function SheetFooter(footerProps) {
  return <BottomSheetFooter {...footerProps}>{useContext(FooterContext)}</BottomSheetFooter>;
}

// Screen readers announce the library's background and handle as sliders with English labels.
function SheetBackground() {
  return <View style={useStyles(createStyles).background} />;
}

function SheetHandle() {
  return <View style={useStyles(createStyles).handle} />;
}

export default function Sheet({
  title,
  subtitle,
  footer,
  isDirty = false,
  onOpen,
  onClose,
  children,
}) {
  const styles = useStyles(createStyles);
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasOpenedRef = useRef(false);
  const requestClose = isDirty ? () => setIsConfirmingClose(true) : onClose;

  function handleIndexChange(index) {
    if (index !== 0 || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    onOpen?.();
  }

  const footerView = (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {footer}
    </View>
  );

  return (
    <ModalLayer label={title} onClose={requestClose}>
      <FooterContext value={footerView}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose={!isDirty}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          topInset={insets.top + spacing.lg}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          footerComponent={SheetFooter}
          onChange={handleIndexChange}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: footerHeight }]}>
              <Row style={styles.header}>
                <View style={styles.titles}>
                  <AppText variant="heading" role="heading">
                    {title}
                  </AppText>
                  {subtitle && <AppText color="onSurfaceVariant">{subtitle}</AppText>}
                </View>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={requestClose}
                  testID="sheet-close"
                />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
      {isConfirmingClose && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirmingClose(false)} />
      )}
    </ModalLayer>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: {
      position: 'absolute',
      inset: 0,
      borderTopStartRadius: radii.sheet,
      borderTopEndRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: radii.round,
      backgroundColor: colors.onSurfaceVariant,
      opacity: 0.4,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    header: { alignItems: 'flex-start' },
    titles: { flex: 1, alignSelf: 'center' },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
    },
  });
