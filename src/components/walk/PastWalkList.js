// The saved walks under their totals, with a heading where a month begins.
import { max, sum } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { Card, CardList, SectionHeader, StatRow } from '../common';
import HealthWriteNotice from '../healthWrites/HealthWriteNotice';
import PastWalkRow from './PastWalkRow';

export default function PastWalkList({ walkLogs }) {
  const { t, distanceUnit: unit, formatDistanceValue, formatMonthYear, formatNumber } = useLocale();
  const distancesM = walkLogs.map((walkLog) => walkLog.distanceM);
  const totals = [
    {
      value: formatNumber(walkLogs.length),
      label: t('walk.past.count', { count: walkLogs.length }),
    },
    { value: formatDistanceValue(sum(distancesM)), label: t('walk.past.total', { unit }) },
    { value: formatDistanceValue(max(distancesM)), label: t('walk.past.longest', { unit }) },
  ];

  function renderWalk({ item: walkLog, index }) {
    const month = formatMonthYear(walkLog.date);
    const isFirstOfMonth = index === 0 || formatMonthYear(walkLogs[index - 1].date) !== month;
    return (
      <View style={styles.stack}>
        {isFirstOfMonth && <SectionHeader title={month} />}
        <PastWalkRow walkLog={walkLog} />
      </View>
    );
  }

  return (
    <CardList
      data={walkLogs}
      renderItem={renderWalk}
      ListHeaderComponent={
        <View style={styles.stack}>
          <Card latticeColor="accent">
            <StatRow stats={totals} />
          </Card>
          <HealthWriteNotice />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
});
