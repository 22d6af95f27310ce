// Actual against planned weight, from the start of a plan to its projected end.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { getLaterDate } from '../../domain/dates';
import { getWeightUnitKg } from '../../domain/units';
import { downsampleDays } from '../../domain/weight/weightHistory';
import {
  calculatePlannedKg,
  calculateProjectedDate,
  compareWithPlan,
  listPlanDays,
} from '../../domain/weight/weightPlan';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useSettings } from '../../hooks/useSettings';
import { useWeightFormatters } from '../../hooks/useWeight';
import ChartLegend from '../charts/ChartLegend';
import LineChart from '../charts/LineChart';
import { Card, Chip } from '../common';
import ChartReadout from '../health/ChartReadout';
import TargetProgress from './TargetProgress';

const COMPARISON_COLORS = { ahead: 'green', onTrack: 'cyan', behind: 'amber' };

export default function PlanChartCard({ plan, days }) {
  const { t } = useLocale();
  const { formatRelativeDate } = useDateLabels();
  const { weightUnit, formatWeight, formatWeightValue } = useWeightFormatters();
  const unitKg = getWeightUnitKg(useSettings().units);
  const [selectedDate, setSelectedDate] = useState(null);

  const actualDays = downsampleDays(listPlanDays(plan, days));
  const lastDay = actualDays.at(-1);
  const shownDay = actualDays.find(({ date }) => date === selectedDate) ?? lastDay;
  const comparison = compareWithPlan(plan, shownDay);
  const projectedDate = calculateProjectedDate(plan);
  const plannedDays = [
    { date: plan.startDate, kg: plan.startKg },
    { date: projectedDate, kg: plan.targetKg },
  ];
  const toPoint = ({ date, kg }) => ({ date, value: kg / unitKg });
  const describeDay = ({ date, kg }) => ({
    date: formatRelativeDate(date),
    actual: formatWeight(kg),
    planned: formatWeight(calculatePlannedKg(plan, date)),
  });

  return (
    <Card>
      <ChartReadout
        variant="title"
        value={formatWeightValue(shownDay.kg)}
        unit={weightUnit}
        caption={t('weight.plan.plannedOnDate', describeDay(shownDay))}
        testID="plan-readout"
      >
        <Chip
          color={COMPARISON_COLORS[comparison]}
          label={t(`weight.plan.comparison.${comparison}`)}
        />
      </ChartReadout>
      <LineChart
        height={148}
        range={{ startDate: plan.startDate, endDate: getLaterDate(projectedDate, lastDay.date) }}
        series={[
          { points: actualDays.map(toPoint), color: 'cyan', hasArea: true },
          { points: plannedDays.map(toPoint), color: 'onSurfaceVariant', isDashed: true },
        ]}
        summary={t('weight.plan.chartSummary', describeDay(lastDay))}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        testID="plan-chart"
      />
      <ChartLegend
        items={[
          { label: t('weight.chart.actual'), color: 'cyan', shape: 'line' },
          { label: t('weight.chart.planned'), color: 'onSurfaceVariant', shape: 'dashes' },
        ]}
      />
      {plan.state === 'active' && <TargetProgress plan={plan} currentKg={lastDay.kg} />}
    </Card>
  );
}
