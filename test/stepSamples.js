// Builders of step samples for scenarios. Times are local.
import { listDates } from '../src/domain/dates';

export function createStepSample(startTime, count, durationMinutes = 60) {
  return { startTime, endTime: new Date(startTime).getTime() + durationMinutes * 60000, count };
}

/** Returns a sample from 09:00 to 10:00 for each entry of { [date]: steps }. */
export function createSamplesByDate(stepsByDate) {
  return Object.entries(stepsByDate).map(([date, steps]) =>
    createStepSample(`${date}T09:00`, steps),
  );
}

export function createDailySamples(startDate, endDate, steps) {
  return listDates({ startDate, endDate }).flatMap((date) =>
    createSamplesByDate({ [date]: steps }),
  );
}
