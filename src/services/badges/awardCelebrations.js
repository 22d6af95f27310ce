// Queues one celebration for all awards that have not been shown. The flag is stored with each
// award, so one earned in a background task is celebrated at the next launch.
import { markAwardsCelebrated } from '../../storage/badgeAwardRepository';

export function createAwardCelebrations({ database, runLogged, celebrations }) {
  const enqueuedIds = new Set();

  /** `awards` are all stored awards, or null after a reload, which also empties the queue. */
  function enqueueAwards(awards) {
    if (awards === null) return enqueuedIds.clear();
    const newAwards = awards.filter(
      ({ id, isCelebrated }) => !isCelebrated && !enqueuedIds.has(id),
    );
    if (newAwards.length === 0) return;
    for (const { id } of newAwards) enqueuedIds.add(id);

    const queuedAwards = celebrations.findCelebration('badges')?.awards ?? [];
    const awardIds = [...queuedAwards, ...newAwards].map(({ id }) => id);
    celebrations.enqueueCelebration({
      type: 'badges',
      awards: awards.filter(({ id }) => awardIds.includes(id)),
      onShow: () =>
        runLogged('Marking awards as celebrated', () => markAwardsCelebrated(database, awardIds)),
    });
  }

  return { enqueueAwards };
}
