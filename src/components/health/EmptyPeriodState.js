// Takes the place of a chart whose selected period has no value although a longer period has.
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { EmptyState } from '../common';

export default function EmptyPeriodState({ metric }) {
  const { t } = useLocale();

  return (
    <EmptyState
      icon="calendar-outline"
      color={HEALTH_METRICS[metric].color}
      title={t('health.emptyPeriod.title')}
      message={t('health.emptyPeriod.message')}
    />
  );
}
