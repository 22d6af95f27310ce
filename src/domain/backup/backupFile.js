// The backup file: one versioned JSON document.
import { VALIDATION_OPTIONS } from '../settingsSchema';
import { BACKUP_SCHEMA } from './backupSchema';

const FORMAT_NAME = 'mamsha-backup';
const SCHEMA_VERSION = 1;

export const MAX_BACKUP_MB = 20;

/**
 * `reason` is 'tooLarge', 'notBackup', 'damaged', 'newerVersion' or 'invalid'. For 'invalid',
 * `fieldName` is the top-level field that failed validation.
 */
class BackupFileError extends Error {
  constructor(reason, message, fieldName) {
    super(message);
    this.name = 'BackupFileError';
    this.reason = reason;
    this.fieldName = fieldName;
  }
}

function parseJson(text) {
  try {
    // trim() also removes the byte order mark that Windows editors add.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupFileError(text.includes(FORMAT_NAME) ? 'damaged' : 'notBackup', error.message);
  }
}

/** `userData` has settings, weightPlan and one array per collection of BACKUP_SCHEMA. */
export function serializeBackup(userData, time) {
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: time.toISOString(),
    ...userData,
  });
}

export function checkBackupSize(sizeBytes) {
  const maxBytes = MAX_BACKUP_MB * 1024 * 1024;
  if (sizeBytes > maxBytes) {
    throw new BackupFileError(
      'tooLarge',
      `sizeBytes must be at most ${maxBytes}, received ${sizeBytes}`,
    );
  }
}

/** Returns the validated user data and exportedAt, or throws a BackupFileError. */
export function parseBackup(text) {
  const content = parseJson(text);
  if (content?.format !== FORMAT_NAME) {
    throw new BackupFileError('notBackup', `format must be ${FORMAT_NAME}`);
  }
  if (content.schemaVersion !== SCHEMA_VERSION) {
    throw new BackupFileError(
      content.schemaVersion > SCHEMA_VERSION ? 'newerVersion' : 'invalid',
      `schemaVersion must be ${SCHEMA_VERSION}, received ${JSON.stringify(content.schemaVersion)}`,
      'schemaVersion',
    );
  }
  const { value, error } = BACKUP_SCHEMA.validate(content, VALIDATION_OPTIONS);
  if (error) throw new BackupFileError('invalid', error.message, error.details[0].path[0]);
  return value;
}
