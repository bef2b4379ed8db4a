import { z } from 'zod/v4';

import { TARGET_DIRECTIONS } from '@/db/schema/alerts';
import { formatInteger } from '@/lib/format';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';

import { isTargetReached } from './alert-rules';

const MAX_TARGET_PRICE = 999_999_999_999;

/** Refuses a target that `currentPrice` has reached already, since it would alert at once. */
export function createTargetSchema(currentPrice: number | null) {
  return z
    .object({
      targetDirection: z.enum(TARGET_DIRECTIONS),
      targetPrice: createTypedIntegerSchema({ min: 1, max: MAX_TARGET_PRICE }),
    })
    .superRefine((target, context) => {
      if (currentPrice === null || !isTargetReached(currentPrice, target)) return;
      const comparison = target.targetDirection === 'above' ? 'more' : 'less';
      context.addIssue({
        code: 'custom',
        path: ['targetPrice'],
        message: `It’s already there. Enter ${comparison} than ${formatInteger(currentPrice)}`,
      });
    });
}
