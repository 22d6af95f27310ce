// The cards of a Week Review, in order. `sources` is described in commonCards.js.
import { summarizeRange } from '../history/periodReport';
import { getPreviousPeriodRange } from '../history/periods';
import {
  buildBadgesCard,
  buildBestDayCard,
  buildDistanceCard,
  buildSummaryCard,
  buildWorkoutsCard,
  calculateClosingProgress,
} from './commonCards';

function buildTotalCard({ report, days, today }) {
  const previousWeek = summarizeRange(days, getPreviousPeriodRange('week', report.range));
  return {
    type: 'weekTotal',
    totalSteps: report.statistics.totalSteps,
    previousSteps: previousWeek.statistics.totalSteps,
    change: report.change,
    isInProgress: report.range.endDate >= today,
  };
}

function buildDaysCard({ report }) {
  return {
    type: 'sevenDays',
    averageSteps: Math.round(report.statistics.averageSteps),
    goalDayCount: report.statistics.goalDayCount,
    days: report.buckets.map(({ range, statistics }) => ({
      date: range.startDate,
      steps: statistics.totalSteps,
      goalMet: statistics.goalDayCount > 0,
    })),
  };
}

function buildStreakCard(sources) {
  const { report, days, challenges, today } = sources;
  const streak = calculateClosingProgress(sources).currentStreak;
  const row = challenges.find(
    ({ period, endDate }) => period === 'week' && endDate === report.range.endDate,
  );
  if (!row) return streak > 0 ? { type: 'weekStreak', streak, challenge: null } : null;

  // The stored progressSteps covers completed days only.
  const progressSteps =
    row.endDate < today ? row.progressSteps : summarizeRange(days, row).statistics.totalSteps;
  return { type: 'weekStreak', streak, challenge: { targetSteps: row.targetSteps, progressSteps } };
}

export function buildWeekCards(sources) {
  const activityCards = [buildWorkoutsCard(sources), buildBadgesCard(sources)];
  if (sources.report.statistics.totalSteps === 0) return activityCards.filter(Boolean);
  return [
    buildTotalCard(sources),
    buildDaysCard(sources),
    buildBestDayCard(sources),
    buildDistanceCard(sources),
    buildStreakCard(sources),
    ...activityCards,
    buildSummaryCard(sources),
  ].filter(Boolean);
}
