// iOS widgets replay a stored timeline and never start the app, so there is no task to register.
export function registerWidgetTask() {}
