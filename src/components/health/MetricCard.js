// The card of one health metric.
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { Card, CardHeader } from '../common';

export default function MetricCard({ metric, testID, children }) {
  const { t } = useLocale();
  const { icon, color } = HEALTH_METRICS[metric];

  return (
    <Card testID={testID}>
      <CardHeader icon={icon} iconColor={color} title={t(`health.${metric}.title`)} />
      {children}
    </Card>
  );
}
