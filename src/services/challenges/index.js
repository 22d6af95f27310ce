// Creates and judges challenges. The store's `records` are the challenges, newest first. Live
// progress derives from the activity stores and is not stored.
import { evaluateChallenges } from '../../domain/challenges/evaluateChallenges';
import { listChallenges, writeChallenges } from '../../storage/challengeRepository';
import { createDerivedRecords, isHistoryComplete } from '../derivedRecords';

export function createChallengeService(services) {
  const { activity, settings } = services;
  const challengeRecords = createDerivedRecords(services, 'challenges', writeChangedChallenges);
  let evaluatedHistory = null;

  async function writeChangedChallenges(transaction) {
    const storedChallenges = await listChallenges(transaction);
    if (!isHistoryComplete(activity)) return { records: storedChallenges };

    evaluatedHistory = activity.historyStore.getState();
    const { today, pastDays } = evaluatedHistory;
    const context = { settings: settings.getSettings(), today };
    const changedChallenges = evaluateChallenges(pastDays, context, storedChallenges);
    if (changedChallenges.length === 0) return { records: storedChallenges };
    await writeChallenges(transaction, changedChallenges);
    return { records: await listChallenges(transaction) };
  }

  function handleActivityChange() {
    if (activity.historyStore.getState() !== evaluatedHistory && isHistoryComplete(activity)) {
      challengeRecords.requestUpdate();
    }
  }

  return {
    store: challengeRecords.store,
    updateChallenges: challengeRecords.requestUpdate,
    refreshInBackground: challengeRecords.requestUpdate,
    load: challengeRecords.resetRecords,

    start: () => [
      ...challengeRecords.startUpdates(),
      activity.historyStore.subscribe(handleActivityChange),
      activity.statusStore.subscribe(handleActivityChange),
    ],
  };
}
