// Pulses a content-shaped skeleton, and offers `onRetry` once loading is slow.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import Notice from './Notice';

const SLOW_LOADING_MS = 4000;
const PULSE_DURATION_MS = 900;

export default function LoadingState({ onRetry, children }) {
  const { t } = useLocale();
  const [isSlow, setIsSlow] = useState(false);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOADING_MS);
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <View style={styles.stack}>
      {isSlow && onRetry && (
        <Notice
          icon="time-outline"
          message={t('common.slowLoading')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      )}
      <Animated.View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={[styles.stack, pulseStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
