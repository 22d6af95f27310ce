// Queues the goal celebration once per date, and removes it when that date ends.
import { readDocument, writeDocument } from '../storage/documentRepository';

const CELEBRATED_DATE_DOCUMENT = 'goalCelebrationDate';

export function createGoalCelebrationService({
  database,
  runLogged,
  lifecycle,
  activity,
  celebrations,
}) {
  let celebratedDate = '';

  function celebrateMetGoal() {
    const { summary } = activity.todayStore.getState();
    if (!summary.goalMet || summary.date <= celebratedDate) return;
    celebratedDate = summary.date;
    celebrations.enqueueCelebration({ type: 'goal', stepGoal: summary.stepGoal });
    runLogged('Storing goalCelebrationDate', () =>
      writeDocument(database, CELEBRATED_DATE_DOCUMENT, celebratedDate),
    );
  }

  function removeExpiredCelebration() {
    const celebration = celebrations.findCelebration('goal');
    if (celebration && celebratedDate !== lifecycle.store.getState().today) {
      celebrations.dismissCelebration(celebration);
    }
  }

  return {
    async load() {
      celebratedDate = (await readDocument(database, CELEBRATED_DATE_DOCUMENT)) ?? '';
    },

    start() {
      celebrateMetGoal();
      return [
        activity.todayStore.subscribe(celebrateMetGoal),
        lifecycle.subscribeToDate(removeExpiredCelebration),
      ];
    },
  };
}
