// Every badge in sections: a tile for each award, and a locked tile for a badge without one.
import { group } from 'd3-array';
import { memo, startTransition, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { listBadgesOfKind } from '../../domain/badges/definitions';
import { SectionHeader } from '../common';
import BadgeTile from './BadgeTile';

const KINDS_BY_SECTION = {
  consistency: ['streak', 'goalDays'],
  distance: ['distance', 'walks'],
  seasons: ['seasonal'],
  records: ['daySteps', 'record'],
  challenges: ['challenges'],
  workouts: ['workouts', 'plans'],
};
const SECTION_NAMES = Object.keys(KINDS_BY_SECTION);

const BadgeSection = memo(function BadgeSection({ name, awardsByKey, isDeferred }) {
  const { t } = useLocale();
  const badges = KINDS_BY_SECTION[name].flatMap(listBadgesOfKind);
  const earnedCount = badges.filter(({ key }) => awardsByKey.has(key)).length;
  const tiles = badges.flatMap(
    (badge) => awardsByKey.get(badge.key)?.map((award) => ({ badge, award })) ?? { badge },
  );

  return (
    <>
      <SectionHeader
        title={t(`badges.sections.${name}`)}
        detail={t('common.fraction', { value: earnedCount, target: badges.length })}
      />
      <View style={styles.tiles}>
        {tiles.map(({ badge, award }) => (
          <BadgeTile
            key={award?.id ?? badge.key}
            badge={badge}
            award={award}
            isDeferred={isDeferred}
          />
        ))}
      </View>
    </>
  );
});

export default function BadgeGrid({ awards }) {
  const awardsByKey = useMemo(() => group(awards, (award) => award.badgeKey), [awards]);
  const [drawnSectionCount, setDrawnSectionCount] = useState(1);

  // Only the first section fits on the screen. Each further one is drawn in its own background
  // render, because a single commit of every medal blocks scrolling.
  useEffect(() => {
    if (drawnSectionCount === SECTION_NAMES.length) return;
    startTransition(() => setDrawnSectionCount(drawnSectionCount + 1));
  }, [drawnSectionCount]);

  return SECTION_NAMES.map((name, index) => (
    <BadgeSection
      key={name}
      name={name}
      awardsByKey={awardsByKey}
      isDeferred={index >= drawnSectionCount}
    />
  ));
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
});
