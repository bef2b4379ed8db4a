import { buildChange, buildEntry } from '@test/factories/creator';

import { formatLedgerCsv } from './ledger-csv';

test('writes a byte-order mark, a header and the rows oldest first', () => {
  const ledger = {
    entries: [
      buildEntry({ amount: 21_429 }),
      buildEntry({ month: '2026-12', source: 'other', isAfterFees: true }),
    ],
    changes: [buildChange({ kind: 'cashed_out', amount: -15_000 })],
  };

  expect(formatLedgerCsv(ledger, 70).split('\r\n')).toEqual([
    '\uFEFFMonth,Date,Type,Source,Robux,Your share (%)',
    '2026-12,,Earned,Other,1000,100',
    '2027-01,,Earned,Sales,21429,70',
    '2027-01,2027-01-05,Cashed out,,-15000,100',
  ]);
});
