import { z } from 'zod/v4';

import { MAX_SESSION_MINUTES } from '@/db/schema/profile';
import type { LocalDate } from '@/lib/dates';
import { createTypedNameSchema } from '@/lib/typed-names';
import { createTypedIntegerSchema } from '@/lib/typed-numbers';

import { playedGameSchema } from './played-game';

const MAX_GAME_NAME_LENGTH = 100;

export const minutesSchema = createTypedIntegerSchema({
  min: 1,
  max: MAX_SESSION_MINUTES,
  unit: 'min',
});

export function createSessionSchema(today: LocalDate) {
  return playedGameSchema.extend({
    gameName: createTypedNameSchema(MAX_GAME_NAME_LENGTH, 'Pick a game or type its name'),
    minutes: minutesSchema,
    date: z.iso.date('Pick a date').refine((date) => date <= today, 'Pick today or an earlier day'),
  });
}

export type SessionInput = z.input<ReturnType<typeof createSessionSchema>>;
export type SessionValues = z.output<ReturnType<typeof createSessionSchema>>;
