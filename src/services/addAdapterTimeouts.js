// Makes a native call that never settles reject, so that no screen or queue waits forever.
import pTimeout from 'p-timeout';

// Methods that wait for the user (prompts, pickers, the share sheet) and subscriptions are left out.
export const ADAPTER_TIMEOUTS = {
  appIcon: { timeoutMs: 30000, methodPattern: /^setIconColor$/ },
  fileSharing: { timeoutMs: 20000, methodPattern: /^(write|delete)/ },
  healthStore: { timeoutMs: 20000, methodPattern: /^(get|read|save|delete)/ },
  keyValueStore: { timeoutMs: 10000, methodPattern: /^(get|multi)/ },
  locationTracker: { timeoutMs: 10000, methodPattern: /^(get|start|stop)/ },
  notifier: { timeoutMs: 10000, methodPattern: /^(permissionState|schedule|list|cancel)/ },
  pedometer: { timeoutMs: 10000, methodPattern: /^(get|read)/ },
  settingsSync: { timeoutMs: 10000, methodPattern: /^(pull|push|clear)$/ },
  watchConnectivity: { timeoutMs: 3000, methodPattern: /^sendSnapshot$/ },
  widgetPublisher: { timeoutMs: 3000, methodPattern: /^publishSnapshot$/ },
};

export function addAdapterTimeouts(adapters) {
  const timedAdapters = { ...adapters };
  for (const [adapterName, { timeoutMs, methodPattern }] of Object.entries(ADAPTER_TIMEOUTS)) {
    const adapter = adapters[adapterName];
    timedAdapters[adapterName] = Object.create(adapter);
    for (const methodName of Object.keys(adapter).filter((name) => methodPattern.test(name))) {
      timedAdapters[adapterName][methodName] = async (...args) =>
        pTimeout(adapter[methodName](...args), {
          milliseconds: timeoutMs,
          message: `${adapterName}.${methodName} timed out after ${timeoutMs} ms`,
        });
    }
  }
  return timedAdapters;
}
