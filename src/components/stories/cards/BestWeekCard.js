// The week of a year with the most steps, above its seven days.
import { useLocale } from '../../../context/LocaleContext';
import { formatDateRange } from '../../../i18n/periodFormatters';
import { CanvasText } from '../canvas';
import CardHeadline from './CardHeadline';
import WeekColumns from './WeekColumns';

export default function BestWeekCard({ totalSteps, range, days }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;

  return (
    <>
      <CardHeadline
        lead={t('stories.bestWeek.lead')}
        value={formatNumber(totalSteps)}
        unit={t('stories.units.steps', { count: totalSteps })}
      />
      <WeekColumns days={days} />
      <CanvasText size={18} weight="bold" align="center">
        {formatDateRange(locale, range)}
      </CanvasText>
    </>
  );
}
