// The chart of the Weight screen with its choice of period.
import { useState } from 'react';
import { useLocale } from '../../context/LocaleContext';
import { chooseWeightPeriod, WEIGHT_PERIODS } from '../../domain/weight/weightHistory';
import { useToday } from '../../hooks/useClock';
import { Card, SegmentedControl } from '../common';
import WeightTrendChart from './WeightTrendChart';

export default function WeightTrendCard({ days }) {
  const { t, formatDigits } = useLocale();
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const defaultPeriod = chooseWeightPeriod(days, today);
  const period = selectedPeriod ?? defaultPeriod;
  // While every entry fits in a month, all periods draw the same chart.
  const hasPeriodChoice = defaultPeriod !== 'month';

  return (
    <Card>
      <WeightTrendChart
        key={`${period} ${days.length}`}
        days={days}
        period={period}
        height={168}
        readoutVariant="counter"
        testID="weight-trend"
      />
      {hasPeriodChoice && (
        <SegmentedControl
          options={WEIGHT_PERIODS.map((value) => ({
            value,
            label: formatDigits(t(`weight.periods.${value}`)),
            testID: `weight-period-${value}`,
          }))}
          value={period}
          onChange={setSelectedPeriod}
        />
      )}
    </Card>
  );
}
