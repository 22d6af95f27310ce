// Says which device records `metric`. It links to the settings because HealthKit reports a denied
// read as an empty one.
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSampleRefresh } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import MetricState from './MetricState';

export default function NoSamplesState({ metric }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const openSettings = useAction(useServices().adapters.healthStore.openSettings);
  const refresh = useAction(useSampleRefresh(metric).refreshSamples);

  return (
    <MetricState
      icon={metric === 'sleep' ? 'bed-outline' : 'watch-outline'}
      color={HEALTH_METRICS[metric].color}
      title={t(`health.${metric}.emptyTitle`)}
      message={t(`health.${metric}.emptyMessage`, { storeName })}
      actions={[
        { label: t('healthAccess.openHealthSettings'), onPress: openSettings.run },
        { label: t('common.retry'), onPress: refresh.run, isLoading: refresh.isPending },
      ]}
    />
  );
}
