import { parseStepValues, validateBuilderValues } from '../builderForm';
import { appendNameSuffix } from '../workoutName';

const STEP_VALUES = { id: 'a', exerciseKey: 'squat', mode: 'time', amount: '30', restSec: '15' };

function listInvalidFields(stepChanges) {
  return Object.keys(
    validateBuilderValues({ name: 'Legs', steps: [{ ...STEP_VALUES, ...stepChanges }] }),
  );
}

test.each([
  { amount: '10' },
  { amount: '300' },
  { mode: 'reps', amount: '1' },
  { mode: 'reps', amount: '100' },
  { restSec: '0' },
  { restSec: '180' },
])('accepts %j', (changes) => {
  expect(listInvalidFields(changes)).toEqual([]);
});

test.each([
  { amount: '9' },
  { amount: '301' },
  { amount: '12.5' },
  { amount: '' },
  { amount: '1e2' },
  { mode: 'reps', amount: '0' },
  { mode: 'reps', amount: '101' },
])('rejects the amount of %j', (changes) => {
  expect(listInvalidFields(changes)).toEqual(['amount:a']);
});

test.each(['-1', '181', ''])('rejects restSec %j', (restSec) => {
  expect(listInvalidFields({ restSec })).toEqual(['restSec:a']);
});

test('parses Arabic-Indic and Persian digits', () => {
  expect(parseStepValues({ ...STEP_VALUES, amount: ' ١٢ ', restSec: '۴۵' })).toEqual({
    exerciseKey: 'squat',
    mode: 'time',
    amount: 12,
    restSec: 45,
  });
});

test.each([
  ['one character', 'س', undefined],
  ['40 emoji', '💪'.repeat(40), undefined],
  ['41 characters', 'س'.repeat(41), 'string.max'],
  ['spaces', '   ', 'string.empty'],
  ['a direction mark', '\u200F', 'string.pattern.base'],
])('validates a name of %s', (_, name, expectedType) => {
  expect(validateBuilderValues({ name, steps: [STEP_VALUES] }).name).toBe(expectedType);
});

test.each([
  [0, 'array.min'],
  [100, undefined],
  [101, 'array.max'],
])('validates a step count of %i', (stepCount, expectedType) => {
  const steps = Array(stepCount).fill(STEP_VALUES);
  expect(validateBuilderValues({ name: 'Legs', steps }).steps).toBe(expectedType);
});

test('appendNameSuffix stays within 40 code points', () => {
  expect(appendNameSuffix('💪'.repeat(40), '(copy)')).toBe(`${'💪'.repeat(33)} (copy)`);
});
