import { addHours } from 'date-fns/addHours';

import { TEST_NOW } from '@test/database';

import type { PriceType } from '@/api/generated/types.gen';
import type { WatchState } from '@/db/schema/alerts';

import { evaluatePrice, getBaselineChangePct, getSpikePrice, type Target } from './alert-rules';

interface Sample {
  price: number | null;
  priceType?: PriceType;
  hour?: number;
}

const NO_TARGET: Target = { targetPrice: null, targetDirection: null };

function buildState(overrides: Partial<WatchState>): WatchState {
  return {
    id: '7',
    baselinePrice: 100,
    baselinePriceType: 'list',
    lastAlertAt: null,
    isTargetAnnounced: false,
    ...overrides,
  };
}

/** Evaluates `samples` in order, and returns the alert kind of each and the last baseline. */
function evaluateSamples(baselinePrice: number | null, samples: Sample[], target = NO_TARGET) {
  let state = buildState({
    baselinePrice,
    baselinePriceType: baselinePrice === null ? null : 'list',
  });
  const kinds = samples.map(({ price, priceType = 'list', hour = 0 }) => {
    const item = { price, priceType: price === null ? null : priceType };
    const result = evaluatePrice({ item, target, state, now: addHours(TEST_NOW, hour) });
    state = result.state;
    return result.alert?.kind ?? null;
  });
  return { kinds, baselinePrice: state.baselinePrice };
}

describe('spikes', () => {
  test('114 does not alert at a baseline of 100, and 115 does', () => {
    expect(evaluateSamples(100, [{ price: 114 }, { price: 115 }]).kinds).toEqual([null, 'spike']);
  });

  test.each([
    [1, 2],
    [100, 115],
    [3150, 3623],
    [68_686_868_686, 78_989_898_989],
  ])('the spike price of a baseline of %d is %d', (baselinePrice, expectedPrice) => {
    expect(getSpikePrice(baselinePrice)).toBe(expectedPrice);
  });

  test('the baseline stays at the alert price for 24 hours', () => {
    const result = evaluateSamples(100, [{ price: 116 }, { price: 140, hour: 1 }]);

    expect(result).toEqual({ kinds: ['spike', null], baselinePrice: 116 });
  });

  test('a spike that lasts alerts after 24 hours', () => {
    const samples = [{ price: 116 }, { price: 140, hour: 23 }, { price: 140, hour: 24 }];

    expect(evaluateSamples(100, samples).kinds).toEqual(['spike', null, 'spike']);
  });

  test('an off-sale period leaves the baseline alone', () => {
    const result = evaluateSamples(100, [{ price: null }, { price: 100 }]);

    expect(result).toEqual({ kinds: [null, null], baselinePrice: 100 });
  });

  test.each([0, null])('a baseline of %p takes the next price without an alert', (baseline) => {
    expect(evaluateSamples(baseline, [{ price: 50 }])).toEqual({
      kinds: [null],
      baselinePrice: 50,
    });
  });

  test('a change from list price to resale price resets the baseline without an alert', () => {
    const result = evaluateSamples(100, [{ price: 900, priceType: 'resale' }]);

    expect(result).toEqual({ kinds: [null], baselinePrice: 900 });
  });

  test('an alert dated far in the future does not silence the item', () => {
    const samples = [{ price: 116, hour: 1000 }, { price: 140 }];

    expect(evaluateSamples(100, samples).kinds).toEqual(['spike', 'spike']);
  });
});

test.each([
  { baselinePrice: 100, price: 112, priceType: 'list', expectedChangePct: 12 },
  { baselinePrice: 100, price: 900, priceType: 'resale', expectedChangePct: null },
  { baselinePrice: 100, price: null, priceType: null, expectedChangePct: null },
  { baselinePrice: 0, price: 50, priceType: 'list', expectedChangePct: null },
] as const)(
  'a $priceType price of $price differs from a list baseline of $baselinePrice by $expectedChangePct percent',
  ({ baselinePrice, expectedChangePct, ...item }) => {
    expect(getBaselineChangePct(buildState({ baselinePrice }), item)).toBe(expectedChangePct);
  },
);

describe('targets', () => {
  const below80: Target = { targetPrice: 80, targetDirection: 'below' };

  test('a target alerts at its exact price', () => {
    const samples = [{ price: 81 }, { price: 80 }];

    expect(evaluateSamples(100, samples, below80).kinds).toEqual([null, 'below']);
  });

  test('an off-sale item is not below a target', () => {
    expect(evaluateSamples(100, [{ price: null }], below80).kinds).toEqual([null]);
  });

  test('a price that is both a spike and the target makes one target alert', () => {
    const target: Target = { targetPrice: 150, targetDirection: 'above' };

    expect(evaluateSamples(100, [{ price: 150 }], target).kinds).toEqual(['above']);
  });

  test.each([
    { baselinePrice: 100, baselinePriceType: 'list', expectedOldPrice: 100 },
    { baselinePrice: 60, baselinePriceType: 'list', expectedOldPrice: 80 },
    { baselinePrice: 100, baselinePriceType: 'resale', expectedOldPrice: 80 },
  ] as const)(
    'a drop to a list price of 80 from a $baselinePriceType baseline of $baselinePrice has an old price of $expectedOldPrice',
    ({ expectedOldPrice, ...baseline }) => {
      const state = buildState(baseline);
      const item = { price: 80, priceType: 'list' } as const;

      const { alert } = evaluatePrice({ item, target: below80, state, now: TEST_NOW });

      expect(alert?.oldPrice).toBe(expectedOldPrice);
    },
  );

  test('a target shares the limit of one alert a day', () => {
    const samples = [{ price: 116 }, { price: 70, hour: 1 }, { price: 70, hour: 24 }];

    expect(evaluateSamples(100, samples, below80).kinds).toEqual(['spike', null, 'below']);
  });

  test('a target alerts again only after the price has left it', () => {
    const samples = [80, 79, 85, 80].map((price, index) => ({ price, hour: index * 24 }));

    expect(evaluateSamples(100, samples, below80).kinds).toEqual(['below', null, null, 'below']);
  });
});
