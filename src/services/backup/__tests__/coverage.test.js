// Fails when new stored data is neither part of the backup nor excluded here with a reason.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createSqlConnection } from '../../../../test/createSqlConnection';
import { FIELDS_BY_COLLECTION } from '../../../domain/backup/backupSchema';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { SETTINGS_SCHEMA } from '../../../domain/settingsSchema';
import { BACKUP_DOCUMENT_NAMES, BACKUP_TABLES } from '../../../storage/backupRepository';
import { openAppDatabase } from '../../../storage/database';

const EXCLUDED_TABLES = {
  active_walk: 'Transient',
  documents: 'Checked per document',
  pending_health_writes: 'Belongs to the health store of this phone',
  route_points: 'Routes are kept only in the health store',
};

const EXCLUDED_DOCUMENTS = {
  activeSession: 'Transient',
  dismissedRamadanYear: 'Prompt state',
  dismissedReviewStartDate: 'Prompt state',
  goalCelebrationDate: 'Prompt state',
  isCloudClearPending: 'Transient',
  isOnboardingComplete: 'Each phone asks for its own permissions',
  highestLevel: 'Prompt state',
};

const SOURCE_DIRECTORY = path.join(__dirname, '../../..');

async function selectNames(sql, parameters) {
  const database = await openAppDatabase(createSqlConnection);
  return (await database.selectRows(sql, parameters)).map(({ name }) => name).sort();
}

function listDocumentNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.includes('__tests__'))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(/_DOCUMENT = '(\w+)'/g)].map(([, name]) => name));
}

test('every table is backed up or excluded', async () => {
  const backupTableNames = Object.values(BACKUP_TABLES).map(({ tableName }) => tableName);

  expect(await selectNames("SELECT name FROM sqlite_master WHERE type = 'table'")).toEqual(
    [...backupTableNames, ...Object.keys(EXCLUDED_TABLES)].sort(),
  );
});

test.each(Object.entries(BACKUP_TABLES))(
  '%s has every column of its table',
  async (name, { tableName, jsonFields = [] }) => {
    const expectedColumns = Object.keys(FIELDS_BY_COLLECTION[name])
      .map((field) => (jsonFields.includes(field) ? `${field}Json` : field))
      .map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());

    expect(await selectNames('SELECT name FROM pragma_table_info(?)', [tableName])).toEqual(
      expectedColumns.sort(),
    );
  },
);

test('every document is backed up or excluded', () => {
  expect(
    listDocumentNames()
      .filter((name) => !(name in EXCLUDED_DOCUMENTS))
      .sort(),
  ).toEqual(['settings', ...BACKUP_DOCUMENT_NAMES]);
});

test('every setting is backed up', () => {
  expect(Object.keys(SETTINGS_SCHEMA.describe().keys).sort()).toEqual(
    Object.keys(DEFAULT_SETTINGS).sort(),
  );
});
