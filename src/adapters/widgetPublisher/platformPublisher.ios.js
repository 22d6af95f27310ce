// WidgetKit replays a stored timeline without running the app, so each date gets one entry.
import { createWidget } from 'expo-widgets';
import { addDaysToDate, getDayStartTime, listDates } from '../../domain/dates';
import { selectWidgetContent } from '../../domain/widgetContent';
import HomeScreenWidget from '../../widgets/ios/HomeScreenWidget';
import LockScreenWidget from '../../widgets/ios/LockScreenWidget';

/** The last entry is dated after the last of `snapshot.days`, so it displays the notice. */
function buildTimeline(snapshot) {
  const endDate = addDaysToDate(snapshot.date, snapshot.days.length);
  return listDates({ startDate: snapshot.date, endDate }).map((date) => ({
    date: getDayStartTime(date),
    props: selectWidgetContent(snapshot, date),
  }));
}

export const widgetPublisher = {
  async publishSnapshot(snapshot) {
    const timeline = buildTimeline(snapshot);
    // The names are those in plugins/features/widgets.js.
    createWidget('HomeScreenWidget', HomeScreenWidget).updateTimeline(timeline);
    createWidget('LockScreenWidget', LockScreenWidget).updateTimeline(timeline);
  },
};
