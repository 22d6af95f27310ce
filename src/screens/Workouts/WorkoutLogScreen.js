// Every saved session, newest first and grouped by month.
import { groups, sum } from 'd3-array';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  CardList,
  EmptyState,
  QueryContent,
  Screen,
  SectionHeader,
  StackHeader,
  StatRow,
} from '../../components/common';
import HealthWriteNotice from '../../components/healthWrites/HealthWriteNotice';
import CardListSkeleton from '../../components/workouts/CardListSkeleton';
import WorkoutLogCard from '../../components/workouts/WorkoutLogCard';
import { useLocale } from '../../context/LocaleContext';
import { useWorkoutLogsQuery } from '../../hooks/useWorkouts';

function listRows(logs = []) {
  return groups(logs, (log) => log.date.slice(0, 7)).flatMap(([month, monthLogs]) => [
    { key: month, monthLogs },
    ...monthLogs.map((log) => ({ key: log.id, log })),
  ]);
}

function LogTotals({ logs }) {
  const { t, formatNumber } = useLocale();
  const totalMinutes = sum(logs, (log) => log.activeSec) / 60;
  const totalKcal = sum(logs, (log) => log.kcal);
  const stats = [
    {
      icon: 'barbell',
      color: 'accent',
      value: formatNumber(logs.length),
      label: t('workouts.stats.sessions'),
    },
    {
      icon: 'time',
      color: 'minutes',
      value: formatNumber(totalMinutes),
      label: t('workouts.stats.minutes'),
    },
    { icon: 'flame', color: 'orange', value: formatNumber(totalKcal), label: t('common.kcalUnit') },
  ];

  return (
    <>
      <Card style={styles.totals}>
        <StatRow stats={stats} />
      </Card>
      <HealthWriteNotice />
    </>
  );
}

export default function WorkoutLogScreen({ navigation }) {
  const { t, formatMonthYear } = useLocale();
  const query = useWorkoutLogsQuery();
  const rows = useMemo(() => listRows(query.data), [query.data]);

  function renderRow({ item: { log, monthLogs } }) {
    if (log) return <WorkoutLogCard log={log} />;
    return (
      <SectionHeader
        title={formatMonthYear(monthLogs[0].date)}
        detail={t('workouts.log.sessionCount', { count: monthLogs.length })}
      />
    );
  }

  const emptyContent = (
    <QueryContent query={query} skeleton={<CardListSkeleton heroHeight={86} />}>
      {() => (
        <EmptyState
          icon="time"
          title={t('workouts.log.emptyTitle')}
          message={t('workouts.log.emptyMessage')}
          actionLabel={t('workouts.log.browse')}
          onAction={() =>
            navigation.popTo('Tabs', { screen: 'Workouts', params: { section: 'sessions' } })
          }
        />
      )}
    </QueryContent>
  );

  return (
    <Screen header={<StackHeader title={t('workouts.log.title')} />} isScrollable={false}>
      <CardList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={rows.length > 0 ? <LogTotals logs={query.data} /> : null}
        ListEmptyComponent={emptyContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: 0 },
});
