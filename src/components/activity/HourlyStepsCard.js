// The hourly bar chart of one day.
import { maxIndex } from 'd3-array';
import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { useDaySummary } from '../../hooks/useActivity';
import { useHourlySteps } from '../../hooks/useStepBuckets';
import BarChart from '../charts/BarChart';
import { AppText, Card, CardHeader, EmptyState, QueryContent, SkeletonBlock } from '../common';

const AXIS_HOURS = [3, 9, 15, 21];

function HourlyChart({ hourlySteps }) {
  const { t, formatHour } = useLocale();
  const [selectedHour, setSelectedHour] = useState(null);
  const busiestHour = maxIndex(hourlySteps);
  const shownHour = selectedHour ?? busiestHour;
  const formatSteps = (hour) => t('common.steps', { count: hourlySteps[hour] });

  return (
    <>
      <View accessible aria-live="polite" testID="hourly-readout">
        <AppText variant="heading">{formatSteps(shownHour)}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(
            selectedHour === null ? 'today.dayDetail.busiestHour' : 'today.dayDetail.selectedHour',
            { hour: formatHour(shownHour) },
          )}
        </AppText>
      </View>
      <BarChart
        height={140}
        bars={hourlySteps.map((steps, hour) => ({
          value: steps,
          label: t('common.labelledValue', { label: formatHour(hour), value: formatSteps(hour) }),
          axisLabel: AXIS_HOURS.includes(hour) && formatHour(hour),
        }))}
        summary={t('today.dayDetail.chartSummary', {
          hour: formatHour(busiestHour),
          steps: formatSteps(busiestHour),
        })}
        selectedIndex={selectedHour}
        onSelect={setSelectedHour}
      />
    </>
  );
}

export default function HourlyStepsCard({ date }) {
  const { t } = useLocale();
  const { query, hourlySteps } = useHourlySteps(date);
  const emptyReason = useDaySummary(date).steps === 0 ? 'noSteps' : 'noTiming';

  return (
    <Card>
      <CardHeader icon="bar-chart" title={t('today.dayDetail.hourly')} />
      <QueryContent query={query} skeleton={<SkeletonBlock height={220} />}>
        {() =>
          hourlySteps ? (
            <HourlyChart key={date} hourlySteps={hourlySteps} />
          ) : (
            <EmptyState
              icon="time-outline"
              title={t(`today.dayDetail.${emptyReason}.title`)}
              message={t(`today.dayDetail.${emptyReason}.message`)}
            />
          )
        }
      </QueryContent>
    </Card>
  );
}
