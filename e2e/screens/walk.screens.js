import { getRouteCoordinate } from '../../dev/fakes/simulatedRoute';
import { captureScreen } from '../support/captureScreen';

const PERSIST_DELAY_MS = 1000;

/** Emits the simulated route from `startM` to `endM` at a varying pace, starting at the clock's time. */
async function emitRoute(preview, startM, endM, { delaySec = 1, accuracyM = 5 } = {}) {
  const { clockOffsetMs } = await preview.callControl('getState');
  const points = [];
  let time = Date.now() + clockOffsetMs + delaySec * 1000;
  for (let distanceM = startM; distanceM <= endM; distanceM += 10) {
    points.push({ time, accuracyM, ...getRouteCoordinate(distanceM) });
    time += Math.round(7100 + 900 * Math.cos(distanceM / 480));
  }
  await preview.callControl('emitLocations', points);
}

async function openWalk({ page }) {
  await page.getByTestId('open-walk').click();
  await page.getByTestId('walk-start').waitFor();
}

async function recordWalk({ page, preview }, distanceM) {
  await openWalk({ page });
  await page.getByTestId('walk-start').click();
  await page.getByTestId('walk-pause').waitFor();
  await emitRoute(preview, 0, distanceM);
  await preview.callControl('emitSteps', Math.round(distanceM * 1.35));
}

function captureRecording(name, { distanceM, testIDs = [], scenario, prepare }) {
  captureScreen(name, {
    scenario,
    async navigate(context) {
      await recordWalk(context, distanceM);
      await prepare?.(context.preview, context.page);
      for (const testID of testIDs) await context.page.getByTestId(testID).click();
    },
  });
}

async function openPastWalks({ page }) {
  await openWalk({ page });
  await page.getByTestId('walk-open-past').click();
}

function captureDetail(name, prepare) {
  captureScreen(name, {
    async navigate({ page, preview }) {
      await openPastWalks({ page });
      await prepare?.(preview);
      await page.getByTestId('past-walk').first().click();
      await page.getByTestId('walk-distance').waitFor();
    },
  });
}

captureScreen('walk-searching', { navigate: openWalk });
for (const [name, accuracyM] of [
  ['walk-ready', 5],
  ['walk-ready-weak', 65],
]) {
  captureScreen(name, {
    async navigate({ page, preview }) {
      await openWalk({ page });
      await page.getByTestId('walk-signal').waitFor();
      await emitRoute(preview, 0, 0, { accuracyM });
    },
  });
}

for (const [name, location] of [
  ['walk-not-requested', 'notRequested'],
  ['walk-denied', 'denied'],
  ['walk-approximate', 'approximate'],
  ['walk-services-off', 'servicesOff'],
]) {
  captureScreen(name, { scenario: { permissions: { location } }, navigate: openWalk });
}

captureRecording('walk-live', { distanceM: 1840 });
captureRecording('walk-paused', { distanceM: 1100, testIDs: ['walk-camera', 'walk-pause'] });
captureRecording('walk-today-card', { distanceM: 1840, testIDs: ['walk-close'] });
captureRecording('walk-short', { distanceM: 60, testIDs: ['walk-stop'] });
captureRecording('walk-summary', { distanceM: 2300, testIDs: ['walk-stop'] });
captureRecording('walk-delete', { distanceM: 400, testIDs: ['walk-stop', 'log-delete'] });
captureRecording('walk-splits', { distanceM: 4400, testIDs: ['walk-stop', 'walk-splits'] });

captureRecording('walk-access-lost', {
  distanceM: 600,
  async prepare(preview) {
    await preview.callControl('setPermission', 'location', 'denied');
    await preview.callControl('reopenApp');
  },
});

captureRecording('walk-interrupted', {
  distanceM: 600,
  async prepare(preview, page) {
    await preview.callControl('setTime', '2027-01-13T21:00:00+03:00');
    await page.waitForTimeout(PERSIST_DELAY_MS);
    await page.reload();
  },
  testIDs: ['open-walk'],
});

captureRecording('walk-write-failed', {
  distanceM: 400,
  prepare: (preview) => preview.callControl('setHealthStoreMode', 'failing'),
  testIDs: ['walk-stop', 'health-write-failed'],
});

captureRecording('walk-summary-gap', {
  scenario: { permissions: { health: 'denied' } },
  distanceM: 500,
  prepare: (preview) => emitRoute(preview, 800, 1200, { delaySec: 210 }),
  testIDs: ['walk-stop', 'walk-gap'],
});

captureScreen('past-walks', { navigate: openPastWalks });
captureScreen('past-walks-empty', { scenario: { name: 'empty-store' }, navigate: openPastWalks });
captureDetail('walk-detail');
captureDetail('walk-detail-loading', (preview) =>
  preview.callControl('setHealthStoreMode', 'slow'),
);
captureDetail('walk-detail-error', (preview) =>
  preview.callControl('setHealthStoreMode', 'failing'),
);
captureDetail('walk-detail-no-route', (preview) =>
  preview.callControl('setPermission', 'health', 'denied'),
);
