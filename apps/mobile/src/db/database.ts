import { Mutex } from 'async-mutex';
import type { Table } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createListeners, type Unsubscribe } from '@/lib/listeners';
import type { Clock } from '@/services/clock';

import { applyMigrations } from './migrate';
import migrations from './migrations/migrations.json';
import { runInTransaction, type SqlExecutor } from './sql-executor';

export type Orm = SqliteRemoteDatabase;

export interface Transaction {
  orm: Orm;
  now: Date;
  /** Subscribers are told about these tables after the commit. */
  changedTables: Set<Table>;
}

/**
 * Tasks run one at a time, because they share a connection.
 * A task that calls `read` or `write` itself therefore never finishes.
 */
export interface Database {
  read: <Result>(task: (orm: Orm) => Promise<Result>) => Promise<Result>;
  write: <Result>(task: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  subscribe: (listener: (changedTables: ReadonlySet<Table>) => void) => Unsubscribe;
}

export function createDatabase(executeSql: SqlExecutor, clock: Clock): Database {
  const orm = drizzle(async (sql, params, method) => {
    const rows = await executeSql(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const mutex = new Mutex();
  const changeListeners = createListeners<ReadonlySet<Table>>();
  let isMigrated = false;

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isMigrated) {
        // Deleted records are overwritten in the file, not just unlinked.
        await executeSql('PRAGMA secure_delete = ON', []);
        await applyMigrations(executeSql, migrations);
        isMigrated = true;
      }
      return task();
    });
  }

  return {
    read: (task) => enqueueTask(() => task(orm)),
    async write(task) {
      const changedTables = new Set<Table>();
      const result = await enqueueTask(() =>
        runInTransaction(executeSql, () => task({ orm, now: clock.getNow(), changedTables })),
      );
      if (changedTables.size > 0) changeListeners.notify(changedTables);
      return result;
    },
    subscribe: changeListeners.subscribe,
  };
}
