// Badges that count events: workouts, completed plans, GPS walks and challenges won.
import { group } from 'd3-array';
import { createAward, listBadgesOfKind } from './definitions';

/** `events` is [{ kind, date }], oldest first. Returns { totals: { [kind]: count }, awards }. */
export function evaluateEventBadges(events) {
  const totals = {};
  const awards = [];
  for (const [kind, kindEvents] of group(events, (event) => event.kind)) {
    totals[kind] = kindEvents.length;
    for (const { key, threshold } of listBadgesOfKind(kind)) {
      const event = kindEvents[threshold - 1];
      if (event) awards.push(createAward(key, { date: event.date, value: threshold }));
    }
  }
  return { totals, awards };
}
