// The steps and walking-time rings of one day, with the counts inside.
import { StyleSheet, View } from 'react-native';
import { typography } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { useSettings } from '../../hooks/useSettings';
import ProgressRing from '../charts/ProgressRing';
import { AppText, Touchable } from '../common';

export const RINGS_SIZE = 232;

// Counts of five or more digits shrink to stay inside the inner ring.
function getCounterFontSize(steps) {
  return typography.counter.fontSize * Math.min(1, 4.2 / String(steps).length);
}

/** Test IDs are `<testIDPrefix>-rings`, `-steps` and `-walking-minutes`. */
export default function ActivityRings({ date, onPress, testIDPrefix }) {
  const { t, formatNumber } = useLocale();
  const { minutesGoal } = useSettings();
  const { steps, stepGoal, walkingMinutes, isWalkingMinutesEstimated } = useDaySummary(date);

  const minutes = t('today.minutesProgress', {
    count: minutesGoal,
    minutes: isWalkingMinutesEstimated
      ? t('today.approximately', { value: walkingMinutes })
      : walkingMinutes,
  });
  const label = t('today.ringsSummary', { steps, goal: stepGoal, minutes });
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { label, onPress, accessibilityHint: t('today.openDayDetail') }
    : { accessible: true, role: 'img', 'aria-label': label };

  return (
    <Container {...containerProps} testID={`${testIDPrefix}-rings`} style={styles.rings}>
      <ProgressRing size={RINGS_SIZE} strokeWidth={17} progress={steps / stepGoal} color="accent">
        <ProgressRing
          size={186}
          strokeWidth={12}
          progress={walkingMinutes / minutesGoal}
          color="minutes"
        >
          <AppText
            variant="counter"
            isFixedSize
            testID={`${testIDPrefix}-steps`}
            style={{ fontSize: getCounterFontSize(steps) }}
          >
            {formatNumber(steps)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" isFixedSize>
            {t('today.stepGoal', { goal: stepGoal })}
          </AppText>
          <AppText
            variant="caption"
            weight="bold"
            color="minutes"
            isFixedSize
            testID={`${testIDPrefix}-walking-minutes`}
          >
            {minutes}
          </AppText>
        </ProgressRing>
      </ProgressRing>
    </Container>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
});
