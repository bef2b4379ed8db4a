import initSqlJs from 'sql.js';

import { createAdjustableClock } from '@dev/fakes/clock';

import { createDatabase } from '@/db/database';
import type { SqlExecutor } from '@/db/sql-executor';

/** Sunday, at noon in the local time zone. */
export const TEST_NOW = new Date(2027, 0, 10, 12);

/** A clock that stands still until `setNow` moves it. */
export function createTestClock(now = TEST_NOW) {
  return createAdjustableClock({ getNow: () => now, subscribe: () => () => undefined });
}

export async function openTestSqlite(): Promise<SqlExecutor> {
  const connection = new (await initSqlJs()).Database();
  return async (sql, params) => connection.exec(sql, params as never)[0]?.values ?? [];
}

export async function createTestDatabase(clock = createTestClock()) {
  return createDatabase(await openTestSqlite(), clock);
}
