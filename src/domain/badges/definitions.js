// The bundled BadgeDef list. Badges of one kind are in ascending order of threshold, which is in
// kilometres for 'distance'.
import BADGES from '../../data/badges.json';

export function listBadges() {
  return BADGES;
}

export function listBadgesOfKind(kind) {
  return BADGES.filter((badge) => badge.kind === kind);
}

/** Returns undefined for an unknown `badgeKey`. */
export function getBadge(badgeKey) {
  return BADGES.find((badge) => badge.key === badgeKey);
}

export function getBadgeTitle(badgeKey, language) {
  const { titleAr, titleEn } = getBadge(badgeKey);
  return language === 'ar' ? titleAr : titleEn;
}

/** The id depends only on the badge and its Hijri year, so no sync or import can duplicate it. */
export function createAward(badgeKey, { date, value, hijriYear = null }) {
  const id = hijriYear === null ? badgeKey : `${badgeKey}-${hijriYear}`;
  return { id, badgeKey, hijriYear, date, value };
}
