// Builds the one snapshot that the widgets and the watch display. It contains no null, which iOS
// cannot store, and its keys equal those of targets/_shared/Snapshot.swift.
import { createTheme } from '../../constants/theme';
import { addDaysToDate, getWeekday, getWeekRange, listDates } from '../../domain/dates';
import { calculateProgress } from '../../domain/progress';
import { isolateText } from '../../i18n/bidi';

const NUMBER_LOCALES = { latn: 'en_US', arab: 'ar@numbers=arab' };

function buildPalette(themeOptions) {
  const { colors, ringGradients } = createTheme(themeOptions);
  return {
    surface: colors.surface,
    onSurface: colors.onSurface,
    onSurfaceVariant: colors.onSurfaceVariant,
    accent: colors.accent,
    minutes: colors.minutes,
    streak: colors.orange,
    stepsGradient: ringGradients.accent,
    minutesGradient: ringGradients.minutes,
  };
}

function buildWeek(displayDate, { locale, getDaySummary }) {
  return listDates(getWeekRange(displayDate)).map((date) => {
    const { steps, stepGoal, goalMet, isRestDay } = getDaySummary(date);
    return {
      label: locale.formatWeekday(getWeekday(date), 'abbreviated'),
      steps,
      progress: goalMet ? 1 : steps / stepGoal,
      goalMet,
      isRestDay,
      isToday: date === displayDate,
    };
  });
}

/** Returns what to display on `date`, assuming that no more steps are recorded before then. */
function buildDay(date, sources) {
  const { today, settings, locale, pastProgress, getDaySummary } = sources;
  const { t } = locale;
  const { steps, stepGoal, walkingMinutes, isWalkingMinutesEstimated } = getDaySummary(date);
  const { currentStreak } = calculateProgress(
    [getDaySummary(today)],
    { settings, today: date },
    pastProgress,
  );
  const minutesText = t('today.minutesProgress', {
    count: settings.minutesGoal,
    minutes: isWalkingMinutesEstimated
      ? t('today.approximately', { value: walkingMinutes })
      : walkingMinutes,
  });

  return {
    date,
    steps,
    stepGoal,
    walkingMinutes,
    minutesGoal: settings.minutesGoal,
    streak: currentStreak,
    stepsText: locale.formatNumber(steps),
    stepGoalText: t('today.stepGoal', { goal: stepGoal }),
    // These start with a digit, which a left-to-right widget would put on the wrong side in Arabic.
    minutesText: isolateText(minutesText),
    streakText: isolateText(t('common.days', { count: currentStreak })),
    streakLabel: t('widgets.streakLabel'),
    spokenSummary: t('common.joined', {
      first: t('today.ringsSummary', { steps, goal: stepGoal, minutes: minutesText }),
      second: t('today.streak', { count: currentStreak }),
    }),
    week: buildWeek(date, sources),
  };
}

/**
 * `sources` is { status, today, settings, locale, pastProgress, getDaySummary }, where `status` is
 * 'ready', 'onboarding', 'locked' or 'outdated'. A ready snapshot has `days` for today and
 * tomorrow, so midnight needs no JavaScript. `notice` is displayed on any date that `days` lacks.
 */
export function buildWidgetSnapshot(sources) {
  const { status, today, settings, locale } = sources;
  const { t } = locale;
  const { iconColor } = settings;
  const dates = status === 'ready' ? [today, addDaysToDate(today, 1)] : [];
  const noticeKind = status === 'ready' ? 'outdated' : status;

  return {
    date: today,
    isRtl: locale.isRtl,
    numberLocale: NUMBER_LOCALES[settings.numberingSystem],
    appearance: settings.appearance,
    palettes: {
      light: buildPalette({ isDark: false, iconColor }),
      dark: buildPalette({ isDark: true, iconColor }),
    },
    days: dates.map((date) => buildDay(date, sources)),
    notice: {
      kind: noticeKind,
      title: t(`widgets.notice.${noticeKind}.title`),
      message: t(`widgets.notice.${noticeKind}.message`),
    },
    watchLabels: {
      week: t('widgets.watch.week'),
      openPhone: t('widgets.watch.openPhone'),
      permissionTitle: t('healthAccess.notRequested.title'),
      permissionMessage: t('widgets.watch.permissionMessage'),
      permissionAction: t('common.continue'),
      phoneStepsNote: t('widgets.watch.phoneStepsNote'),
    },
  };
}
