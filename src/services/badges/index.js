// Awards badges and queues award and level-up celebrations. The stores are:
// - store: { records, eventTotals, hasError }, where `records` are the awards, newest first.
// - stepStore: { totals, awards } of the step badges, including live steps.
import { createStore } from 'zustand/vanilla';
import { getBadge } from '../../domain/badges/definitions';
import { evaluateEventBadges } from '../../domain/badges/eventBadges';
import { evaluatePastBadges, evaluateTodayBadges } from '../../domain/badges/stepBadges';
import { getDayStartTime } from '../../domain/dates';
import { insertBadgeAwards, listBadgeAwards } from '../../storage/badgeAwardRepository';
import { BADGE_EVENT_TABLES, listBadgeEvents } from '../../storage/badgeEventRepository';
import { createDerivedRecords, isHistoryComplete } from '../derivedRecords';
import { subscribeToValue } from '../subscribeToValue';
import { createAwardCelebrations } from './awardCelebrations';
import { createLevelCelebrations } from './levelCelebrations';

function excludeStoredAwards(awards, storedAwards) {
  const storedIds = new Set(storedAwards.map(({ id }) => id));
  return awards.filter(({ id }) => !storedIds.has(id));
}

export function createBadgeService(services) {
  const { adapters, database, activity, lifecycle, settings } = services;
  const awardRecords = createDerivedRecords(services, 'badge awards', writeNewAwards);
  const awardCelebrations = createAwardCelebrations(services);
  const levelCelebrations = createLevelCelebrations(services);
  const stepStore = createStore(() => ({ totals: {}, awards: [] }));
  let evaluatedHistory = null;
  let pastEvaluation = null;

  subscribeToValue(awardRecords.store, (state) => state.records, awardCelebrations.enqueueAwards);

  function evaluateSteps() {
    const history = activity.historyStore.getState();
    if (history !== evaluatedHistory) {
      evaluatedHistory = history;
      const context = { settings: settings.getSettings(), today: history.today };
      pastEvaluation = evaluatePastBadges(history.pastDays, context);
    }
    const { summary } = activity.todayStore.getState();
    stepStore.setState(evaluateTodayBadges(summary, settings.getSettings(), pastEvaluation));
    return isHistoryComplete(activity) ? stepStore.getState().awards : [];
  }

  /** A past day has no finer time than its date. */
  function addEarnedTime(award) {
    const isToday = award.date === lifecycle.store.getState().today;
    const time = isToday ? adapters.clock.getTime() : getDayStartTime(award.date);
    return { ...award, earnedAt: time.toISOString() };
  }

  async function writeNewAwards(transaction) {
    const eventEvaluation = evaluateEventBadges(await listBadgeEvents(transaction));
    let awards = await listBadgeAwards(transaction);
    const newAwards = excludeStoredAwards([...evaluateSteps(), ...eventEvaluation.awards], awards);
    if (newAwards.length > 0) {
      await insertBadgeAwards(transaction, newAwards.map(addEarnedTime));
      awards = await listBadgeAwards(transaction);
    }
    // A backup from a later version can hold badges that this version does not define.
    const records = awards.filter(({ badgeKey }) => getBadge(badgeKey));
    return { records, eventTotals: eventEvaluation.totals };
  }

  function handleActivityChange() {
    if (!settings.store.getState().isOnboardingComplete) return;
    const { records, hasError } = awardRecords.store.getState();
    const newAwards = excludeStoredAwards(evaluateSteps(), records ?? []);
    // After a failure the retry comes each minute, not with each pedometer event.
    if (newAwards.length > 0 && !hasError) awardRecords.requestUpdate();
  }

  return {
    store: awardRecords.store,
    stepStore,
    updateAwards: awardRecords.requestUpdate,
    refreshInBackground: awardRecords.requestUpdate,

    async load() {
      awardRecords.resetRecords();
      await levelCelebrations.loadLevel();
    },

    start: () => [
      ...awardRecords.startUpdates(),
      activity.todayStore.subscribe(handleActivityChange),
      activity.statusStore.subscribe(handleActivityChange),
      database.subscribe(BADGE_EVENT_TABLES, awardRecords.requestUpdate),
    ],
  };
}
