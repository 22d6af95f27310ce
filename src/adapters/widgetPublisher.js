export const widgetPublisher = {};
