// Sentences about a badge. `locale` is the result of useLocale.
import { getBadgeTitle } from '../../domain/badges/definitions';

export function formatBadgeCriteria({ key, kind, threshold }, { t, formatDistance }) {
  if (kind === 'distance') {
    return t('badges.criteria.distance', { distance: formatDistance(threshold * 1000, 0) });
  }
  return t(`badges.criteria.${kind === 'seasonal' ? key : kind}`, { count: threshold });
}

/** Returns the title, followed by the Hijri year of a seasonal award. */
export function formatAwardTitle({ badgeKey, hijriYear }, { language, formatDigits }) {
  const title = getBadgeTitle(badgeKey, language);
  return hijriYear ? `${title} ${formatDigits(hijriYear)}` : title;
}
