// The cards of a Year Story, in order. `sources` is described in commonCards.js.
import { greatest, group, mean, sum } from 'd3-array';
import { getWeekday, getWeekRange, isDateInRange, listDates } from '../dates';
import { addTodayToSummary, selectRecordedDays, summarizeRange } from '../history/periodReport';
import { advanceStreak, calculateLevel, isCountedDate } from '../progress';
import { listRamadansOfYear } from '../ramadan/ramadanCalendar';
import {
  buildBadgesCard,
  buildBestDayCard,
  buildDistanceCard,
  buildSummaryCard,
  buildWorkoutsCard,
  calculateClosingProgress,
} from './commonCards';

function buildTotalCard({ report, yearDays, ramadans }) {
  return {
    type: 'yearTotal',
    totalSteps: report.statistics.totalSteps,
    averageSteps: Math.round(report.statistics.averageSteps),
    days: yearDays.map(({ date, steps, goalMet }) => ({
      steps,
      goalMet,
      isRamadan: ramadans.some((ramadan) => isDateInRange(date, ramadan)),
    })),
  };
}

function buildBestMonthCard({ report }) {
  const months = report.buckets.map(({ range, statistics }) => ({
    date: range.startDate,
    steps: statistics.totalSteps,
  }));
  return { type: 'bestMonth', months, bestMonth: greatest(months, (month) => month.steps) };
}

// A week that crosses New Year counts only its days within the year.
function buildBestWeekCard({ yearDays }) {
  const sumSteps = (days) => sum(days, (day) => day.steps);
  const daysByWeek = group(yearDays, ({ date }) => getWeekRange(date).startDate);
  const weekDays = greatest(daysByWeek.values(), sumSteps);
  const range = { startDate: weekDays[0].date, endDate: weekDays.at(-1).date };
  return {
    type: 'bestWeek',
    totalSteps: sumSteps(weekDays),
    range,
    days: listDates(getWeekRange(range.startDate)).map(
      (date) => weekDays.find((day) => day.date === date) ?? { date, steps: 0, goalMet: false },
    ),
  };
}

// Every weekday needs a completed day before the weekdays can be compared.
function buildBestWeekdayCard({ yearDays, today }) {
  const completedDays = yearDays.filter(({ date }) => date < today);
  if (completedDays.length < 7) return null;
  const weekdays = listDates(getWeekRange(today))
    .map(getWeekday)
    .map((weekday) => {
      const matchingDays = completedDays.filter(({ date }) => getWeekday(date) === weekday);
      return { weekday, averageSteps: Math.round(mean(matchingDays, (day) => day.steps)) };
    });
  const bestWeekday = greatest(weekdays, ({ averageSteps }) => averageSteps);
  return bestWeekday.averageSteps > 0 ? { type: 'bestWeekday', weekdays, bestWeekday } : null;
}

function findLongestStreak(days) {
  let streak = { dayCount: 0 };
  let longestStreak = streak;
  for (const day of days) {
    streak = {
      dayCount: advanceStreak(streak.dayCount, day),
      startDate: streak.dayCount === 0 ? day.date : streak.startDate,
      endDate: day.date,
    };
    if (streak.dayCount > longestStreak.dayCount) longestStreak = streak;
  }
  return longestStreak;
}

function buildStreakCard({ report, yearDays, settings }) {
  const streak = findLongestStreak(yearDays.filter(({ date }) => isCountedDate(settings, date)));
  if (streak.dayCount === 0) return null;
  const goalDates = yearDays.filter((day) => day.goalMet).map((day) => day.date);
  const countStartDate = isCountedDate(settings, goalDates[0]) ? null : settings.installDate;
  return { type: 'yearStreak', streak, goalDates, countStartDate, range: report.range };
}

function buildRamadanCard({ days, ramadans, today }) {
  const cards = ramadans.map((ramadan) => {
    const ramadanDays = selectRecordedDays(days, ramadan);
    const completedDays = ramadanDays.filter(({ date }) => date < today);
    const { statistics } = addTodayToSummary(summarizeRange(completedDays, ramadan), days.at(-1));
    return {
      type: 'ramadan',
      hijriYear: ramadan.hijriYear,
      totalSteps: statistics.totalSteps,
      averageSteps: Math.round(statistics.averageSteps),
      dailySteps: listDates(ramadan).map(
        (date) => ramadanDays.find((day) => day.date === date)?.steps ?? 0,
      ),
    };
  });
  const card = greatest(cards, ({ totalSteps }) => totalSteps);
  return card.totalSteps > 0 ? card : null;
}

function buildLevelCard(sources) {
  const { level, lifetimeSteps } = calculateClosingProgress(sources);
  const startLevel = calculateLevel(lifetimeSteps - sources.report.statistics.totalSteps);
  return { type: 'level', level, startLevel, lifetimeSteps };
}

export function buildYearCards(baseSources) {
  const { report, days, settings } = baseSources;
  const activityCards = [buildWorkoutsCard(baseSources), buildBadgesCard(baseSources)];
  if (report.statistics.totalSteps === 0) return activityCards.filter(Boolean);

  const sources = {
    ...baseSources,
    yearDays: selectRecordedDays(days, report.range),
    ramadans: listRamadansOfYear(report.range, settings.hijriOffsetDays),
  };
  return [
    buildTotalCard(sources),
    buildDistanceCard(sources),
    buildBestMonthCard(sources),
    buildBestWeekCard(sources),
    buildBestDayCard(sources),
    buildBestWeekdayCard(sources),
    buildStreakCard(sources),
    buildRamadanCard(sources),
    ...activityCards,
    buildLevelCard(sources),
    buildSummaryCard(sources),
  ].filter(Boolean);
}
