export function registerBackgroundRefresh() {}
