// A day of 24 hours with today's active window and one mark per reminder.
import { StyleSheet, View } from 'react-native';
import { addOpacity, radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { getActiveHours, listWindowSlots } from '../../domain/reminders/slots';
import { useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { AppText } from '../common';

const AXIS_HOURS = [6, 12, 18];
const MARK_WIDTH = 4;

function toPercent(hours) {
  return `${(hours / 24) * 100}%`;
}

function getClockHours(slotMs) {
  const time = new Date(slotMs);
  return time.getHours() + time.getMinutes() / 60;
}

/** Returns [startHour, endHour] pairs: two for a window that crosses midnight. */
function splitAtMidnight({ startHour, endHour }) {
  if (endHour > startHour) return [[startHour, endHour]];
  return [
    [0, endHour],
    [startHour, 24],
  ];
}

export default function ReminderTimeline({ color }) {
  const { t, formatHour } = useLocale();
  const { colors } = useTheme();
  const { maxDelayMin } = useServices().adapters.notifier;
  const settings = useSettings();
  const today = useToday();
  const activeHours = getActiveHours(settings, today);
  const slots = listWindowSlots(today, { ...settings.reminder, ...activeHours }, maxDelayMin);

  return (
    <View style={styles.timeline}>
      <AppText variant="caption" weight="bold">
        {t('reminders.dailyCount', { count: slots.length })}
      </AppText>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
        {splitAtMidnight(activeHours).map(([startHour, endHour]) => (
          <View
            key={endHour}
            style={[
              styles.window,
              { start: toPercent(startHour), width: toPercent(endHour - startHour) },
              { backgroundColor: addOpacity(colors[color], 0.2) },
            ]}
          />
        ))}
        {slots.map((slotMs) => (
          <View
            key={slotMs}
            style={[
              styles.mark,
              { start: toPercent(getClockHours(slotMs)), backgroundColor: colors[color] },
            ]}
          />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="label"
            weight="regular"
            color="onSurfaceVariant"
            align="center"
            isFixedSize
            style={styles.axisLabel}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm },
  track: { height: 36, borderRadius: radii.small, overflow: 'hidden' },
  window: { position: 'absolute', top: 0, bottom: 0 },
  mark: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    width: MARK_WIDTH,
    borderRadius: radii.round,
  },
  axis: { flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: toPercent(6) },
});
