// A badge's medal. The silhouette tells the kind and the metal the tier. It is decorative, so its
// parent names the badge.
import { memo } from 'react';
import {
  LOCKED_MEDAL_COLORS,
  MEDAL_ENAMELS,
  MEDAL_HIGHLIGHT,
  MEDAL_METALS,
  MEDAL_SILHOUETTES,
} from '../../constants/medals';
import { useLocale } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { getBadge } from '../../domain/badges/definitions';
import { AppText, Icon } from '../common';
import MedalShape from './MedalShape';

function formatInscription({ kind, threshold }, hijriYear, locale) {
  switch (kind) {
    case 'record':
      return null;
    case 'seasonal':
      return hijriYear ? locale.formatDigits(hijriYear) : null;
    case 'daySteps':
      return locale.t('common.thousands', { count: threshold / 1000 });
    case 'distance':
      return locale.formatDistanceValue(threshold * 1000, 0);
    default:
      return locale.formatNumber(threshold);
  }
}

export function getMedalColors({ key, kind, tier }) {
  return {
    metal: MEDAL_METALS[tier],
    enamel: MEDAL_ENAMELS[kind === 'seasonal' ? key : kind],
    glyph: MEDAL_HIGHLIGHT,
  };
}

export default memo(function BadgeMedal({ badgeKey, size, isLocked = false, hijriYear }) {
  const badge = getBadge(badgeKey);
  const inscription = formatInscription(badge, hijriYear, useLocale());
  const lockedColors = LOCKED_MEDAL_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const { metal, enamel, glyph } = isLocked ? lockedColors : getMedalColors(badge);

  return (
    <MedalShape
      path={MEDAL_SILHOUETTES[badge.kind]}
      size={size}
      metal={metal}
      enamel={enamel}
      isMatte={isLocked}
    >
      <Icon
        name={badge.icon}
        size={size * (inscription ? 0.25 : 0.36)}
        style={{ color: glyph, marginTop: badge.kind === 'seasonal' ? size * 0.1 : 0 }}
      />
      {inscription && (
        <AppText
          weight="bold"
          align="center"
          isFixedSize
          style={{ color: glyph, fontSize: size * 0.16, lineHeight: size * 0.24 }}
        >
          {inscription}
        </AppText>
      )}
    </MedalShape>
  );
});
