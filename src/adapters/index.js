// The native adapters that index.js passes to App. Each file documents its interface.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { appState } from './appState';
import { clock } from './clock';
import { createCuePlayer } from './cuePlayer';
import { deviceLocale } from './deviceLocale';
import { healthStore } from './healthStore';
import { logger } from './logger';
import { notifier } from './notifier';
import { pedometer } from './pedometer';
import { systemSettings } from './systemSettings';

export function createNativeAdapters() {
  return {
    appState,
    clock,
    cuePlayer: createCuePlayer(),
    deviceLocale,
    healthStore,
    keyValueStore: AsyncStorage,
    logger,
    notifier,
    openDatabase: () => openDatabaseAsync('mamsha.db'),
    pedometer,
    systemSettings,
  };
}
