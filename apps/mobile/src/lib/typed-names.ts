import { z } from 'zod/v4';

import { countCharacters } from './text';

const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\uFE0E\uFE0F]/gu;
/** Allows for the longest emoji sequences, and refuses endless combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Returns a key that is equal for names that differ only in case, spacing, width or invisible characters. */
export function normalizeName(name: string): string {
  return collapseWhitespace(collapseWhitespace(name).replace(INVISIBLE_CHARACTERS, ''))
    .normalize('NFKC')
    .toLowerCase();
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Creates a form schema for one line of at most `maxLength` graphemes, which may be empty. */
export function createTypedLineSchema(maxLength: number) {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .refine(
      (text) =>
        text.length <= maxLength * MAX_CODE_UNITS_PER_CHARACTER &&
        countCharacters(text) <= maxLength,
      `Use ${maxLength} characters or fewer`,
    );
}

/** Creates a form schema for a name, which needs at least one visible character. */
export function createTypedNameSchema(maxLength: number, emptyMessage: string) {
  return createTypedLineSchema(maxLength).refine(
    (name) => normalizeName(name) !== '',
    emptyMessage,
  );
}
