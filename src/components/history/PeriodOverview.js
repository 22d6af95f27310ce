// The total, change, chart and other figures of the period that contains `date`.
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../context/LocaleContext';
import { getStepGoal } from '../../domain/goals';
import { usePeriodReport } from '../../hooks/usePeriodReport';
import { useSettings } from '../../hooks/useSettings';
import { formatPeriodChange } from '../../i18n/periodFormatters';
import { AppText, Card, Chip, EmptyState, Row } from '../common';
import PeriodChart from './PeriodChart';
import PeriodTotalsCard from './PeriodTotalsCard';

const CHANGE_ICONS = { '-1': 'arrow-down', 0: 'remove', 1: 'arrow-up' };

function Figure({ label, value, testID }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant="title" testID={testID}>
        {useLocale().formatNumber(value)}
      </AppText>
    </View>
  );
}

export default function PeriodOverview({ period, date, onOpenMonth }) {
  const locale = useLocale();
  const { t } = locale;
  const settings = useSettings();
  const report = usePeriodReport(period, date);
  const { statistics, change } = report;

  if (statistics.totalSteps === 0) {
    return (
      <Card>
        <EmptyState
          icon="footsteps"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
          testID="history-empty"
        />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Row isWrapping>
          <Figure
            label={t('history.totalSteps')}
            value={statistics.totalSteps}
            testID="history-total"
          />
          <Figure
            label={t('history.dailyAverage')}
            value={statistics.averageSteps}
            testID="history-average"
          />
        </Row>
        {change && (
          <Chip
            icon={CHANGE_ICONS[Math.sign(change.percent)]}
            color={change.percent > 0 ? 'accent' : undefined}
            label={formatPeriodChange(locale, period, change)}
            style={styles.change}
          />
        )}
        <PeriodChart
          key={`${period} ${report.range.startDate}`}
          period={period}
          report={report}
          stepGoal={getStepGoal(settings, date)}
          onOpenMonth={onOpenMonth}
        />
      </Card>
      <PeriodTotalsCard statistics={statistics} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%' },
  change: { alignSelf: 'flex-start' },
});
