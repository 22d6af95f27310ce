// Badges that follow from day summaries. An evaluation is { totals, awards, seasonByDate }.
import { advanceStreak, isCountedDate } from '../progress';
import { createAward, getBadge, listBadgesOfKind } from './definitions';
import { mapSeasonsByDate } from './seasons';

// daySteps is the best counted day, and record the best day of all history.
const EMPTY_TOTALS = { streak: 0, goalDays: 0, distanceM: 0, daySteps: 0, record: 0 };

/** Returns checkValue(date, value), which adds an award for each threshold that it first reaches. */
function createThresholdCheck(kind, addAward) {
  const pendingBadges = listBadgesOfKind(kind);
  return function checkValue(date, value) {
    while (pendingBadges.length > 0 && value >= pendingBadges[0].threshold) {
      addAward(pendingBadges.shift().key, { date, value });
    }
  };
}

function evaluateDays(days, { settings, today }, baseEvaluation) {
  const { seasonByDate } = baseEvaluation;
  const totals = { ...baseEvaluation.totals };
  const awardById = new Map(baseEvaluation.awards.map((award) => [award.id, award]));

  function addAward(badgeKey, details) {
    const award = createAward(badgeKey, details);
    // Steps taken before the installation must not fill the grid at the first launch.
    const isDeferred = award.date === today && today === settings.installDate && !award.hijriYear;
    if (!isDeferred && !awardById.has(award.id)) awardById.set(award.id, award);
  }

  const checkStreak = createThresholdCheck('streak', addAward);
  const checkGoalDays = createThresholdCheck('goalDays', addAward);
  const checkDistance = createThresholdCheck('distance', addAward);
  const checkDaySteps = createThresholdCheck('daySteps', addAward);
  const minPreviousRecord = getBadge('record').threshold;

  for (const day of days) {
    const { date, steps } = day;
    const isRecord = steps > totals.record && totals.record >= minPreviousRecord;
    if (steps > totals.record) totals.record = steps;
    if (!isCountedDate(settings, date)) continue;

    if (day.goalMet || date !== today) totals.streak = advanceStreak(totals.streak, day);
    if (day.goalMet) totals.goalDays += 1;
    if (steps > totals.daySteps) totals.daySteps = steps;
    totals.distanceM += day.distanceM;

    checkStreak(date, totals.streak);
    checkGoalDays(date, totals.goalDays);
    checkDistance(date, totals.distanceM / 1000);
    checkDaySteps(date, steps);
    if (isRecord) addAward('record', { date, value: steps });
    const season = seasonByDate.get(date);
    if (season && steps >= getBadge(season.badgeKey).threshold) {
      addAward(season.badgeKey, { date, value: steps, hijriYear: season.hijriYear });
    }
  }
  return { totals, awards: [...awardById.values()], seasonByDate };
}

/** Evaluates the completed days in one pass. Each award has the first date that earned it. */
export function evaluatePastBadges(pastDays, { settings, today }) {
  const startDate = pastDays.find(({ date }) => isCountedDate(settings, date))?.date ?? today;
  const seasonByDate = mapSeasonsByDate({ startDate, endDate: today }, settings.hijriOffsetDays);
  return evaluateDays(
    pastDays,
    { settings, today },
    { totals: EMPTY_TOTALS, awards: [], seasonByDate },
  );
}

/**
 * Adds today's DaySummary to the result of evaluatePastBadges in constant time. The totals gain
 * pastRecord and todaySteps.
 */
export function evaluateTodayBadges(summary, settings, pastEvaluation) {
  const { totals, awards } = evaluateDays(
    [summary],
    { settings, today: summary.date },
    pastEvaluation,
  );
  return {
    totals: { ...totals, pastRecord: pastEvaluation.totals.record, todaySteps: summary.steps },
    awards,
  };
}
