import { countCharacters, searchByName } from './text';

test.each([
  ['[🎃 UPD] Pet Town', 'pet town'],
  ['Pokémon Café', 'POKEMON cafe'],
  ['Dandy’s World', "dandy's"],
  ['Pet🐶Town', 'pettown'],
  ['𝐁𝐥𝐚𝐝𝐞 Ball', 'ball blade'],
  ['Đảo Rồng', 'dao rong'],
])('finds "%s" by "%s"', (name, query) => {
  expect(searchByName([{ name }, { name: 'Unrelated' }], query)).toEqual([{ name }]);
});

test('keeps every entry for a blank query', () => {
  const entries = [{ name: 'Pet Town' }];

  expect(searchByName(entries, '  ')).toBe(entries);
});

test('counts a joined emoji as one character', () => {
  expect(countCharacters('a👨‍👩‍👧‍👦')).toBe(2);
});
