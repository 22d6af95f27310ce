// Health Connect has no change events. The periodic task and widget updates wake the app instead.

export async function observeSteps() {}
