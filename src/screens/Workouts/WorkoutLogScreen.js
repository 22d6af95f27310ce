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
import { useCustomWorkoutsQuery, useWorkoutLogsQuery } from '../../hooks/useWorkouts';

// The rows that fit below the totals on an 844-point screen.
const INITIAL_ROW_COUNT = 8;

function listRows(logs = []) {
  return groups(logs, (log) => log.date.slice(0, 7)).flatMap(([month, monthLogs]) => [
    { key: month, monthLogs },
    ...monthLogs.map((log) => ({ key: log.id, log })),
  ]);
}

function LogTotals({ logs }) {
  const locale = useLocale();
  const totalMin = toDisplayMinutes(sum(logs, (log) => log.activeSec));
  const totalKcal = sum(logs, (log) => log.kcal);
  const stats = [
    createStat('sessions', logs.length, locale),
    createStat('minutes', totalMin, locale),
    createStat('kcal', totalKcal, locale),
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
  const { data: customWorkouts } = useCustomWorkoutsQuery();
  const query = useWorkoutLogsQuery();
  const rows = useMemo(() => listRows(query.data), [query.data]);
  const [openLog, setOpenLog] = useState(null);
  const findWorkout = ({ workoutId }) =>
    findBundledWorkout(workoutId, language) ?? customWorkouts?.find(({ id }) => id === workoutId);

  function renderRow({ item: { log, monthLogs } }) {
    if (log) {
      const coverKey = findWorkout(log)?.coverExerciseKey;
      return <WorkoutLogCard log={log} coverExerciseKey={coverKey} onOpen={setOpenLog} />;
    }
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
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={rows.length > 0 ? <LogTotals logs={query.data} /> : null}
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
