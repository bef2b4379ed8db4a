import { createMemoryStore } from '@test/fakes';

import { calculateAgeBand, readAgeBand, saveAgeBand } from './age-band';

const NOW = new Date(2027, 0, 10);

test.each([
  [2013, '13_or_over'],
  [2014, 'under_13'],
  [2027, 'under_13'],
])('the birth year %d is %s in January 2027', (birthYear, expected) => {
  expect(calculateAgeBand(birthYear, NOW)).toBe(expected);
});

test.each([
  ['under_13', new Date(2028, 0, 9), 'under_13'],
  ['under_13', new Date(2028, 0, 10), null],
  ['13_or_over', new Date(2030, 0, 10), '13_or_over'],
] as const)('the answer %s, read on %s, is %s', async (band, readTime, expected) => {
  const store = createMemoryStore();
  await saveAgeBand(store, band, NOW);

  expect(await readAgeBand(store, readTime)).toBe(expected);
});
