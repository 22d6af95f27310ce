// Routes the asynchronous adapter calls and the SQL writes of one process through an interceptor.

const INTERCEPTED_ADAPTERS = [
  'appIcon',
  'cuePlayer',
  'fileSharing',
  'healthStore',
  'keyValueStore',
  'locationTracker',
  'notifier',
  'pedometer',
  'settingsSync',
  'watchConnectivity',
  'widgetPublisher',
];
const SYNCHRONOUS_METHOD_PATTERN = /^subscribe|Listener$/;

function describeStatement(sql, parameters) {
  const [statementStart, tableName] = /^.*?\b([a-z_]+)\b/s.exec(sql);
  return tableName === 'documents' ? `${statementStart} ${parameters[0]}` : statementStart;
}

/** `interceptCall(callName, performCall)` returns the promise that the caller receives. */
export function interceptAdapters({ adapters, connection }, interceptCall) {
  const interceptedAdapters = {
    ...adapters,
    openDatabase: async () => ({
      ...connection,
      runAsync: (...args) =>
        interceptCall(describeStatement(...args), () => connection.runAsync(...args)),
      withTransactionAsync: (task) =>
        interceptCall('BEGIN', () => connection.withTransactionAsync(task)),
    }),
  };

  for (const adapterName of INTERCEPTED_ADAPTERS) {
    interceptedAdapters[adapterName] = { ...adapters[adapterName] };
    for (const [methodName, method] of Object.entries(adapters[adapterName])) {
      if (typeof method !== 'function' || SYNCHRONOUS_METHOD_PATTERN.test(methodName)) continue;
      interceptedAdapters[adapterName][methodName] = (...args) =>
        interceptCall(`${adapterName}.${methodName}`, () => method(...args));
    }
  }
  return interceptedAdapters;
}
