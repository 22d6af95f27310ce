// Sleep per night over a week or a month.
import { useState } from 'react';
import { isRecordedNight } from '../../domain/health/sleep';
import { useSleepNights } from '../../hooks/useHealth';
import DayCountControl from './DayCountControl';
import MetricCard from './MetricCard';
import MetricContent from './MetricContent';
import NoSamplesState from './NoSamplesState';
import SleepChart from './SleepChart';

const NIGHT_COUNTS = [7, 30];

export default function SleepCard() {
  const query = useSleepNights();
  const [nightCount, setNightCount] = useState(7);

  return (
    <MetricCard metric="sleep" testID="sleep-card">
      <MetricContent metric="sleep" query={query}>
        {(nights) =>
          nights.some(isRecordedNight) ? (
            <>
              <DayCountControl
                dayCounts={NIGHT_COUNTS}
                value={nightCount}
                onChange={setNightCount}
                testID="sleep-period"
              />
              <SleepChart key={nightCount} nights={nights.slice(-nightCount)} />
            </>
          ) : (
            <NoSamplesState metric="sleep" />
          )
        }
      </MetricContent>
    </MetricCard>
  );
}
