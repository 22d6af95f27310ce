/**
 * WidgetPublisher: expo-widgets on iOS and react-native-android-widget on Android.
 *
 * - publishSnapshot(snapshot): updates every widget from the result of buildWidgetSnapshot. Resolves
 *   when the user has added no widget, and rejects when the system refuses the update.
 */
export { widgetPublisher } from './platformPublisher';
