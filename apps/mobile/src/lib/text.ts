import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts characters as users see them: a family emoji is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Reduces `text` to lower-case words, without accents, emoji, apostrophes or punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/[™®©℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/đ/g, 'd')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

// Keyed by entry, so that each name is normalised once and not on every keystroke.
const searchTextByEntry = new WeakMap<object, string>();

function getSearchText(entry: { name: string }): string {
  const searchText =
    searchTextByEntry.get(entry) ?? normalizeSearchText(entry.name).replaceAll(' ', '');
  searchTextByEntry.set(entry, searchText);
  return searchText;
}

/** Keeps the entries whose name contains every word of `query`. */
export function searchByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return entries;
  const words = normalizedQuery.split(' ');
  return entries.filter((entry) => words.every((word) => getSearchText(entry).includes(word)));
}
