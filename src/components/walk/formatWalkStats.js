// The StatRow entries that the live screen and the summary share.
import { calculatePaceSec } from '../../domain/walk/walkLog';

const NO_VALUE = '–';

/** Returns { duration, pace, steps } for `totals`, which has the fields of a WalkLog. */
export function formatWalkStats(totals, { t, formatDuration, formatNumber }, units) {
  const paceSec = calculatePaceSec(totals, units);
  const stepsLabel = t('walk.stats.steps');
  return {
    duration: {
      value: formatDuration(totals.activeSec),
      label: t('walk.stats.duration'),
      testID: 'walk-duration',
    },
    pace: {
      value: paceSec === null ? NO_VALUE : formatDuration(paceSec),
      label: t(`walk.stats.pace.${units}`),
      testID: 'walk-pace',
    },
    steps: {
      value: formatNumber(totals.steps),
      label: totals.areStepsEstimated ? t('common.estimated', { label: stepsLabel }) : stepsLabel,
      testID: 'walk-steps',
    },
  };
}
