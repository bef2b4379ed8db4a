import { z } from 'zod/v4';

import { formatInteger } from './format';

const PLAIN_DIGITS = /^\d+$/;
// Groups of three, or the groups of two that India uses: 21,429 and 1,21,429.
const GROUPED_DIGITS = /^\d{1,3}([,\s'’]\d{2,3})*[,\s'’]\d{3}$/;

function findSyntaxError(text: string): string | null {
  if (PLAIN_DIGITS.test(text) || GROUPED_DIGITS.test(text)) return null;
  if (text === '') return 'Enter a number';
  if (/^[-−–]/.test(text)) return 'This can’t be negative';
  if (/^[\d,\s]*\.[\d.]*$/.test(text)) return 'Use a whole number, without a dot';
  if (/^\d*,\d*$/.test(text)) return 'Use a whole number. A comma only groups thousands';
  return 'Use digits only';
}

function removeUnit(text: string, unit: string): string {
  return text.toLowerCase().endsWith(unit.toLowerCase())
    ? text.slice(0, text.length - unit.length).trim()
    : text;
}

interface TypedIntegerOptions {
  min: number;
  max: number;
  /** May follow the number, as in a pasted "21,429 Robux". */
  unit?: string;
}

/** Creates a form schema that turns typed text into an integer from `min` to `max`. */
export function createTypedIntegerSchema({ min, max, unit = '' }: TypedIntegerOptions) {
  return (
    z
      .string()
      // NFKC turns full-width digits and no-break spaces into ASCII.
      .overwrite((text) => removeUnit(text.normalize('NFKC').trim(), unit))
      .superRefine((text, context) => {
        const message = findSyntaxError(text);
        if (message !== null) context.addIssue({ code: 'custom', message });
      })
      .transform((text) => Math.min(Number(text.replace(/\D/g, '')), Number.MAX_VALUE))
      .pipe(
        z
          .number()
          .min(min, `Enter ${formatInteger(min)} or more`)
          .max(max, `Enter ${formatInteger(max)} or less`),
      )
  );
}
