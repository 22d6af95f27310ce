// A distance as a card shows it: without a decimal once it is long, and labelled if estimated.
const WHOLE_NUMBER_DISTANCE_M = 200000;

export function formatStoryDistance(locale, { distanceM, isDistanceEstimated }) {
  const label = locale.distanceUnit;
  return {
    value: locale.formatDistanceValue(distanceM, distanceM < WHOLE_NUMBER_DISTANCE_M ? 1 : 0),
    unit: isDistanceEstimated ? locale.t('common.estimated', { label }) : label,
  };
}
