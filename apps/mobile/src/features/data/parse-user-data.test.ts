import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';

import { parseUserData } from './parse-user-data';

const userData = buildUserData({ friend: [buildFriendRecord({ name: 'Zoë', note: '=1+1' })] });
const text = JSON.stringify(userData, null, 2);

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF line ends', text.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(userData, null, '\t')],
  ['a time zone offset', text.replace('T00:00:00.000Z', 'T05:30:00+05:30')],
  ['no indentation', JSON.stringify(userData)],
])('reads a file with %s', (_description, variant) => {
  expect(parseUserData(encodeText(variant))).toEqual(userData);
});

test.each([
  ['empty', encodeText(' \n')],
  ['foreign_file', encodeText('{"scores": []}')],
  ['foreign_file', encodeText('<html></html>')],
  ['foreign_file', encodeText(`${'['.repeat(100_000)}${']'.repeat(100_000)}`)],
  ['not_utf8', new Uint8Array(Buffer.from(text, 'latin1'))],
  ['malformed_json', encodeText(text.slice(0, -40))],
  ['newer_version', encodeText(JSON.stringify({ ...userData, formatVersion: 2 }))],
  ['invalid_record', encodeText(JSON.stringify(buildUserData({ unknown_table: [] })))],
])('refuses a file with the code %s (case %#)', (code, bytes) => {
  expect(() => parseUserData(bytes)).toThrow(expect.objectContaining({ code }));
});

test('names the value that is invalid', () => {
  const invalidData = buildUserData({ setting: [{ id: 'threshold', modifiedAt: 1, value: 0 }] });

  expect(() => parseUserData(encodeText(JSON.stringify(invalidData)))).toThrow(
    expect.objectContaining({ path: ['records', 'setting', 0, 'value'] }),
  );
});
