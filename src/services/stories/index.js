// Reads the cards of the stories, and remembers the last week whose review Today offered.
import { createStore } from 'zustand/vanilla';
import { addTodayToReport, buildPeriodReport } from '../../domain/history/periodReport';
import { listPeriodsWithSteps } from '../../domain/stories/storyPeriods';
import { buildWeekCards } from '../../domain/stories/weekCards';
import { buildYearCards } from '../../domain/stories/yearCards';
import { listBadgeAwards } from '../../storage/badgeAwardRepository';
import { listChallenges } from '../../storage/challengeRepository';
import { readDocument, writeDocument } from '../../storage/documentRepository';
import { listWalkLogs } from '../../storage/walkLogRepository';
import { listWorkoutLogs } from '../../storage/workoutLogRepository';

export const STORY_TABLE_NAMES = ['workout_logs', 'walk_logs', 'badge_awards', 'challenges'];
const DISMISSED_WEEK_DOCUMENT = 'dismissedReviewStartDate';

export function createStoryService({ activity, database, settings }) {
  const store = createStore(() => ({ dismissedStartDate: null }));

  function listDays() {
    return [...activity.historyStore.getState().pastDays, activity.todayStore.getState().summary];
  }

  return {
    store,

    /** Returns the ranges and totals of the weeks or years that have steps, newest first. */
    listPeriods: (period) => listPeriodsWithSteps(period, listDays()),

    /** Resolves with the cards of the 'week' or 'year' that contains `date`. */
    async readPeriodCards(period, date) {
      const [workoutLogs, walkLogs, awards, challenges] = await Promise.all([
        listWorkoutLogs(database),
        listWalkLogs(database),
        listBadgeAwards(database),
        listChallenges(database),
      ]);
      const { pastDays, today } = activity.historyStore.getState();
      const days = listDays();
      const buildCards = period === 'week' ? buildWeekCards : buildYearCards;
      return buildCards({
        report: addTodayToReport(buildPeriodReport(pastDays, { period, date, today }), days.at(-1)),
        days,
        settings: settings.getSettings(),
        today,
        workoutLogs,
        walkLogs,
        awards,
        challenges,
      });
    },

    /** Resolves with one card for each award of `badgeKey`, newest first. */
    async readBadgeCards(badgeKey) {
      const awards = await listBadgeAwards(database);
      return awards
        .filter((award) => award.badgeKey === badgeKey)
        .map((award) => ({ type: 'badge', award }));
    },

    async dismissWeekOffer(startDate) {
      await writeDocument(database, DISMISSED_WEEK_DOCUMENT, startDate);
      store.setState({ dismissedStartDate: startDate });
    },

    async load() {
      store.setState({ dismissedStartDate: await readDocument(database, DISMISSED_WEEK_DOCUMENT) });
    },
  };
}
