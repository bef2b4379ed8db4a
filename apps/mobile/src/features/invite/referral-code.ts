import { z } from 'zod/v4';

const CODE_LENGTH = 8;
const GROUP_LENGTH = 4;

/** Formats "K7MP4XRT" as "K7MP-4XRT". */
export function formatReferralCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export const redeemFormSchema = z.object({
  code: z
    .string()
    .transform((text) => text.normalize('NFKC').replace(/[^a-z\d]/gi, ''))
    .refine(
      (code) => code.length === CODE_LENGTH,
      `A code has ${CODE_LENGTH} letters and numbers.`,
    ),
});

export const REFUSAL_MESSAGES = {
  referral_code_own: 'That’s your own code. Enter one from a friend.',
  referral_already_redeemed: 'You’ve already entered a code. Only one counts.',
  referral_code_unknown: 'We don’t know that code. Check it and try again.',
  referral_window_closed: 'It’s too late: codes only work in your first 7 days.',
};
