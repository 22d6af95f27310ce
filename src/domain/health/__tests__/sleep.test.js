import { buildSleepNights } from '../sleep';

const RANGE = { startDate: '2027-01-13', endDate: '2027-01-13' };

/** A time without a date is on 2027-01-13. */
function createSample(start, end, isAsleep = true) {
  const parseTime = (text) => new Date(text.includes('T') ? text : `2027-01-13T${text}`);
  return { startTime: parseTime(start), endTime: parseTime(end), isAsleep };
}

function buildNight(...samples) {
  return buildSleepNights(samples, RANGE)[0];
}

test('separates a split night that two sources recorded from an afternoon nap', () => {
  const night = buildNight(
    createSample('00:30', '04:30'),
    createSample('05:15', '07:00'),
    createSample('14:00', '15:30'),
    createSample('00:30', '04:30'),
  );

  expect(night).toMatchObject({ minutes: 345, napMinutes: 90 });
});

test('counts partly overlapping and contained samples once', () => {
  const night = buildNight(
    createSample('03:00', '07:00'),
    createSample('00:00', '05:00'),
    createSample('01:00', '02:00'),
  );

  expect(night.minutes).toBe(420);
});

test.each([
  ['06:59', { minutes: 301, napMinutes: 0 }],
  ['07:00', { minutes: 240, napMinutes: 60 }],
])('after waking at 04:00, sleep from %s to 08:00 gives %o', (start, expected) => {
  expect(buildNight(createSample('00:00', '04:00'), createSample(start, '08:00'))).toMatchObject(
    expected,
  );
});

test('assigns a night that crosses midnight to its wake date', () => {
  const nights = buildSleepNights(
    [createSample('2027-01-12T22:00', '2027-01-12T23:50'), createSample('00:00', '06:00')],
    { startDate: '2027-01-12', endDate: '2027-01-13' },
  );

  expect(nights.map(({ minutes }) => minutes)).toEqual([null, 470]);
});

test('takes the longest period as the night, even in daytime', () => {
  const night = buildNight(createSample('01:00', '03:00'), createSample('07:00', '13:00'));

  expect(night).toMatchObject({ minutes: 360, napMinutes: 120 });
});

test('labels time in bed when no source measured sleep', () => {
  expect(buildNight(createSample('00:00', '07:30', false))).toMatchObject({
    minutes: 450,
    isInBedOnly: true,
  });
});

test('ignores time in bed around measured sleep', () => {
  const night = buildNight(createSample('00:00', '08:00', false), createSample('01:00', '06:00'));

  expect(night).toMatchObject({ minutes: 300, napMinutes: 0, isInBedOnly: false });
});

test('keeps a measured nap apart from a night that has only time in bed', () => {
  const night = buildNight(createSample('00:00', '07:00', false), createSample('14:00', '14:40'));

  expect(night).toMatchObject({ minutes: 420, napMinutes: 40 });
});

test('treats a zero-length sample as a missing night', () => {
  expect(buildNight(createSample('07:00', '07:00')).minutes).toBeNull();
});
