import {
  applyCodeEdit,
  createBirthYearFormSchema,
  emailFormSchema,
  extractCode,
} from './form-schemas';

test.each(['123 456', '123-456', ' 123456\n', '１２３４５６', 'Your Lobbylark code is 123456'])(
  'reads the code from %j',
  (text) => {
    expect(extractCode(text)).toBe('123456');
  },
);

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['12', '12654 321', '654321'],
  ['123456', '1234567', '7'],
  ['123456', '123456 ', '123456'],
])('editing the code %j to %j gives %j', (currentCode, text, expected) => {
  expect(applyCodeEdit(currentCode, text)).toBe(expected);
});

test('normalizes the case and spaces of an email', () => {
  expect(emailFormSchema.parse({ email: ' Sam@Example.com ' }).email).toBe('sam@example.com');
});

test.each(['', '99', '1850', '2028', '20.05'])('refuses the birth year %j', (birthYear) => {
  expect(createBirthYearFormSchema(2027).safeParse({ birthYear }).success).toBe(false);
});
