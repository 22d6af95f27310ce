const SNAPSHOT = { date: '2027-01-13', days: [] };
const CONTEXT = { snapshotJson: '{"date":"2027-01-13","days":[]}' };

jest.mock('../logger', () => ({ logger: { logError: jest.fn() } }));
jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: jest.fn(),
  updateApplicationContext: jest.fn(),
  watchEvents: new (require('node:events').EventEmitter)(),
}));

/** Loads the adapter again, because it keeps the latest context in module scope. */
function loadAdapter({ isWatchAppInstalled }) {
  jest.resetModules();
  const library = require('react-native-watch-connectivity');
  library.getIsWatchAppInstalled.mockResolvedValue(isWatchAppInstalled);
  return { ...library, ...require('../logger'), ...require('../watchConnectivity') };
}

test('sends the snapshot as JSON in the application context', async () => {
  const { watchConnectivity, updateApplicationContext } = loadAdapter({
    isWatchAppInstalled: true,
  });

  await watchConnectivity.sendSnapshot(SNAPSHOT);

  expect(updateApplicationContext.mock.calls).toEqual([[CONTEXT]]);
});

test('resolves without sending when there is no watch app', async () => {
  const { watchConnectivity, updateApplicationContext } = loadAdapter({
    isWatchAppInstalled: false,
  });

  await watchConnectivity.sendSnapshot(SNAPSHOT);

  expect(updateApplicationContext).not.toHaveBeenCalled();
});

test('sends the latest snapshot once when the watch app is installed later', async () => {
  const { watchConnectivity, updateApplicationContext, watchEvents } = loadAdapter({
    isWatchAppInstalled: false,
  });
  await watchConnectivity.sendSnapshot({ date: '2027-01-12', days: [] });
  await watchConnectivity.sendSnapshot(SNAPSHOT);

  watchEvents.emit('installed', true);

  expect(updateApplicationContext.mock.calls).toEqual([[CONTEXT]]);
});

test('logs an application context error without the health data', async () => {
  const { watchConnectivity, watchEvents, logger } = loadAdapter({ isWatchAppInstalled: true });
  const error = { domain: 'WCErrorDomain', code: 7004 };
  await watchConnectivity.sendSnapshot(SNAPSHOT);

  watchEvents.emit('application-context-error', { context: CONTEXT, error });

  expect(logger.logError).toHaveBeenCalledWith('updateApplicationContext failed', error);
});
