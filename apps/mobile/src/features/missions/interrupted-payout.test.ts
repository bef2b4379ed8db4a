import { openTestSqlite } from '@test/database';
import { addActivity, readWallet, serveInstallRoutes } from '@test/missions';
import { createTestServices, type TestServices } from '@test/services';

import { createDatabase } from '@/db/database';
import type { SqlExecutor } from '@/db/sql-executor';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';

import { flushOfferQueue } from './offer-queue';
import { settleActivity } from './payouts';

/** The log mission, and the offer mission that the server confirms. */
const EXPECTED_COINS = 20;

/** Does what the app-wide hooks do at launch. */
async function payMissions(services: TestServices): Promise<void> {
  await services.database.write((transaction) => settleActivity(transaction, DEFAULT_CONFIG));
  await flushOfferQueue(services, DEFAULT_CONFIG);
}

/** Never executes statement `statementIndex`. Resolves to false if the payout ends before it. */
function interruptPayout(services: TestServices, executeSql: SqlExecutor, statementIndex: number) {
  return new Promise<boolean>((resolve, reject) => {
    let executedCount = 0;
    const database = createDatabase((sql, params) => {
      executedCount += 1;
      if (executedCount <= statementIndex) return executeSql(sql, params);
      resolve(true);
      return new Promise(() => undefined);
    }, services.clock);
    payMissions({ ...services, database }).then(() => resolve(false), reject);
  });
}

test('closing the app at any statement of a payout loses and doubles no coins', async () => {
  const executeSql = await openTestSqlite();
  const baseServices = await createTestServices();
  const services = { ...baseServices, database: createDatabase(executeSql, baseServices.clock) };
  serveInstallRoutes(services);
  await addActivity(services, 'session_logged');
  await addActivity(services, 'metric_opened', 2);
  const coinTotals: number[] = [];

  while (await interruptPayout(services, executeSql, coinTotals.length)) {
    // SQLite discards an open transaction at the next launch. Without one, ROLLBACK fails.
    await executeSql('ROLLBACK', []).catch(() => undefined);
    await payMissions(services);
    coinTotals.push((await readWallet(services)).coins);
    await executeSql('DELETE FROM mission_state', []);
    await executeSql('DELETE FROM offer_claim', []);
  }

  expect(new Set(coinTotals)).toEqual(new Set([EXPECTED_COINS]));
});
