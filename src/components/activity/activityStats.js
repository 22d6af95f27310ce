// Columns of a StatRow for distance, energy and walking time. `locale` is the result of useLocale.

export function formatUnitLabel({ t }, label, isEstimated) {
  return isEstimated ? t('common.estimated', { label }) : label;
}

export function createDistanceStat(locale, { distanceM, isDistanceEstimated }) {
  return {
    icon: 'navigate',
    color: 'blue',
    value: locale.formatDistanceValue(distanceM),
    label: formatUnitLabel(locale, locale.distanceUnit, isDistanceEstimated),
  };
}

export function createEnergyStat(locale, { activeKcal, isActiveKcalEstimated }) {
  return {
    icon: 'flame',
    color: 'orange',
    value: locale.formatNumber(activeKcal),
    label: formatUnitLabel(locale, locale.t('common.kcalUnit'), isActiveKcalEstimated),
  };
}

export function createWalkingTimeStat({ t, formatNumber }, { walkingMinutes }) {
  return {
    icon: 'time',
    color: 'minutes',
    value: formatNumber(walkingMinutes),
    label: t('history.walkingMinutes', { count: walkingMinutes }),
  };
}
