// A dialog or sheet over a scrim. iOS cannot present sibling Modals, and stays blocked after nested
// Modals unmount together. So render a dialog that opens from a sheet inside that sheet: it is then
// drawn as a further layer of the sheet's Modal.
import { createContext, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStyles } from '../../context/ThemeContext';
import { useTouchBlocker } from '../../context/TouchBlockerContext';
import { useCelebrationSuspension } from '../../hooks/useCelebrations';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import DirectionRoot from './DirectionRoot';
import ToastView from './ToastView';

// The Modal has no animationType, because iOS drops a presentation during an animated dismissal.
const FADE_IN_STYLE = { animationName: { from: { opacity: 0 } }, animationDuration: 200 };

// { depth, setNestedLayers } for a layer inside another one.
const NestingContext = createContext(null);

function Layer({ isCovered, onClose, style, children }) {
  const styles = useStyles(createStyles);
  const guardProps = useDoubleTapGuard();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      aria-hidden={isCovered}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, FADE_IN_STYLE]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={styles.scrim}
        {...guardProps}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <View style={[styles.content, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

function LayerStack({ rootLayer }) {
  const [nestedLayers, setNestedLayers] = useState({});
  const layers = [rootLayer, ...Object.values(nestedLayers).filter(Boolean)];
  const topLayer = layers.at(-1);
  // A celebration would be drawn under the modal.
  useCelebrationSuspension();
  const blockTouches = useTouchBlocker();
  useLayoutEffect(() => {
    return () => blockTouches();
  }, [blockTouches]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topLayer.label}
      onRequestClose={() => topLayer.onClose()}
    >
      <DirectionRoot>
        {layers.map((layer, index) => (
          <NestingContext key={index} value={{ depth: index + 1, setNestedLayers }}>
            <Layer {...layer} isCovered={layer !== topLayer} />
          </NestingContext>
        ))}
        <ToastView isCopy />
      </DirectionRoot>
    </Modal>
  );
}

function NestedLayer({ layer, depth, setNestedLayers }) {
  useLayoutEffect(() => {
    setNestedLayers((layers) => ({ ...layers, [depth]: layer }));
    return () => setNestedLayers((layers) => ({ ...layers, [depth]: null }));
  }, [layer, depth, setNestedLayers]);
  return null;
}

/** The props are `label`, `onClose`, `style` and `children`. */
export default function ModalLayer(layer) {
  const nesting = useContext(NestingContext);
  return nesting ? <NestedLayer layer={layer} {...nesting} /> : <LayerStack rootLayer={layer} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    content: { flex: 1, pointerEvents: 'box-none' },
  });
