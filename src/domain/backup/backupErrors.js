// Error messages may reach a crash report, so they name fields and offsets but no file content.

export class NotABackupError extends Error {
  name = 'NotABackupError';
}

export class CorruptBackupError extends Error {
  name = 'CorruptBackupError';
}

export class NewerBackupVersionError extends Error {
  name = 'NewerBackupVersionError';
}

export function assertBackupIntegrity(condition, message) {
  if (!condition) {
    throw new CorruptBackupError(message);
  }
}
