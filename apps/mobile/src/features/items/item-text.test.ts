import { describeInflation, describeStock, formatPrice } from './item-text';

test.each([
  [null, 'Off sale'],
  [0, 'Free'],
  [1_999_300, '1,999,300'],
  [68_686_868_686, '68.7B'],
])('formats a price of %p as %s', (price, expectedText) => {
  expect(formatPrice(price)).toBe(expectedText);
});

test.each([
  [212, 2000, '212 of 2,000 left'],
  [0, 1, 'Sold out · 1 copy'],
  [null, null, null],
])('describes %p copies left of %p as %p', (remaining, total, expectedText) => {
  expect(describeStock({ remaining, total })).toBe(expectedText);
});

test('the inflation reason gives the median and the sales near the price', () => {
  expect(describeInflation({ medianPrice: 1000, saleCount: 1 })).toBe(
    'It usually sold for 1,000 in the last 30 days. Only 1 sale came close to this price.',
  );
});
