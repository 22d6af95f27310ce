// Opens the data that each release wrote. The files in test/fixtures/<version>/ never change, so a
// failure here requires a migration or a conversion in the app.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listBadges } from '../../src/domain/badges/definitions';
import { EXERCISE_LIBRARY } from '../../src/domain/workouts/exercises';
import { findPlan } from '../../src/domain/workouts/plans';
import { readBackupRecords } from '../../src/storage/backupRepository';
import { openAppDatabase } from '../../src/storage/database';
import { importText } from '../backupScenario';
import { createSqlConnection } from '../createSqlConnection';
import { createTestDevice } from '../createTestDevice';
import { advanceClock, restartServices, startServices } from '../startServices';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

function readFixture(version, fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName), 'utf8');
}

function readJsonFixture(version, fileName) {
  return JSON.parse(readFixture(version, fileName));
}

/** Launches the services on the database and step samples of `version`, at the time of its backup. */
async function startWithDatabase(version) {
  const { exportedAt } = readJsonFixture(version, 'backup.json');
  const connection = await createSqlConnection();
  await connection.execAsync(readFixture(version, 'database.sql'));
  const stepSamples = readJsonFixture(version, 'stepSamples.json');
  const device = await createTestDevice({ startTime: exportedAt, stepSamples });
  const adapters = { ...device.adapters, openDatabase: async () => connection };
  return restartServices({ ...device, adapters, connection });
}

function readSchema(database) {
  return database.selectRows('SELECT name, sql FROM sqlite_master ORDER BY name');
}

// The zone in which the fixtures were recorded.
beforeEach(() => globalThis.setTimeZone('Asia/Riyadh'));

describe.each(readdirSync(FIXTURE_DIRECTORY))('the data of release %s', (version) => {
  const { format, schemaVersion, exportedAt, settings, ...records } = readJsonFixture(
    version,
    'backup.json',
  );
  const { badgeKeys, exerciseKeys, dayIdsByPlanKey } = readJsonFixture(version, 'bundledKeys.json');

  async function startWithImport() {
    const device = await startServices({ startTime: exportedAt, settings: null });
    await importText(device, readFixture(version, 'backup.json'));
    return device;
  }

  test('migrates to the schema of a fresh install', async () => {
    const { services } = await startWithDatabase(version);

    expect(await readSchema(services.database)).toEqual(
      await readSchema(await openAppDatabase(createSqlConnection)),
    );
  });

  test('launches without a logged error', async () => {
    const { controls } = await startWithDatabase(version);

    expect(controls.getState().loggedErrors).toEqual([]);
  });

  test('keeps the stored settings and the onboarding state', async () => {
    const { services } = await startWithDatabase(version);

    expect(services.settings.store.getState()).toMatchObject({
      settings,
      isOnboardingComplete: true,
    });
  });

  test('keeps every stored record', async () => {
    const { services } = await startWithDatabase(version);

    expect(await readBackupRecords(services.database)).toMatchObject(records);
  });

  test('imports every record of the backup', async () => {
    const { services } = await startWithImport();

    expect(await readBackupRecords(services.database)).toMatchObject(records);
  });

  test('imports every setting of the backup', async () => {
    const { updatedAt, ...expectedSettings } = settings;

    const { services } = await startWithImport();

    expect(services.settings.getSettings()).toMatchObject(expectedSettings);
  });

  test('adopts every cloud setting at a first launch', async () => {
    const cloudSettings = readJsonFixture(version, 'cloudSettings.json');

    const { services } = await startServices({
      startTime: exportedAt,
      settings: null,
      cloudSettings,
    });

    expect(services.settings.getSettings()).toMatchObject(cloudSettings);
  });

  test('finds every badge', () => {
    expect(listBadges().map(({ key }) => key)).toEqual(expect.arrayContaining(badgeKeys));
  });

  test('finds every exercise', () => {
    expect(EXERCISE_LIBRARY.map(({ key }) => key)).toEqual(expect.arrayContaining(exerciseKeys));
  });

  test.each(Object.entries(dayIdsByPlanKey))('finds every day of plan %s', (planKey, dayIds) => {
    expect(findPlan(planKey).days.map(({ dayId }) => dayId)).toEqual(
      expect.arrayContaining(dayIds),
    );
  });
});

describe('the database of release 1.0.0', () => {
  test('gives a streak of 10 days', async () => {
    const { services } = await startWithDatabase('1.0.0');

    expect(services.activity.todayStore.getState().progress.currentStreak).toBe(10);
  });

  test('restores the paused session with 30 s of its second step left', async () => {
    const { services } = await startWithDatabase('1.0.0');

    expect(services.session.store.getState().playback).toMatchObject({
      stepIndex: 1,
      remainingSec: 30,
    });
  });

  test('logs all 3 steps when the paused session is resumed and finished', async () => {
    const { services } = await startWithDatabase('1.0.0');

    services.session.resumeSession();
    await advanceClock(120000);

    const [latestLog] = await services.workouts.listWorkoutLogs();
    expect(latestLog).toMatchObject({ workoutName: 'حصة الصباح', completedSteps: 3 });
  });

  test('saves the paused walk with its distance and duration', async () => {
    const { services } = await startWithDatabase('1.0.0');

    await services.walk.stopWalk();

    const [latestLog] = await services.walk.listWalkLogs();
    expect(latestLog).toMatchObject({ distanceM: 167.159, activeSec: 150 });
  });

  test('writes the pending walk and its 6 route points to the health store', async () => {
    const { controls } = await startWithDatabase('1.0.0');

    expect(controls.getState().workoutSamples.map(({ route }) => route.length)).toEqual([6]);
  });

  test('keeps the Ramadan offer dismissed', async () => {
    const { services } = await startWithDatabase('1.0.0');

    expect(services.ramadan.store.getState().dismissedHijriYear).toBe(1448);
  });

  test('keeps the Week Review offer dismissed', async () => {
    const { services } = await startWithDatabase('1.0.0');

    expect(services.stories.store.getState().dismissedStartDate).toBe('2027-01-30');
  });
});
