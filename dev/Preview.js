// The app in a phone-sized frame beside the control panel, or alone in a phone-sized window.
import { use, useLayoutEffect, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import App from '../App';
// The text style rules must exist before applyHostLocale overrides them.
import '../src/components/common/AppText';
import { LocaleContext } from '../src/context/LocaleContext';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { getLocale } from '../src/i18n';
import { applyHostLocale } from './host';
import ControlPanel from './panel/ControlPanel';

// host/preview.css repeats these dimensions.
const WIDE_WINDOW_MIN_WIDTH = 820;
const PANEL_LOCALE = getLocale({ ...DEFAULT_SETTINGS, language: 'en' });

export default function Preview({ previewPromise }) {
  const preview = use(previewPromise);
  const { settings } = preview.services;
  const locale = useStore(settings.store, settings.getLocale);
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useLayoutEffect(() => applyHostLocale(locale), [locale]);

  return (
    <View dir="ltr" style={[styles.window, isWide && styles.wideWindow]}>
      <View
        dir={locale.direction}
        lang={locale.language}
        testID="preview-app"
        style={isWide ? styles.phoneFrame : styles.window}
      >
        <App adapters={preview.adapters} />
      </View>
      {(isWide || isPanelOpen) && (
        <View lang="en" style={isWide ? styles.sidePanel : StyleSheet.absoluteFill}>
          <LocaleContext value={PANEL_LOCALE}>
            <ControlPanel preview={preview} />
          </LocaleContext>
        </View>
      )}
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Preview controls"
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <View style={styles.handleBar} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
  },
  phoneFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 36,
    overflow: 'hidden',
    boxShadow: '0 0 0 8px #222B37',
  },
  sidePanel: { width: 360, height: '100%', maxHeight: 844, borderRadius: 20, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    width: 14,
    height: 56,
    justifyContent: 'center',
  },
  handleBar: { width: 3, height: 36, borderRadius: 2, backgroundColor: '#A3AEBD55' },
});
