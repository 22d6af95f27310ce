// One week of a plan: a strip of its seven days that expands to the list of its sessions.
import { sum } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTintStyle, radii, spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useStyles } from '../../context/ThemeContext';
import { DAYS_PER_WEEK } from '../../domain/workouts/enrollment';
import { getPlanWorkout } from '../../domain/workouts/plans';
import { estimateDurationMin } from '../../domain/workouts/steps';
import { AppText, Card, CardHeader, Divider, Icon, ListRow, Row, Touchable } from '../common';
import ExerciseThumbnail from '../workouts/ExerciseThumbnail';
import { formatWorkoutSize } from '../workouts/workoutText';

const DAY_NUMBERS = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index + 1);
const STATUS_ICONS = {
  completed: { name: 'checkmark-circle', size: 26, color: 'accent' },
  next: { name: 'play-circle-outline', size: 26, color: 'accent' },
  upcoming: { name: 'chevron-forward', size: 18, color: 'onSurfaceVariant' },
};

function DayMarker({ day, status = 'rest' }) {
  const styles = useStyles(createStyles);
  const { formatNumber } = useLocale();

  return (
    <View style={[styles.marker, styles[status]]}>
      {status === 'rest' && <Icon name="cafe-outline" size={16} color="onSurfaceVariant" />}
      {status === 'completed' && <Icon name="checkmark" size={18} color="onAccent" />}
      {(status === 'next' || status === 'upcoming') && (
        <AppText weight="bold" color={status === 'next' ? 'accent' : 'onSurface'} isFixedSize>
          {formatNumber(day)}
        </AppText>
      )}
    </View>
  );
}

/** `getDayStatus(planDay)` returns 'completed', 'next' or 'upcoming'. */
export default function PlanWeek({ plan, week, isCurrent, getDayStatus, onOpenDay }) {
  const styles = useStyles(createStyles);
  const locale = useLocale();
  const { t, language } = locale;
  const [isToggled, setIsToggled] = useState(false);
  const isExpanded = isCurrent !== isToggled;

  const sessions = plan.days
    .filter((planDay) => planDay.week === week)
    .map((planDay) => ({
      planDay,
      status: getDayStatus(planDay),
      workout: getPlanWorkout(plan, planDay, language),
    }));
  const title = t('workouts.plan.week', { week });
  const durationMin = sum(sessions, ({ workout }) => estimateDurationMin(workout.steps));
  const duration = t('common.minutes', { count: durationMin });
  const findStatus = (day) => sessions.find(({ planDay }) => planDay.day === day)?.status;

  return (
    <Card>
      <Touchable
        label={`${title}, ${duration}`}
        aria-expanded={isExpanded}
        onPress={() => setIsToggled(!isToggled)}
        style={styles.summary}
      >
        <CardHeader title={title}>
          <Row gap="xs">
            <AppText variant="caption" color="onSurfaceVariant">
              {duration}
            </AppText>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="onSurfaceVariant"
            />
          </Row>
        </CardHeader>
        <View style={styles.strip}>
          {DAY_NUMBERS.map((day) => (
            <DayMarker key={day} day={day} status={findStatus(day)} />
          ))}
        </View>
      </Touchable>
      {isExpanded && (
        <>
          <Divider />
          {sessions.map(({ planDay, status, workout }) => (
            <ListRow
              key={planDay.dayId}
              leading={<ExerciseThumbnail exerciseKey={workout.coverExerciseKey} sex={plan.sex} />}
              title={t('workouts.plan.day', { day: planDay.day, name: workout.name })}
              subtitle={formatWorkoutSize(workout.steps, locale)}
              trailing={<Icon {...STATUS_ICONS[status]} />}
              accessibilityHint={status === 'completed' ? t('workouts.plan.completed') : undefined}
              onPress={() => onOpenDay(planDay)}
              testID={`plan-day-${planDay.dayId}`}
            />
          ))}
          <AppText variant="caption" color="onSurfaceVariant">
            {t('workouts.plan.restDays')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    summary: { gap: spacing.md },
    strip: { flexDirection: 'row', justifyContent: 'space-between' },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 34,
      height: 34,
      borderRadius: radii.round,
    },
    rest: { borderWidth: 1, borderColor: colors.outline },
    upcoming: { backgroundColor: colors.surfaceVariant },
    next: { ...getTintStyle(colors.accent), borderWidth: 2, borderColor: colors.accent },
    completed: { backgroundColor: colors.accent },
  });
