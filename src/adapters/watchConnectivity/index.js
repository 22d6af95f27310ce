/**
 * WatchConnectivity: the link to the watchOS app.
 *
 * - sendSnapshot(snapshot): queues the result of buildWidgetSnapshot, replacing an undelivered one.
 *   Resolving does not mean delivered, and it also resolves when there is no watch.
 */
export { watchConnectivity } from './platformConnectivity';
