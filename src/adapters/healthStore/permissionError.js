// The error of a write that the user has not allowed. Its code is the one that Health Connect uses.

export function createPermissionError(typeName) {
  const error = new Error(`Write permission is missing for ${typeName}`);
  return Object.assign(error, { code: 'PERMISSION_ERROR' });
}
