import initSqlJs from 'sql.js';

// Started at import time, because renderRouter installs fake timers.
const sqlJsModule = initSqlJs();

export type MemoryConnection = Awaited<ReturnType<typeof openMemoryConnection>>;

/**
 * Real SQLite behind the production dialect. Closing retains the data, as a file does. Set
 * `onStatement` to record statements, or throw from it to make one fail.
 */
export async function openMemoryConnection(fileBytes?: Uint8Array) {
  const database = new (await sqlJsModule).Database(fileBytes);

  function queryRows(sql: string, parameters: (string | number | null)[] = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    onStatement: undefined as ((sql: string, parameters: unknown[]) => void) | undefined,
    queryRows,
    /** Resets the connection's pragmas, because sql.js reopens the file. */
    exportFile: () => database.export(),
    async getAllAsync(sql: string, parameters: (string | number | null)[]) {
      connection.onStatement?.(sql, parameters);
      return queryRows(sql, parameters);
    },
    async closeAsync() {},
  };
  return connection;
}
