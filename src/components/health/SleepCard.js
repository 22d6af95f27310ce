// Sleep per night over 7 or 30 days.
import { isRecordedNight } from '../../domain/health/sleep';
import { useSleepNights } from '../../hooks/useHealth';
import DailyMetricCard from './DailyMetricCard';
import SleepChart from './SleepChart';

export default function SleepCard() {
  const query = useSleepNights();

  return (
    <DailyMetricCard
      metric="sleep"
      query={query}
      hasValue={isRecordedNight}
      dayCounts={[7, 30]}
      initialDayCount={7}
      Chart={SleepChart}
      testIDPrefix="sleep"
    />
  );
}
