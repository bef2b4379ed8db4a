import { createTestDatabase } from '@test/database';
import { buildChange, buildEntry } from '@test/factories/creator';
import fc from 'fast-check';

import { MAX_ROBUX_AMOUNT } from '@/db/schema/creator';

import {
  calculateBalance,
  calculateProgressPct,
  calculateShare,
  combineEntries,
  formatDollarValue,
} from './balance';
import { readLedger, saveEntry, setBalance } from './ledger-records';

test('90 at 70% is 63', () => {
  expect(calculateShare([buildEntry({ amount: 90 })], 70)).toBe(63);
});

test('the commission applies to the sum, not to each entry', () => {
  expect(calculateShare([buildEntry({ amount: 1 }), buildEntry({ amount: 1 })], 70)).toBe(1);
});

test.each([
  [21_429, 50],
  [42_857, 99],
  [42_858, 100],
  [100_000, 100],
])('%d at 70%% is %d%% of 30,000', (amount, expectedPct) => {
  expect(calculateProgressPct(calculateShare([buildEntry({ amount })], 70), 30_000)).toBe(
    expectedPct,
  );
});

test('a negative balance is no progress', () => {
  expect(calculateProgressPct(-500, 30_000)).toBe(0);
});

test('the balance equals an exact-integer reference', () => {
  const amount = fc.integer({ min: 0, max: MAX_ROBUX_AMOUNT });
  const ledgerArbitrary = fc.record({
    entries: fc.array(fc.record({ amount, isAfterFees: fc.boolean() }).map(buildEntry), {
      maxLength: 100,
    }),
    changes: fc.array(amount.map((value) => buildChange({ amount: -value }))),
  });
  const property = fc.property(
    ledgerArbitrary,
    fc.integer({ min: 0, max: 100 }),
    (ledger, commissionPct) => {
      let hundredths = 0n;
      for (const entry of ledger.entries) {
        hundredths += BigInt(entry.amount) * BigInt(entry.isAfterFees ? 100 : commissionPct);
      }
      const expected = ledger.changes.reduce(
        (total, change) => total + BigInt(change.amount),
        hundredths / 100n,
      );

      expect(calculateBalance(ledger, commissionPct)).toBe(Number(expected));
    },
  );
  fc.assert(property, { seed: 20270110 });
});

test('adding an entry before fees to one after fees keeps the balance', () => {
  const combined = combineEntries(
    buildEntry({ amount: 100, isAfterFees: true }),
    buildEntry({ amount: 100 }),
    70,
  );

  expect(combined).toMatchObject({ amount: 170, isAfterFees: true });
});

test.each([
  [30_000, 0.0038, '$114'],
  [15_000, 0.0035, '$52.50'],
  [1_000_015, 0.0054, '$5,400.08'],
])('%d Robux at %d is %s', (balance, rate, expected) => {
  expect(formatDollarValue(balance, rate)).toBe(expected);
});

test('repeated direct edits keep one adjustment', async () => {
  const database = await createTestDatabase();

  await database.write((transaction) => setBalance(transaction, 500));
  await database.write((transaction) => setBalance(transaction, 800));

  expect((await database.read(readLedger)).changes).toMatchObject([
    { kind: 'adjustment', amount: 800 },
  ]);
});

test('an entry after a direct edit adds to the balance', async () => {
  const database = await createTestDatabase();
  await database.write((transaction) => setBalance(transaction, 500));

  await database.write((transaction) => saveEntry(transaction, buildEntry({ amount: 100 })));

  expect(calculateBalance(await database.read(readLedger), 70)).toBe(570);
});

test('moving an entry to another month leaves one entry', async () => {
  const database = await createTestDatabase();
  const original = buildEntry({ month: '2027-01' });
  await database.write((transaction) => saveEntry(transaction, original));

  await database.write((transaction) =>
    saveEntry(transaction, buildEntry({ month: '2026-12' }), original.id),
  );

  expect((await database.read(readLedger)).entries).toMatchObject([{ month: '2026-12' }]);
});
