import { createTypedNameSchema, normalizeName } from './typed-names';

const schema = createTypedNameSchema(20, 'Enter a name');
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('counts an emoji sequence as one character', () => {
  expect(schema.safeParse(FAMILY_EMOJI.repeat(20)).success).toBe(true);
});

test.each([
  ['21 letters', 'a'.repeat(21)],
  ['21 emoji', FAMILY_EMOJI.repeat(21)],
  ['endless combining marks', `a${'\u0301'.repeat(500)}`],
])('refuses %s', (_description, name) => {
  expect(schema.safeParse(name).error?.issues[0]?.message).toBe('Use 20 characters or fewer');
});

test.each(['', '   ', '\u200B'])('refuses the invisible name %j', (name) => {
  expect(schema.safeParse(name).error?.issues[0]?.message).toBe('Enter a name');
});

test('trims a name and collapses its spaces', () => {
  expect(schema.parse('  Sam \n Lee ')).toBe('Sam Lee');
});

test.each([' ZOË ', 'Zoe\u0308', 'Ｚｏë', 'Zo\u200Bë'])('normalises %j like "zoë"', (name) => {
  expect(normalizeName(name)).toBe('zoë');
});
