import { createRepStep, createTimedStep } from '../../../../test/workoutFixtures';
import { suggestSessionId } from '../singleSessions';
import { createStep, estimateActiveKcal, estimateDurationMin, listEquipment } from '../steps';

test('estimateDurationMin leaves out the rest of the last step', () => {
  const steps = [createTimedStep('plank', 60, 60), createTimedStep('plank', 60, 180)];
  expect(estimateDurationMin(steps)).toBe(3);
});

test('estimateDurationMin uses the default pace for repetitions', () => {
  expect(estimateDurationMin([createRepStep('push-up', 100)])).toBe(5);
});

test('estimateActiveKcal is (MET - 1) × kg × hours', () => {
  expect(estimateActiveKcal([createTimedStep('burpee', 180)], 80)).toBeCloseTo(40);
});

test.each([
  ['plank', 35],
  ['side-plank', 40],
  ['push-up', 11],
  ['forward-lunge', 12],
])('createStep scales %s by 1.1 to %i', (exerciseKey, expectedAmount) => {
  expect(createStep(exerciseKey, { restSec: 0, amountScale: 1.1 }).amount).toBe(expectedAmount);
});

test('listEquipment names each item once', () => {
  const steps = ['chair-dip', 'squat', 'wall-sit', 'incline-push-up'].map((key) =>
    createRepStep(key),
  );
  expect(listEquipment(steps)).toEqual(['chair', 'wall']);
});

test.each([
  [3, 'bedtime-stretch'],
  [4, 'morning-energy'],
  [11, 'quick-start'],
  [21, 'bedtime-stretch'],
])('suggestSessionId at hour %i is %s', (hour, expectedId) => {
  expect(suggestSessionId(hour)).toBe(expectedId);
});
