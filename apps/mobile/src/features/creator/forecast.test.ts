import { buildChange, buildEntry } from '@test/factories/creator';

import { forecastCashOut } from './forecast';

function getForecast(amountsByMonth, changes = []) {
  const entries = Object.entries(amountsByMonth).map(([month, amount]) =>
    buildEntry({ month, amount }),
  );
  return forecastCashOut({
    ledger: { entries, changes },
    commissionPct: 100,
    threshold: 30_000,
    currentMonth: '2027-01',
  });
}

test('projects the average of the last three months', () => {
  const forecast = getForecast({
    '2026-06': 6000,
    '2026-11': 2000,
    '2026-12': 3000,
    '2027-01': 4000,
  });

  expect(forecast).toEqual({ status: 'on_track', month: '2027-06', monthlyPace: 3000 });
});

test('months before the first entry do not lower the pace', () => {
  expect(getForecast({ '2027-01': 15_000 })).toMatchObject({ month: '2027-02' });
});

test('a current month without an entry can be the forecast', () => {
  expect(getForecast({ '2026-12': 15_000 })).toMatchObject({ month: '2027-01' });
});

test('spending lowers the pace', () => {
  const forecast = getForecast({ '2027-01': 5000 }, [
    buildChange({ kind: 'spent', amount: -2000 }),
  ]);

  expect(forecast).toMatchObject({ monthlyPace: 3000 });
});

test('a cash-out restarts the forecast at the same pace', () => {
  const forecast = getForecast({ '2027-01': 30_000 }, [
    buildChange({ kind: 'cashed_out', amount: -30_000 }),
  ]);

  expect(forecast).toEqual({ status: 'on_track', month: '2027-02', monthlyPace: 30_000 });
});

test.each([
  ['reached', { '2025-01': 30_000 }],
  ['no_pace', {}],
  ['no_pace', { '2026-06': 9000 }],
  ['distant', { '2027-01': 10 }],
])('has the status %s for %j', (status, amountsByMonth) => {
  expect(getForecast(amountsByMonth)).toEqual({ status });
});
