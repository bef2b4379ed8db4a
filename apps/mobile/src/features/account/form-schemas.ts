import { z } from 'zod/v4';

import { zSignInCodeCreate } from '@/api/generated/zod.gen';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';

export const CODE_LENGTH = 6;
const MAXIMUM_AGE = 120;

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** A whole code that is pasted, or a digit typed after a whole code, replaces `currentCode`. */
export function applyCodeEdit(currentCode: string, text: string): string {
  const addedDigits = text.startsWith(currentCode)
    ? extractCode(text.slice(currentCode.length))
    : '';
  return currentCode.length + addedDigits.length > CODE_LENGTH ? addedDigits : extractCode(text);
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .refine(
      (email) => zSignInCodeCreate.safeParse({ email }).success,
      'Enter an email like name@example.com',
    ),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} digits`),
});

export function createBirthYearFormSchema(currentYear: number) {
  return z.object({
    birthYear: createTypedIntegerSchema({ min: 0, max: Number.MAX_VALUE }).refine(
      (year) => year <= currentYear && year >= currentYear - MAXIMUM_AGE,
      'Enter the year you were born, with all four digits',
    ),
  });
}
