export type DatabaseFailure = 'newer' | 'corrupt' | 'locked' | 'full' | 'migration' | 'unknown';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export class NewerDatabaseError extends Error {
  constructor(migrationName: string) {
    super(`the database has the unknown migration ${migrationName}`);
  }
}

export class MigrationError extends Error {
  constructor(cause: unknown) {
    super(`migration failed: ${getErrorMessage(cause)}`, { cause });
  }
}

/** expo-sqlite reports SQLite's result code only as message text. */
const MESSAGE_PATTERNS: [DatabaseFailure, RegExp][] = [
  ['corrupt', /disk image is malformed|malformed database schema|not a database/i],
  ['locked', /database (table )?is locked/i],
  ['full', /disk is full/i],
];

export function classifyDatabaseFailure(error: unknown): DatabaseFailure {
  if (error instanceof NewerDatabaseError) return 'newer';
  const match = MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(String(error)));
  return match?.[0] ?? (error instanceof MigrationError ? 'migration' : 'unknown');
}
