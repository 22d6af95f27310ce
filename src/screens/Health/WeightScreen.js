// The weight chart, the plan and every entry.
import { useState } from 'react';
import { Button, CardList, Screen, SectionHeader, StackHeader } from '../../components/common';
import PlanLinkCard from '../../components/weight/PlanLinkCard';
import WeightEntryRow from '../../components/weight/WeightEntryRow';
import WeightGate from '../../components/weight/WeightGate';
import WeightHero from '../../components/weight/WeightHero';
import WeightSheet from '../../components/weight/WeightSheet';
import WeightTrendCard from '../../components/weight/WeightTrendCard';
import { useLocale } from '../../context/LocaleContext';
import { useAction } from '../../hooks/useAction';
import { useSampleRefresh, useWeightHistory } from '../../hooks/useHealth';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';

// The rows start below the chart and the plan, so few of them are in view.
const INITIAL_ROW_COUNT = 4;

function WeightOverview({ history: { days, entries } }) {
  const { t, formatNumber } = useLocale();
  const storeName = useHealthStoreName();

  if (entries.length === 0) {
    return (
      <>
        <WeightHero
          icon="scale"
          title={t('health.weight.emptyTitle')}
          message={t('health.weight.emptyMessage', { storeName })}
        />
        <PlanLinkCard />
      </>
    );
  }
  return (
    <>
      <WeightTrendCard days={days} />
      <PlanLinkCard currentKg={entries[0].kg} />
      <SectionHeader title={t('weight.entries')} detail={formatNumber(entries.length)} />
    </>
  );
}

export default function WeightScreen() {
  const { t } = useLocale();
  const entries = useWeightHistory().data?.entries ?? [];
  const refresh = useAction(useSampleRefresh('weight').refreshSamples);
  // null while closed, {} for a new weight and { storedEntry } for an edit.
  const [sheet, setSheet] = useState(null);

  const addButton = (
    <Button icon="add" label={t('weight.add')} onPress={() => setSheet({})} testID="weight-add" />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title={t('health.weight.title')} />}
      footer={addButton}
    >
      <CardList
        data={entries}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyExtractor={(entry) => entry.id}
        refreshing={refresh.isPending}
        onRefresh={refresh.run}
        ListHeaderComponent={
          <WeightGate>{(history) => <WeightOverview history={history} />}</WeightGate>
        }
        renderItem={({ item, index }) => (
          <WeightEntryRow
            entry={item}
            previousKg={entries[index + 1]?.kg}
            onEdit={() => setSheet({ storedEntry: item })}
          />
        )}
        testID="weight-list"
      />
      {sheet && <WeightSheet storedEntry={sheet.storedEntry} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
