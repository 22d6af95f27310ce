import { findHeartRateNote, findLowActivityNote, findShortSleepNote } from '../smartNotes';

function repeatValue(value, count) {
  return new Array(count).fill(value);
}

describe('findShortSleepNote', () => {
  const findNote = (durations) => findShortSleepNote(durations.map((minutes) => ({ minutes })));

  test('applies to 3 nights of 5 h 59 min', () => {
    expect(findNote([359, 420, 359, 420, 420, 420, 359])).toEqual({ nightCount: 3 });
  });

  test('applies when the other 4 nights are missing', () => {
    expect(findNote([300, null, null, 300, null, null, 300])).toEqual({ nightCount: 3 });
  });

  test.each([
    ['a third night of exactly 6 hours', [359, 420, 359, 420, 420, 420, 360]],
    ['a third short night 8 nights ago', [300, 300, 300, 420, 420, 420, 420, 420]],
    ['2 short and 5 missing nights', [300, 300, null, null, null, null, null]],
  ])('does not apply to %s', (_, durations) => {
    expect(findNote(durations)).toBeNull();
  });
});

describe('findHeartRateNote', () => {
  /** Pads `earlierRates` to 23 days and `weekRates` to 7 with missing days. */
  function findNote(earlierRates, weekRates) {
    const rates = [
      ...repeatValue(null, 23 - earlierRates.length),
      ...earlierRates,
      ...repeatValue(null, 7 - weekRates.length),
      ...weekRates,
    ];
    return findHeartRateNote(rates.map((bpm) => ({ bpm })));
  }

  test('applies when the week is 5.5 bpm above the month', () => {
    expect(findNote(repeatValue(60, 7), repeatValue(71, 7))).toEqual({
      weekBpm: 71,
      monthBpm: 65.5,
    });
  });

  test('does not apply when the week is exactly 5 bpm above the month', () => {
    expect(findNote(repeatValue(60, 7), repeatValue(70, 7))).toBeNull();
  });

  test('applies with 4 of 7 and 14 of 30 days', () => {
    expect(findNote(repeatValue(60, 10), repeatValue(74, 4))).toEqual({
      weekBpm: 74,
      monthBpm: 64,
    });
  });

  test('does not apply with 3 of the last 7 days', () => {
    expect(findNote(repeatValue(60, 23), repeatValue(90, 3))).toBeNull();
  });

  test('does not apply with 13 of the last 30 days', () => {
    expect(findNote(repeatValue(60, 9), repeatValue(90, 4))).toBeNull();
  });

  test('ignores days before the last 30', () => {
    const rates = [...repeatValue(50, 60), ...repeatValue(70, 30)];

    expect(findHeartRateNote(rates.map((bpm) => ({ bpm })))).toBeNull();
  });
});

describe('findLowActivityNote', () => {
  const createDay = (steps, fields) => ({ steps, stepGoal: 8000, isRestDay: false, ...fields });
  const createDays = (totals) => totals.map((steps) => createDay(steps));
  const findNote = (days, isTodayRestDay = false) => findLowActivityNote(days, { isTodayRestDay });

  test('applies to 3 days one step below half the goal', () => {
    expect(findNote(createDays([3999, 3999, 3999]))).toEqual({
      averageSteps: 3999,
      stepGoal: 8000,
    });
  });

  test('counts a day without steps after the first record as 0', () => {
    expect(findNote(createDays([9000, 0, 3000, 0])).averageSteps).toBe(1000);
  });

  test.each([
    ['a day at exactly half the goal', [3999, 4000, 3999]],
    ['2 low days', [1000, 9000, 1000, 1000]],
    ['days before the first record', [0, 0, 1000, 1000]],
    ['an empty health store', [0, 0, 0, 0]],
  ])('does not apply to %s', (_, totals) => {
    expect(findNote(createDays(totals))).toBeNull();
  });

  test('compares each day with its own goal', () => {
    expect(findNote([createDay(3000, { stepGoal: 5000 }), ...createDays([3000, 3000])])).toBeNull();
  });

  test('does not apply when one of the days is a rest day', () => {
    expect(findNote([createDay(500, { isRestDay: true }), ...createDays([500, 500])])).toBeNull();
  });

  test('does not apply on a rest day', () => {
    expect(findNote(createDays([500, 500, 500]), true)).toBeNull();
  });
});
