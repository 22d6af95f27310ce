// Says which device records `metric`. It links to the settings because HealthKit reports a denied
// read as an empty one.
import { StyleSheet, View } from 'react-native';
import { HEALTH_METRICS } from '../../constants/healthMetrics';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSampleRefresh } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { Button, EmptyState, Row } from '../common';

export default function NoSamplesState({ metric }) {
  const { t } = useLocale();
  const storeName = useHealthStoreName();
  const openSettings = useAction(useServices().adapters.healthStore.openSettings);
  const refresh = useAction(useSampleRefresh(metric).refreshSamples);

  return (
    <View>
      <EmptyState
        icon={metric === 'sleep' ? 'bed-outline' : 'watch-outline'}
        color={HEALTH_METRICS[metric].color}
        title={t(`health.${metric}.emptyTitle`)}
        message={t(`health.${metric}.emptyMessage`, { storeName })}
      />
      <Row isWrapping style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label={t('healthAccess.openHealthSettings')}
          onPress={openSettings.run}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('common.retry')}
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center' },
});
