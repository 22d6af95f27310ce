// Leads a rendered App to the GPS Walk screen. Each function resolves with the result of renderApp.
import { dismissCelebrations, performAction, pressTestId, renderApp } from './renderApp';
import { emitStraightWalk } from './walkPoints';

export async function openWalk(scenario) {
  const app = await renderApp(scenario);
  await dismissCelebrations();
  await pressTestId('open-walk');
  return app;
}

export async function startWalk(scenario) {
  const app = await openWalk(scenario);
  await pressTestId('walk-start');
  return app;
}

export async function recordWalk(distanceM, scenario) {
  const app = await startWalk(scenario);
  await performAction(() => emitStraightWalk(app, { distanceM }));
  return app;
}
