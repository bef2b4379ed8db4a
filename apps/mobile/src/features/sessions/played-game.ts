import { z } from 'zod/v4';

import { GENRES } from '@/lib/genres';

/** The fields of a session that identify its game. `universeId` is null for an unlisted game. */
export const playedGameSchema = z.object({
  universeId: z.string().nullable(),
  gameName: z.string(),
  genre: z.enum(GENRES),
});

export type PlayedGame = z.infer<typeof playedGameSchema>;
