import type { MemoryConnection } from './memory-connection';

export const FAULT_MESSAGE = 'disk I/O error';

/** What becomes of the open transaction when a statement fails. */
export const FAULT_MODES = ['rollback succeeds', 'SQLite rolls back', 'rollback fails'] as const;

export interface SqlFault {
  /** Counts from 0, `begin` and `commit` included. */
  statementIndex: number;
  mode: (typeof FAULT_MODES)[number];
}

/** Runs `write` with `fault` injected. Resolves to its error, or to null when it has no such statement. */
export async function runWithFault(
  connection: MemoryConnection,
  { statementIndex, mode }: SqlFault,
  write: () => Promise<unknown>,
): Promise<unknown> {
  let statementCount = 0;
  let hasFailed = false;
  let hasBegun = false;
  connection.onStatement = (sql) => {
    if (hasFailed && mode === 'rollback fails') throw new Error('database is locked');
    if (statementCount++ === statementIndex) {
      hasFailed = true;
      if (hasBegun && mode === 'SQLite rolls back') connection.queryRows('rollback');
      throw new Error(FAULT_MESSAGE);
    }
    hasBegun ||= sql.startsWith('begin');
  };
  try {
    await write();
  } catch (error) {
    if (!hasFailed) throw error;
    return error;
  } finally {
    connection.onStatement = undefined;
  }
  if (hasFailed) throw new Error(`write resolved although statement ${statementIndex} failed`);
  return null;
}
