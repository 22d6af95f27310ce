// The greeting, the Gregorian and Hijri date, and the header buttons.
import { getHijriDate } from '../../domain/hijri';
import { useLocale } from '../../context/LocaleContext';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useSettings } from '../../hooks/useSettings';
import { TabHeader } from '../common';

function getDayPeriod(hour) {
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export default function TodayHeader({ children }) {
  const { t, formatHijriDayMonth, formatWeekdayDate } = useLocale();
  const { hijriOffsetDays } = useSettings();
  const today = useToday();
  const hour = useCurrentMinute().getHours();

  return (
    <TabHeader
      title={t(`today.greeting.${getDayPeriod(hour)}`)}
      overline={t('common.joined', {
        first: formatWeekdayDate(today),
        second: formatHijriDayMonth(getHijriDate(today, hijriOffsetDays)),
      })}
    >
      {children}
    </TabHeader>
  );
}
