// Reads and writes the records of a backup. A record is a row whose JSON columns are parsed.
import { readDocument, writeDocument } from './documentRepository';

export const BACKUP_DOCUMENT_NAMES = ['weightPlan'];

export const BACKUP_TABLES = {
  metDates: { tableName: 'met_dates' },
  pedometerTotals: { tableName: 'pedometer_totals' },
  badgeAwards: { tableName: 'badge_awards' },
  challenges: { tableName: 'challenges' },
  customWorkouts: { tableName: 'custom_workouts', jsonFields: ['steps'] },
  workoutLogs: { tableName: 'workout_logs' },
  walkLogs: { tableName: 'walk_logs', jsonFields: ['splitTimes', 'segmentStarts'] },
  planEnrollments: { tableName: 'plan_enrollments', jsonFields: ['completedDays'] },
};

function toRecord(row, jsonFields = []) {
  const record = { ...row };
  for (const field of jsonFields) {
    record[field] = JSON.parse(row[`${field}Json`]);
    delete record[`${field}Json`];
  }
  return record;
}

function toRow(record, jsonFields = []) {
  const row = { ...record };
  for (const field of jsonFields) {
    row[`${field}Json`] = JSON.stringify(record[field]);
    delete row[field];
  }
  return row;
}

/** Resolves with each document (or null) and one array for each key of BACKUP_TABLES. */
export async function readBackupRecords(transaction) {
  const records = {};
  for (const name of BACKUP_DOCUMENT_NAMES) records[name] = await readDocument(transaction, name);
  for (const [name, { tableName, jsonFields }] of Object.entries(BACKUP_TABLES)) {
    const rows = await transaction.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
    records[name] = rows.map((row) => toRecord(row, jsonFields));
  }
  return records;
}

/** `records` must be validated, because their keys become column names. */
export async function writeBackupRecords(transaction, records) {
  for (const name of BACKUP_DOCUMENT_NAMES) {
    if (records[name] !== null) await writeDocument(transaction, name, records[name]);
  }
  for (const [name, { tableName, jsonFields }] of Object.entries(BACKUP_TABLES)) {
    const rows = records[name].map((record) => toRow(record, jsonFields));
    await transaction.insertRows(tableName, rows, { onConflict: 'REPLACE' });
  }
}
