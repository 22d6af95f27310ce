// Queues a celebration when walking raises the level above the highest one so far. A level that
// comes from imported history, a rebuilt cache or a backup is recorded without one.
import { MAX_LEVEL } from '../../domain/progress';
import { readDocument, writeDocument } from '../../storage/documentRepository';
import { subscribeToValue } from '../subscribeToValue';

// { highestLevel, isCelebrated }
const LEVEL_DOCUMENT = 'highestLevel';

export function createLevelCelebrations({ database, runLogged, activity, celebrations }) {
  // No level exceeds MAX_LEVEL, so nothing is recorded before loadLevel.
  let highestLevel = MAX_LEVEL;

  function getLevel() {
    return activity.todayStore.getState().progress?.level ?? 1;
  }

  function storeLevel(isCelebrated) {
    runLogged(`Storing ${LEVEL_DOCUMENT}`, () =>
      writeDocument(database, LEVEL_DOCUMENT, { highestLevel, isCelebrated }),
    );
  }

  function enqueueLevel() {
    celebrations.enqueueCelebration({
      type: 'level',
      level: highestLevel,
      onShow: () => storeLevel(true),
    });
  }

  /** `status` is the sync status under which the steps arrived. */
  function recordLevel({ isImporting, importDate }) {
    if (getLevel() <= highestLevel) return;
    highestLevel = getLevel();
    const isImported = isImporting || importDate === null;
    storeLevel(isImported);
    if (!isImported) enqueueLevel();
  }

  // Each sync stage ends with a status update. These subscriptions also run in a background task.
  activity.statusStore.subscribe((_, previousStatus) => recordLevel(previousStatus));
  subscribeToValue(
    activity.sensorStore,
    (state) => state.totalSteps,
    () => recordLevel(activity.statusStore.getState()),
  );

  async function loadLevel() {
    const stored = await readDocument(database, LEVEL_DOCUMENT);
    highestLevel = Math.max(stored?.highestLevel ?? 1, getLevel());
    if (stored?.isCelebrated === false) enqueueLevel();
  }

  return { loadLevel };
}
