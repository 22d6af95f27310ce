// The daily average of a week, above its seven days.
import { useLocale } from '../../../context/LocaleContext';
import { CanvasText } from '../canvas';
import CardHeadline from './CardHeadline';
import WeekColumns from './WeekColumns';

export default function SevenDaysCard({ averageSteps, goalDayCount, days }) {
  const { t, formatNumber } = useLocale();

  return (
    <>
      <CardHeadline
        lead={t('stories.sevenDays.lead')}
        value={formatNumber(averageSteps)}
        unit={t('stories.units.steps', { count: averageSteps })}
      />
      <WeekColumns days={days} />
      <CanvasText size={18} weight="bold" align="center">
        {goalDayCount > 0
          ? t('stories.goalDays', { count: goalDayCount })
          : t('stories.sevenDays.noGoalDays')}
      </CanvasText>
    </>
  );
}
