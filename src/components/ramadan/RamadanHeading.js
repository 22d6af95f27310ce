// The name of a Ramadan, with the days until it starts or the number of the current day.
import { useLocale } from '../../context/LocaleContext';
import { countDaysBetween } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../common';

/** The remaining props are those of ListRow. */
export default function RamadanHeading({ ramadan, ...rowProps }) {
  const { t, formatDigits } = useLocale();
  const dayIndex = countDaysBetween(ramadan.startDate, useToday());
  const dayCount = countDaysBetween(ramadan.startDate, ramadan.endDate) + 1;

  return (
    <ListRow
      icon="moon"
      iconColor="amber"
      title={t('ramadan.name', { year: formatDigits(ramadan.hijriYear) })}
      subtitle={
        dayIndex < 0
          ? t('ramadan.startsIn', { count: -dayIndex })
          : t('ramadan.dayNumber', { day: dayIndex + 1, total: dayCount })
      }
      {...rowProps}
    />
  );
}
