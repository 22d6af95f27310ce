export function registerLocationTask() {}
