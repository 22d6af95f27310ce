// The small and medium iOS widgets. The 'widget' directive turns the function into a string that the
// widget extension evaluates, so it can use only its parameters and the @expo/ui names imported here.
import { Circle, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  rotationEffect,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/** `props` is a result of selectWidgetContent, or {} for the system's placeholder. */
export default function HomeScreenWidget(props, environment) {
  'widget';
  const NOTICE_SYMBOLS = {
    onboarding: 'figure.walk.circle.fill',
    locked: 'lock.circle.fill',
    outdated: 'arrow.clockwise.circle.fill',
  };
  // A tinted home screen keeps only the alpha of each colour, so tracks and tiles are translucent.
  const TINT_ALPHA = '26';

  if (!props.palettes) {
    return <Image systemName="figure.walk" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const { day, notice, isRtl } = props;
  const palette = environment.colorScheme === 'light' ? props.palettes.light : props.palettes.dark;

  // The extension has no localization, so it is always laid out left to right.
  function orderForReading(elements) {
    return isRtl ? elements.reverse() : elements;
  }

  function renderText(text, { size, weight, color, maxLines }) {
    const modifiers = [
      font({ size, weight: weight ?? 'regular', design: 'rounded' }),
      foregroundStyle(palette[color ?? 'onSurface']),
      multilineTextAlignment('center'),
      lineLimit(maxLines ?? 1),
      minimumScaleFactor(0.6),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  // @expo/ui has no trim modifier, so an arc is the first dash of a dashed circle.
  function renderArc({ size, lineWidth }, fraction, content) {
    const circumference = Math.PI * (size - lineWidth);
    const dash = [circumference * Math.min(1, fraction), circumference];
    const modifiers = [
      foregroundStyle('clear'),
      strokeBorder({ content, shape: 'circle', style: { lineWidth, lineCap: 'round', dash } }),
      rotationEffect(-90),
      frame({ width: size, height: size }),
    ];
    return <Circle modifiers={modifiers} />;
  }

  function renderRing(geometry, { progress, colors, trackColor }) {
    const gradient = {
      type: 'linearGradient',
      colors,
      startPoint: { x: 1, y: 0.5 },
      endPoint: { x: 0, y: 0.5 },
    };
    return (
      <ZStack>
        {renderArc(geometry, 1, (trackColor ?? colors[1]) + TINT_ALPHA)}
        {progress > 0 && renderArc(geometry, progress, gradient)}
      </ZStack>
    );
  }

  function renderDayRings({ size, lineWidth }, centerElement) {
    return (
      <ZStack>
        {renderRing(
          { size, lineWidth },
          { progress: day.steps / day.stepGoal, colors: palette.stepsGradient },
        )}
        {renderRing(
          { size: size * 0.96 - 2 * lineWidth, lineWidth: lineWidth * 0.7 },
          { progress: day.walkingMinutes / day.minutesGoal, colors: palette.minutesGradient },
        )}
        {centerElement}
      </ZStack>
    );
  }

  function renderWeekday({ label, progress, goalMet, isRestDay, isToday }) {
    const colors = [palette.accent, palette.accent];
    return (
      <VStack key={label} spacing={3} modifiers={[frame({ maxWidth: Infinity })]}>
        <ZStack>
          {renderRing(
            { size: 26, lineWidth: 3.5 },
            { progress, colors, trackColor: palette.onSurfaceVariant },
          )}
          {goalMet && <Image systemName="checkmark" size={10} color={palette.accent} />}
          {!goalMet && isRestDay && (
            <Image systemName="cup.and.saucer.fill" size={9} color={palette.onSurfaceVariant} />
          )}
        </ZStack>
        {renderText(label, {
          size: 11,
          weight: isToday ? 'bold' : 'regular',
          color: isToday ? 'onSurface' : 'onSurfaceVariant',
        })}
      </VStack>
    );
  }

  function renderCounts() {
    return (
      <VStack alignment={isRtl ? 'trailing' : 'leading'} spacing={1}>
        {renderText(day.stepsText, { size: 28, weight: 'heavy' })}
        {renderText(day.stepGoalText, { size: 12, color: 'onSurfaceVariant' })}
        {renderText(day.minutesText, { size: 12, weight: 'bold', color: 'minutes' })}
      </VStack>
    );
  }

  function renderStreak() {
    const color = day.streak > 0 ? palette.streak : palette.onSurfaceVariant;
    const modifiers = [
      frame({ width: 66, height: 70 }),
      background(color + TINT_ALPHA),
      cornerRadius(14),
    ];
    return (
      <VStack spacing={1} modifiers={modifiers}>
        <Image systemName="flame.fill" size={20} color={color} />
        {renderText(day.streakText, { size: 12, weight: 'bold' })}
        {renderText(day.streakLabel, { size: 11, color: 'onSurfaceVariant' })}
      </VStack>
    );
  }

  function renderSmallLayout() {
    return renderDayRings(
      { size: 130, lineWidth: 10 },
      <VStack spacing={0} modifiers={[frame({ width: 74 })]}>
        {renderText(day.stepsText, { size: 26, weight: 'heavy' })}
        {renderText(day.stepGoalText, { size: 11, color: 'onSurfaceVariant' })}
      </VStack>,
    );
  }

  function renderMediumLayout() {
    const rings = renderDayRings(
      { size: 72, lineWidth: 9 },
      <Image systemName="figure.walk" size={20} color={palette.accent} />,
    );
    const spacer = <Spacer minLength={0} />;
    return (
      <VStack spacing={9} modifiers={[padding({ horizontal: 8 })]}>
        <HStack spacing={12} modifiers={[padding({ horizontal: 8 })]}>
          {orderForReading([rings, renderCounts(), spacer, renderStreak()])}
        </HStack>
        <HStack spacing={0}>{orderForReading(day.week.map(renderWeekday))}</HStack>
      </VStack>
    );
  }

  function renderNotice() {
    return (
      <VStack spacing={4} modifiers={[padding({ all: 12 })]}>
        <Image systemName={NOTICE_SYMBOLS[notice.kind]} size={40} color={palette.accent} />
        {renderText(notice.title, { size: 15, weight: 'bold' })}
        {renderText(notice.message, { size: 12, color: 'onSurfaceVariant', maxLines: 2 })}
      </VStack>
    );
  }

  const renderDay =
    environment.widgetFamily === 'systemSmall' ? renderSmallLayout : renderMediumLayout;
  // iOS 16 has no content margins and ignores containerBackground.
  const surface = environment.widgetContentMargins
    ? containerBackground(palette.surface, 'widget')
    : background(palette.surface);

  return (
    <ZStack
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        accessibilityElement('ignore'),
        accessibilityLabel(day ? day.spokenSummary : `${notice.title}. ${notice.message}`),
        widgetURL('mamsha://today'),
        surface,
      ]}
    >
      {day ? renderDay() : renderNotice()}
    </ZStack>
  );
}
