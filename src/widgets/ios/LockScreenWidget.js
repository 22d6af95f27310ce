// The circular, rectangular and inline iOS lock screen widgets, which the system colours. The
// 'widget' directive has the limits that HomeScreenWidget.js describes.
import { Gauge, HStack, Image, Label, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/** `props` is a result of selectWidgetContent, or {} for the system's placeholder. */
export default function LockScreenWidget(props, environment) {
  'widget';
  const NOTICE_SYMBOLS = {
    onboarding: 'figure.walk',
    locked: 'lock.fill',
    outdated: 'arrow.clockwise',
  };
  const { day, notice, isRtl } = props;
  const symbolName = notice ? NOTICE_SYMBOLS[notice.kind] : 'figure.walk';
  const symbol = <Image systemName={symbolName} size={20} />;
  const rootModifiers = [containerBackground('clear', 'widget'), widgetURL('mamsha://today')];

  if (!day && !notice) return <ZStack modifiers={rootModifiers}>{symbol}</ZStack>;

  rootModifiers.push(
    accessibilityElement('ignore'),
    accessibilityLabel(day ? day.spokenSummary : `${notice.title}. ${notice.message}`),
  );

  function renderText(text, size, weight) {
    const modifiers = [
      font({ size, weight, design: 'rounded' }),
      lineLimit(day ? 1 : 2),
      minimumScaleFactor(0.6),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  // expo-widgets does not draw the labels of a Gauge, so `centerElement` is stacked over it.
  function renderRing(centerElement) {
    const progress = day ? Math.min(1, day.steps / day.stepGoal) : 0;
    return (
      <ZStack>
        <Gauge value={progress} modifiers={[gaugeStyle('circularCapacity')]} />
        {centerElement}
      </ZStack>
    );
  }

  if (environment.widgetFamily === 'accessoryInline') {
    const title = day ? day.stepsText : notice.title;
    return <Label title={title} systemImage={symbolName} modifiers={rootModifiers} />;
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    const count = day && (
      <VStack spacing={0} modifiers={[frame({ width: 40 })]}>
        <Image systemName={symbolName} size={11} />
        {renderText(day.stepsText, 14, 'bold')}
      </VStack>
    );
    return <ZStack modifiers={rootModifiers}>{renderRing(count ?? symbol)}</ZStack>;
  }

  const ring = renderRing(symbol);
  const details = (
    <VStack alignment={isRtl ? 'trailing' : 'leading'} spacing={0}>
      {day ? renderText(day.stepsText, 22, 'heavy') : renderText(notice.title, 14, 'bold')}
      {day && renderText(day.stepGoalText, 12, 'regular')}
      {day && renderText(day.minutesText, 12, 'semibold')}
    </VStack>
  );
  return (
    <HStack spacing={6} modifiers={rootModifiers}>
      {isRtl ? [details, ring] : [ring, details]}
    </HStack>
  );
}
