// One column of a StatRow, whose label agrees with its rounded value.
const APPEARANCE_BY_UNIT = {
  sessions: { icon: 'barbell', color: 'accent' },
  exercises: { icon: 'barbell', color: 'accent' },
  minutes: { icon: 'time', color: 'minutes' },
  kcal: { icon: 'flame', color: 'orange' },
};

export function createStat(unit, value, { t, formatNumber }) {
  const count = Math.round(value);
  return {
    ...APPEARANCE_BY_UNIT[unit],
    value: formatNumber(count),
    label: t(`workouts.stats.${unit}`, { count }),
  };
}
