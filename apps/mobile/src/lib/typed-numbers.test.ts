import { createTypedIntegerSchema } from './typed-numbers';

const schema = createTypedIntegerSchema({ min: 1, max: 1_000_000, unit: 'Robux' });

test.each([
  '21429',
  '21,429',
  '21 429',
  ' 21429 ',
  '２１４２９',
  '21\u202f429',
  '２１，４２９',
  '021429',
  '21,429 Robux',
  '21429robux',
])('reads "%s" as 21429', (text) => {
  expect(schema.parse(text)).toBe(21_429);
});

test.each([
  ['', 'Enter a number'],
  ['21.429', 'Use a whole number, without a dot'],
  ['1.5', 'Use a whole number, without a dot'],
  ['1,5', 'Use a whole number. A comma only groups thousands'],
  ['-5', 'This can’t be negative'],
  ['70%', 'Use digits only'],
  ['1e3', 'Use digits only'],
  ['0', 'Enter 1 or more'],
  ['9'.repeat(400), 'Enter 1,000,000 or less'],
])('names the cause for "%s"', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0].message).toBe(expectedMessage);
});
