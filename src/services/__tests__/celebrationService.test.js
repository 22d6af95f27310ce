import { startServices } from '../../../test/startServices';
import { selectVisibleCelebration } from '../celebrationService';

function getVisibleCelebration(celebrations) {
  return selectVisibleCelebration(celebrations.store.getState());
}

test('shows the next celebration after the first is dismissed', async () => {
  const { celebrations } = (await startServices()).services;
  celebrations.enqueueCelebration({ type: 'goal' });
  celebrations.enqueueCelebration({ type: 'level' });

  celebrations.dismissCelebration(getVisibleCelebration(celebrations));

  expect(getVisibleCelebration(celebrations)).toEqual({ type: 'level' });
});

test('shows nothing while suspended', async () => {
  const { celebrations } = (await startServices()).services;
  celebrations.suspendCelebrations();

  celebrations.enqueueCelebration({ type: 'goal' });

  expect(getVisibleCelebration(celebrations)).toBeUndefined();
});

test('shows a queued celebration when the suspension ends', async () => {
  const { celebrations } = (await startServices()).services;
  const resumeCelebrations = celebrations.suspendCelebrations();
  celebrations.enqueueCelebration({ type: 'goal' });

  resumeCelebrations();

  expect(getVisibleCelebration(celebrations)).toEqual({ type: 'goal' });
});

test('calls onShow only when the app returns to the foreground', async () => {
  const { services, controls } = await startServices();
  const onShow = jest.fn();
  controls.setAppState('background');
  services.celebrations.enqueueCelebration({ type: 'level', onShow });
  expect(onShow).not.toHaveBeenCalled();

  controls.setAppState('active');

  expect(onShow).toHaveBeenCalledTimes(1);
});

test('removes the goal celebration when its date ends', async () => {
  const { services, controls } = await startServices();
  controls.emitSteps(8000);
  expect(getVisibleCelebration(services.celebrations)).toMatchObject({ type: 'goal' });

  controls.setTime('2027-01-14T00:00:00');

  expect(getVisibleCelebration(services.celebrations)).toBeUndefined();
});
