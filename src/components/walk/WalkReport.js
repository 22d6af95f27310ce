// The figures of a saved walk: totals, signal gaps and splits.
import { useLocale } from '../../context/LocaleContext';
import { useSettings } from '../../hooks/useSettings';
import { Card, Divider, Notice, StatRow } from '../common';
import DistanceReadout from './DistanceReadout';
import { formatWalkStats } from './formatWalkStats';
import SplitsCard from './SplitsCard';

/** `children` go between the totals and the splits. */
export default function WalkReport({ walkLog, children }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const { duration, pace, steps } = formatWalkStats(walkLog, locale, useSettings().units);
  const energy = {
    value: formatNumber(walkLog.kcal),
    label: t('common.estimated', { label: t('common.kcalUnit') }),
    testID: 'walk-kcal',
  };
  const gapDuration = t('walk.minutes', { count: Math.round(walkLog.gapSec / 60) });

  return (
    <>
      <Card latticeColor="accent">
        <DistanceReadout distanceM={walkLog.distanceM} variant="counter" testID="walk-distance" />
        <StatRow
          stats={[
            { ...duration, icon: 'time', color: 'minutes' },
            { ...pace, icon: 'speedometer', color: 'blue' },
          ]}
        />
        <Divider />
        <StatRow
          stats={[
            { ...steps, icon: 'footsteps', color: 'accent' },
            { ...energy, icon: 'flame', color: 'orange' },
          ]}
        />
      </Card>
      {walkLog.gapSec > 0 && (
        <Notice
          icon="cellular-outline"
          color="amber"
          message={t('walk.gap', { duration: gapDuration })}
          testID="walk-gap"
        />
      )}
      {children}
      <SplitsCard walkLog={walkLog} />
    </>
  );
}
