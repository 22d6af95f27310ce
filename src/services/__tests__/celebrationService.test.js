import { createCelebrationService, selectVisibleCelebration } from '../celebrationService';

function getVisibleCelebration(celebrations) {
  return selectVisibleCelebration(celebrations.store.getState());
}

test('shows the next celebration after the first is dismissed', () => {
  const celebrations = createCelebrationService();
  celebrations.enqueueCelebration({ type: 'goal' });
  celebrations.enqueueCelebration({ type: 'level' });

  celebrations.dismissCelebration(getVisibleCelebration(celebrations));

  expect(getVisibleCelebration(celebrations)).toEqual({ type: 'level' });
});

test('shows nothing while suspended', () => {
  const celebrations = createCelebrationService();
  celebrations.suspendCelebrations();

  celebrations.enqueueCelebration({ type: 'goal' });

  expect(getVisibleCelebration(celebrations)).toBeUndefined();
});

test('shows a queued celebration when the suspension ends', () => {
  const celebrations = createCelebrationService();
  const resumeCelebrations = celebrations.suspendCelebrations();
  celebrations.enqueueCelebration({ type: 'goal' });

  resumeCelebrations();

  expect(getVisibleCelebration(celebrations)).toEqual({ type: 'goal' });
});
