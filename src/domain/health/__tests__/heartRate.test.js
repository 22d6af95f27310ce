import { buildHeartRateDays } from '../heartRate';

const RANGE = { startDate: '2027-01-12', endDate: '2027-01-13' };

test('averages the samples of a date and leaves a date without samples null', () => {
  const samples = [
    { time: new Date('2027-01-13T00:10'), bpm: 60 },
    { time: new Date('2027-01-13T23:50'), bpm: 65 },
  ];

  expect(buildHeartRateDays(samples, RANGE)).toEqual([
    { date: '2027-01-12', bpm: null },
    { date: '2027-01-13', bpm: 62.5 },
  ]);
});

test('discards a reading of 0', () => {
  const [day] = buildHeartRateDays([{ time: new Date('2027-01-12T07:00'), bpm: 0 }], RANGE);

  expect(day.bpm).toBeNull();
});
