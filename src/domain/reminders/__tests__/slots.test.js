import fc from 'fast-check';
import { addDaysToDate, getWeekday, toLocalDate } from '../../dates';
import { DEFAULT_SETTINGS } from '../../settings';
import { listUpcomingSlots, sumStepsSince } from '../slots';

function createSettings(reminder, otherSettings) {
  return {
    ...DEFAULT_SETTINGS,
    ...otherSettings,
    reminder: { ...DEFAULT_SETTINGS.reminder, enabled: true, ...reminder },
  };
}

/** Returns the first `count` slots as local 'MM-DD HH:mm' strings. */
function listSlotTexts(settings, time, count, maxDelayMin = 0) {
  return listUpcomingSlots(settings, new Date(time), maxDelayMin)
    .slice(0, count)
    .map((slotMs) => new Date(slotMs))
    .map((slot) => `${toLocalDate(slot).slice(5)} ${slot.toTimeString().slice(0, 5)}`);
}

test('returns no slot while reminders are off', () => {
  expect(listSlotTexts(DEFAULT_SETTINGS, '2027-01-13T08:00', 1)).toEqual([]);
});

test('counts the interval from startHour', () => {
  expect(listSlotTexts(createSettings({ intervalMin: 90 }), '2027-01-13T09:00', 2)).toEqual([
    '01-13 10:30',
    '01-13 12:00',
  ]);
});

test('excludes endHour', () => {
  expect(listSlotTexts(createSettings(), '2027-01-13T19:30', 2)).toEqual([
    '01-13 20:00',
    '01-14 09:00',
  ]);
});

test('ends maxDelayMin before endHour', () => {
  expect(listSlotTexts(createSettings({ intervalMin: 30 }), '2027-01-13T19:45', 2, 60)).toEqual([
    '01-13 20:00',
    '01-14 09:00',
  ]);
});

test('assigns a window that crosses midnight to the weekday on which it starts', () => {
  const settings = createSettings({ startHour: 23, endHour: 2, days: [3] });

  expect(listSlotTexts(settings, '2027-01-14T00:30', 2)).toEqual(['01-14 01:00', '01-20 23:00']);
});

test('has no slot on a rest date', () => {
  const settings = createSettings({ startHour: 23, endHour: 2 }, { restDates: ['2027-01-14'] });

  expect(listSlotTexts(settings, '2027-01-13T22:00', 2)).toEqual(['01-13 23:00', '01-15 23:00']);
});

test('uses the Ramadan hours until Eid', () => {
  const period = { startDate: '2027-02-08', endDate: '2027-03-08', startHour: 21, endHour: 23 };
  const settings = createSettings({}, { ramadanPeriods: [period] });

  expect(listSlotTexts(settings, '2027-03-08T08:00', 3)).toEqual([
    '03-08 21:00',
    '03-08 22:00',
    '03-09 09:00',
  ]);
});

test('ignores a source that spreads one record over the day', () => {
  const buckets = Array.from({ length: 24 }, (_, hour) => ({
    startTime: new Date(2027, 0, 13, hour),
    steps: 400,
  }));

  expect(sumStepsSince(buckets, new Date(2027, 0, 13, 18).getTime())).toBe(0);
});

describe.each([
  ['Africa/Cairo', '2026-04-24'],
  ['Africa/Cairo', '2026-10-30'],
  ['Europe/Paris', '2027-03-28'],
  ['Europe/Paris', '2027-10-31'],
  ['Australia/Lord_Howe', '2027-10-03'],
])('around the clock change in %s on %s', (timeZone, changeDate) => {
  const hourArbitrary = fc.integer({ min: 0, max: 23 });
  const reminderArbitrary = fc.record({
    intervalMin: fc.integer({ min: 30, max: 180 }),
    startHour: hourArbitrary,
    endHour: hourArbitrary,
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  });

  function assertSlots(checkSlots) {
    globalThis.setTimeZone(timeZone);
    fc.assert(
      fc.property(
        reminderArbitrary,
        fc.integer({ min: -2880, max: 360 }),
        (reminder, offsetMin) => {
          const time = new Date(Date.parse(`${changeDate}T00:00`) + offsetMin * 60000);
          checkSlots(listUpcomingSlots(createSettings(reminder), time, 0), reminder, time);
        },
      ),
      { seed: 1448, numRuns: 150 },
    );
  }

  function isActiveTime(time, { startHour, endHour, days }) {
    const windowHourCount = (endHour - startHour + 24) % 24 || 24;
    const elapsedHourCount = (time.getHours() - startHour + 24) % 24;
    const windowDate = addDaysToDate(toLocalDate(time), time.getHours() < startHour ? -1 : 0);
    return elapsedHourCount < windowHourCount && days.includes(getWeekday(windowDate));
  }

  test('no slot is outside the active hours or weekdays', () => {
    assertSlots((slots, reminder) => {
      expect(slots.filter((slotMs) => !isActiveTime(new Date(slotMs), reminder))).toEqual([]);
    });
  });

  test('there are 1 to 60 slots', () => {
    assertSlots((slots) => {
      expect(slots.length).toBeGreaterThan(0);
      expect(slots.length).toBeLessThanOrEqual(60);
    });
  });

  test('slots ascend from the current time', () => {
    assertSlots((slots, _, time) => {
      expect(slots.filter((slotMs, index) => slotMs <= (slots[index - 1] ?? time))).toEqual([]);
    });
  });
});
