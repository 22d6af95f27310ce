export const locationTracker = {};
