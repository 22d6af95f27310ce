// Creates and judges the challenge of every week and month since installDate. Periods are index
// ranges in one list of dates, because Date arithmetic for each period is slow on Hermes.
import { cumsum } from 'd3-array';
import {
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  getWeekRange,
  listDates,
} from '../dates';
import { getStepGoal } from '../goals';
import { calculateLevel } from '../progress';
import { calculateAverageTarget, calculateGoalTarget, PERIOD_RULES } from './challengeTarget';

const WEEK_DAY_COUNT = 7;
const MIN_MONTH_DAY_COUNT = 28;

/** Returns { dates, periods }. A period is { period, startIndex, endIndex }, endIndex excluded. */
function buildCalendar(firstDate, today) {
  const firstWeekStart = getWeekRange(firstDate).startDate;
  const firstMonthStart = getMonthRange(firstDate).startDate;
  const dates = listDates({
    startDate: getEarlierDate(firstWeekStart, firstMonthStart),
    endDate: getLaterDate(getWeekRange(today).endDate, getMonthRange(today).endDate),
  });

  const periods = [];
  for (let index = dates.indexOf(firstWeekStart); dates[index] <= today; index += WEEK_DAY_COUNT) {
    periods.push({ period: 'week', startIndex: index, endIndex: index + WEEK_DAY_COUNT });
  }
  let startIndex = dates.indexOf(firstMonthStart);
  while (dates[startIndex] <= today) {
    let endIndex = startIndex + MIN_MONTH_DAY_COUNT;
    while (endIndex < dates.length && !dates[endIndex].endsWith('-01')) endIndex += 1;
    periods.push({ period: 'month', startIndex, endIndex });
    startIndex = endIndex;
  }
  return { dates, periods };
}

/** Indexes count from `originDate`. sumStepsBefore(index) is the lifetime total before that day. */
function indexHistory(pastDays, originDate) {
  const runningTotals = cumsum(pastDays, (day) => day.steps);
  const offset = countDaysBetween(pastDays[0]?.date ?? originDate, originDate);
  const firstStepIndex = pastDays.findIndex((day) => day.steps > 0);
  return {
    firstStepIndex: firstStepIndex === -1 ? Infinity : firstStepIndex - offset,
    sumStepsBefore: (index) => runningTotals[Math.min(index + offset, pastDays.length) - 1] ?? 0,
  };
}

function createChallenge(id, { period, startIndex, endIndex }, { dates, history, settings }) {
  const lifetimeSteps = history.sumStepsBefore(startIndex);
  const level = calculateLevel(lifetimeSteps);
  const { averagedDayCount } = PERIOD_RULES[period];
  const totalSteps = lifetimeSteps - history.sumStepsBefore(startIndex - averagedDayCount);
  const dayCount = Math.min(averagedDayCount, startIndex - history.firstStepIndex);
  const challenge = {
    id,
    period,
    startDate: dates[startIndex],
    endDate: dates[endIndex - 1],
    targetSteps: calculateAverageTarget({ period, level, totalSteps, dayCount }),
    progressSteps: 0,
    state: 'active',
    basis: 'average',
    basisSteps: Math.round(totalSteps / dayCount),
    level,
  };
  if (challenge.targetSteps > 0) return challenge;

  const startDate = getLaterDate(challenge.startDate, settings.installDate);
  const stepGoal = getStepGoal(settings, startDate);
  const targetSteps = calculateGoalTarget(
    stepGoal,
    endIndex - dates.indexOf(startDate, startIndex),
  );
  return { ...challenge, startDate, targetSteps, basis: 'goal', basisSteps: stepGoal };
}

/** A finished challenge keeps its best total: late samples can win it and lost history cannot. */
function judgeChallenge(challenge, steps, today) {
  const isFinished = challenge.endDate < today || challenge.state === 'won';
  const progressSteps = isFinished ? Math.max(challenge.progressSteps, steps) : steps;
  const result = progressSteps >= challenge.targetSteps ? 'won' : 'missed';
  const state = isFinished ? result : 'active';
  const isUnchanged = progressSteps === challenge.progressSteps && state === challenge.state;
  return isUnchanged ? challenge : { ...challenge, progressSteps, state };
}

/**
 * Returns the challenges that are new or differ from `storedChallenges`. `pastDays` must be the
 * complete history, because a target never changes.
 */
export function evaluateChallenges(pastDays, { settings, today }, storedChallenges) {
  // Westward travel can put today before installDate.
  const { dates, periods } = buildCalendar(
    settings.installDate,
    getLaterDate(today, settings.installDate),
  );
  const history = indexHistory(pastDays, dates[0]);
  const storedById = new Map(storedChallenges.map((challenge) => [challenge.id, challenge]));

  const changedChallenges = [];
  for (const period of periods) {
    const id = `${period.period}-${dates[period.startIndex]}`;
    const storedChallenge = storedById.get(id);
    const challenge = storedChallenge ?? createChallenge(id, period, { dates, history, settings });
    const steps =
      history.sumStepsBefore(period.endIndex) -
      history.sumStepsBefore(dates.indexOf(challenge.startDate, period.startIndex));
    const judgedChallenge = judgeChallenge(challenge, steps, today);
    if (judgedChallenge !== storedChallenge) changedChallenges.push(judgedChallenge);
  }
  return changedChallenges;
}
