// The rejection of a health store call that the user has not permitted.

export class HealthPermissionError extends Error {
  /** `accessType` is 'read' or 'write'. */
  constructor(accessType, sampleType) {
    super(`The ${accessType} permission for ${sampleType} is not granted`);
    this.name = 'HealthPermissionError';
  }
}
