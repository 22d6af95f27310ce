// The Health tab: smart notes, then resting heart rate, sleep and weight.
import { useState } from 'react';
import { Button, DeferredContent, Screen, TabHeader } from '../../components/common';
import HeartRateCard from '../../components/health/HeartRateCard';
import LockedHealthState from '../../components/health/LockedHealthState';
import SleepCard from '../../components/health/SleepCard';
import SmartNotes from '../../components/health/SmartNotes';
import WeightSummaryCard from '../../components/health/WeightSummaryCard';
import WeightSheet from '../../components/weight/WeightSheet';
import { useLocale } from '../../context/LocaleContext';
import { useServices } from '../../context/ServicesContext';
import { useActivityState } from '../../hooks/useActivity';
import { useSampleRefresh } from '../../hooks/useHealth';

export default function HealthScreen({ navigation }) {
  const { t } = useLocale();
  const { activity } = useServices();
  const { refreshSamples } = useSampleRefresh();
  const isLocked = useActivityState() === 'locked';
  const [isAddingWeight, setIsAddingWeight] = useState(false);
  const handleRefresh = () => Promise.all([activity.refreshActivity(), refreshSamples()]);

  const header = (
    <TabHeader title={t('common.tabs.health')}>
      <Button
        isCompact
        variant="secondary"
        icon="scale-outline"
        label={t('health.weight.title')}
        onPress={() => navigation.navigate('Weight')}
        testID="open-weight"
      />
    </TabHeader>
  );

  return (
    <Screen header={header} onRefresh={handleRefresh}>
      {isLocked ? (
        <LockedHealthState testID="health-locked" />
      ) : (
        <>
          <SmartNotes />
          <HeartRateCard />
          <DeferredContent>
            <SleepCard />
            <WeightSummaryCard onAddWeight={() => setIsAddingWeight(true)} />
          </DeferredContent>
        </>
      )}
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </Screen>
  );
}
