// Every saved session, newest first and grouped by month.
import { groups, sum } from 'd3-array';
import { useMemo, useState } from 'react';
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
import { createStat } from '../../components/workouts/createStat';
import WorkoutLogCard from '../../components/workouts/WorkoutLogCard';
import WorkoutLogSheet from '../../components/workouts/WorkoutLogSheet';
import { useLocale } from '../../context/LocaleContext';
import { findBundledWorkout } from '../../domain/workouts/bundledWorkouts';
import { toDisplayMinutes } from '../../domain/workouts/steps';
import { useWorkoutLogsQuery } from '../../hooks/useWorkouts';

// The rows that fit below the totals on an 844-point screen.
const INITIAL_ROW_COUNT = 8;
const PAGE_SIZE = 40;

function listRows({ logs, monthlyTotals }) {
  return groups(logs, (log) => log.date.slice(0, 7)).flatMap(([month, monthLogs]) => [
    {
      key: month,
      month,
      logCount: monthlyTotals.find((totals) => totals.month === month)?.logCount,
    },
    ...monthLogs.map((log) => ({ key: log.id, log })),
  ]);
}

function LogTotals({ monthlyTotals }) {
  const locale = useLocale();
  const sumField = (fieldName) => sum(monthlyTotals, (totals) => totals[fieldName]);
  const stats = [
    createStat('sessions', sumField('logCount'), locale),
    createStat('minutes', toDisplayMinutes(sumField('activeSec')), locale),
    createStat('kcal', sumField('kcal'), locale),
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
  const { t, language, formatMonthYear } = useLocale();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useWorkoutLogsQuery(limit);
  const hasNextPage = query.data?.logs.length === limit;
  const rows = useMemo(() => (query.data ? listRows(query.data) : []), [query.data]);
  const [openLog, setOpenLog] = useState(null);
  const findWorkout = ({ workoutId }) =>
    findBundledWorkout(workoutId, language) ??
    query.data?.customWorkouts.find(({ id }) => id === workoutId);

  function renderRow({ item: { log, month, logCount } }) {
    if (log) {
      const coverKey = findWorkout(log)?.coverExerciseKey;
      return <WorkoutLogCard log={log} coverExerciseKey={coverKey} onOpen={setOpenLog} />;
    }
    return (
      <SectionHeader
        title={formatMonthYear(`${month}-01`)}
        detail={t('workouts.log.sessionCount', { count: logCount })}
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
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReachedThreshold={2}
        onEndReached={() => hasNextPage && setLimit(limit + PAGE_SIZE)}
        ListHeaderComponent={
          rows.length > 0 ? <LogTotals monthlyTotals={query.data.monthlyTotals} /> : null
        }
        ListEmptyComponent={emptyContent}
      />
      {openLog && (
        <WorkoutLogSheet
          log={openLog}
          workout={findWorkout(openLog)}
          onClose={() => setOpenLog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: 0 },
});
