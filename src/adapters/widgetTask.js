export function registerWidgetTask() {}
