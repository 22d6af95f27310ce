// The native adapters that index.js passes to App. Each file documents its interface.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { appIcon } from './appIcon';
import { appState } from './appState';
import { clock } from './clock';
import { createCuePlayer } from './cuePlayer';
import { deviceLocale } from './deviceLocale';
import { fileSharing } from './fileSharing';
import { healthStore } from './healthStore';
import { locationTracker } from './locationTracker';
import { logger } from './logger';
import { notifier } from './notifier';
import { pedometer } from './pedometer';
import { settingsSync } from './settingsSync';
import { systemSettings } from './systemSettings';
import { watchConnectivity } from './watchConnectivity';
import { widgetPublisher } from './widgetPublisher';

// Loads react-native-maps with the first map instead of at launch.
function LazyMapView(mapProps) {
  const MapView = require('./MapView').default;
  return <MapView {...mapProps} />;
}

export function createNativeAdapters() {
  return {
    appIcon,
    appState,
    clock,
    cuePlayer: createCuePlayer(),
    deviceLocale,
    fileSharing,
    healthStore,
    keyValueStore: AsyncStorage,
    locationTracker,
    logger,
    MapView: LazyMapView,
    notifier,
    // By default a start-up retry shares the native handle of the failed attempt, and Android closes
    // that handle when the first connection is garbage collected.
    openDatabase: () => openDatabaseAsync('mamsha.db', { useNewConnection: true }),
    pedometer,
    settingsSync,
    systemSettings,
    watchConnectivity,
    widgetPublisher,
  };
}
