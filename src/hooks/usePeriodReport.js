// The figures of a History period.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { isDateInRange } from '../domain/dates';
import { addTodayToReport, buildPeriodReport } from '../domain/history/periodReport';
import { useActivityHistory } from './useActivity';

/** Live when the period contains today. A pedometer event reads no past day. */
export function usePeriodReport(period, date) {
  const pastDays = useActivityHistory((history) => history.pastDays);
  const today = useActivityHistory((history) => history.today);
  const report = useMemo(
    () => buildPeriodReport(pastDays, { period, date, today }),
    [pastDays, period, date, today],
  );
  const todaySummary = useStore(useServices().activity.todayStore, ({ summary }) =>
    isDateInRange(summary.date, report.range) ? summary : null,
  );
  return todaySummary ? addTodayToReport(report, todaySummary) : report;
}
