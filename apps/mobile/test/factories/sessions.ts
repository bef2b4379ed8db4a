import type { Database } from '@/db/database';
import { playSessionTable } from '@/db/schema/profile';
import type { PlaySession } from '@/features/sessions/session-records';

const INSERT_BATCH_SIZE = 1000;

export function buildSessions(overrides: Partial<PlaySession>[]): PlaySession[] {
  return overrides.map((override, index) => ({
    id: `session-${index}`,
    modifiedAt: index + 1,
    universeId: '1',
    gameName: 'Pet Town',
    genre: 'Simulator',
    minutes: 30,
    date: '2027-01-10',
    ...override,
  }));
}

export async function insertSessions(database: Database, overrides: Partial<PlaySession>[]) {
  const sessions = buildSessions(overrides);
  await database.write(async ({ orm }) => {
    for (let index = 0; index < sessions.length; index += INSERT_BATCH_SIZE) {
      await orm.insert(playSessionTable).values(sessions.slice(index, index + INSERT_BATCH_SIZE));
    }
  });
}
