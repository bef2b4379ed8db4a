/** Runs one statement on the single connection and returns its rows as arrays of values. */
export type SqlExecutor = (sql: string, params: unknown[]) => Promise<unknown[][]>;

export async function runInTransaction<Result>(
  executeSql: SqlExecutor,
  task: () => Promise<Result>,
): Promise<Result> {
  await executeSql('BEGIN IMMEDIATE', []);
  try {
    const result = await task();
    await executeSql('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails in turn.
    await executeSql('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
