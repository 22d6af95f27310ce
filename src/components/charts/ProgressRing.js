// A large ring that fills clockwise with a spring and overlaps itself past 100%. It animates on the
// UI thread, without React commits.
import { memo, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const SPRING_CONFIG = { duration: 700, dampingRatio: 1 };
const CAP_SHADOW_OFFSET = 3;

// Its props change only at 0% and 100%, so other progress values do not render the drawing again.
const RingDrawing = memo(function RingDrawing({
  size,
  strokeWidth,
  color,
  animatedProgress,
  isStarted,
  isFull,
}) {
  const { colors, ringGradients } = useTheme();
  const [topColor, bottomColor] = ringGradients[color];
  const gradientId = useId();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth };

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - Math.min(1, animatedProgress.get())),
  }));
  // Past 100%, the full ring turns, so that its end cap travels over its own start.
  const overflowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.max(0, animatedProgress.get() - 1) * 360}deg` }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, overflowStyle]}>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id={gradientId} x1={1} y1={0} x2={0} y2={0}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Circle {...circleProps} stroke={bottomColor} strokeOpacity={0.15} />
        {isStarted && (
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={`url(#${gradientId})`}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
        {isFull && (
          <>
            <Circle
              cx={center + CAP_SHADOW_OFFSET}
              cy={strokeWidth / 2}
              r={strokeWidth / 2}
              fill={colors.scrim}
              opacity={0.5}
            />
            <Circle cx={center} cy={strokeWidth / 2} r={strokeWidth / 2} fill={topColor} />
          </>
        )}
      </Svg>
    </Animated.View>
  );
});

/** `progress` is a fraction of the goal and `color` is 'accent' or 'minutes'. */
export default function ProgressRing({ size, strokeWidth, progress, color, children }) {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withSpring(progress, SPRING_CONFIG));
  }, [animatedProgress, progress]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <RingDrawing
        size={size}
        strokeWidth={strokeWidth}
        color={color}
        animatedProgress={animatedProgress}
        isStarted={progress > 0}
        isFull={progress >= 1}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
