import { runInTransaction, type SqlExecutor } from './sql-executor';

/** Applies each migration beyond `PRAGMA user_version`, in a transaction of its own. */
export async function applyMigrations(
  executeSql: SqlExecutor,
  migrations: readonly (readonly string[])[],
): Promise<void> {
  const [versionRow] = await executeSql('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);

  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(executeSql, async () => {
      for (const statement of statements) await executeSql(statement, []);
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
