// A distance as a card shows it: without a decimal once it is long, and labelled if estimated.
import { formatUnitLabel } from '../../activity/activityStats';

const WHOLE_NUMBER_DISTANCE_M = 200000;

export function formatStoryDistance(locale, { distanceM, isDistanceEstimated }) {
  return {
    value: locale.formatDistanceValue(distanceM, distanceM < WHOLE_NUMBER_DISTANCE_M ? 1 : 0),
    unit: formatUnitLabel(locale, locale.distanceUnit, isDistanceEstimated),
  };
}
