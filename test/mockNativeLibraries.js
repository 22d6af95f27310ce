// Mocks the native libraries that index.js imports, over one mutable phone. Import it before
// index.js. The Expo libraries that are not listed run over jest-expo's native module mocks.

export const mockPhone = {
  connection: null,
  hasHealthAccess: false,
  // The health store's total for the current date, which is its only data.
  stepCount: 0,
  taskExecutors: {},
  deliverHealthKitChange: null,
  updateIosTimeline: jest.fn(),
  drawAndroidWidget: jest.fn(),
};

const mockReadPermission = async () => ({ granted: true, canAskAgain: true });

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockPhone.connection }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({
  defineTask(taskName, executeTask) {
    mockPhone.taskExecutors[taskName] = executeTask;
  },
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
}));
jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: async () => true,
    getPermissionsAsync: mockReadPermission,
    requestPermissionsAsync: mockReadPermission,
    watchStepCount: () => ({ remove() {} }),
  },
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelAllScheduledNotificationsAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  setNotificationChannelAsync: async () => null,
  setNotificationHandler() {},
}));
jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: async () => false }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Riyadh' }] }));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('expo-alternate-app-icons', () => ({ getAppIconName: () => null }));
jest.mock('expo-audio', () => ({}));

// iOS only.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  UpdateFrequency: { hourly: 2 },
  isHealthDataAvailable: () => true,
  getRequestStatusForAuthorization: async () => (mockPhone.hasHealthAccess ? 2 : 1),
  async requestAuthorization() {
    mockPhone.hasHealthAccess = true;
  },
  queryQuantitySamples: async () => [{ startDate: new Date() }],
  queryStatisticsCollectionForQuantity: async (sampleType) =>
    sampleType === 'HKQuantityTypeIdentifierStepCount'
      ? [{ startDate: new Date(), sumQuantity: { unit: 'count', quantity: mockPhone.stepCount } }]
      : [],
  configureBackgroundTypes: async () => true,
  subscribeToChanges(typeIdentifier, listener) {
    mockPhone.deliverHealthKitChange = () => listener({ typeIdentifier });
  },
}));
jest.mock('react-native-cloud-storage', () => ({
  CloudKVStorage: {
    sync: async () => true,
    getItem: async () => null,
    setItem: async () => {},
    subscribeToExternalChanges() {},
    unsubscribeFromExternalChanges() {},
  },
}));
jest.mock('react-native-watch-connectivity', () => ({
  getIsWatchAppInstalled: async () => false,
  watchEvents: { addListener() {} },
}));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: mockPhone.updateIosTimeline }),
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

// Android only.
jest.mock('react-native-health-connect', () => {
  const { toLocalDate } = require('../src/domain/dates');
  return {
    SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
    getSdkStatus: async () => 3,
    initialize: async () => true,
    getGrantedPermissions: async () =>
      mockPhone.hasHealthAccess ? [{ accessType: 'read', recordType: 'Steps' }] : [],
    async requestPermission() {
      mockPhone.hasHealthAccess = true;
    },
    readRecords: async () => ({ records: [{ startTime: new Date().toISOString() }] }),
    aggregateGroupByDuration: async () => [],
    aggregateGroupByPeriod: async () => [
      {
        startTime: `${toLocalDate(new Date())}T00:00`,
        result: { COUNT_TOTAL: mockPhone.stepCount },
      },
    ],
  };
});
jest.mock('react-native-android-widget', () => {
  require('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 160 }],
    drawWidgetById: mockPhone.drawAndroidWidget,
  };
  return jest.requireActual('react-native-android-widget');
});
