import { buildFriendRecord, buildUserData, encodeText } from '@test/user-data';

import exportV1 from './fixtures/export-v1.json';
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

test.each([
  ['setting', 'value', 0],
  ['friend', 'id', ''],
  ['friend', 'addedAt', '0000-01-01T00:00:00+05:00'],
  ['play_session', 'universeId', '../account'],
  ['coach_advice', 'date', '9999-12-31'],
  ['earning_entry', 'month', '0000-01'],
  ['balance_change', 'amount', 400],
])('names an invalid %s.%s', (tableName, fieldName, value) => {
  const record = { ...exportV1.records[tableName][0], [fieldName]: value };
  const invalidData = buildUserData({ [tableName]: [record] });

  expect(() => parseUserData(encodeText(JSON.stringify(invalidData)))).toThrow(
    expect.objectContaining({ path: ['records', tableName, 0, fieldName] }),
  );
});
