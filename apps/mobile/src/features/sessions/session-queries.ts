import { useLocalQuery } from '@/db/local-queries';
import { findRecord } from '@/db/records';
import { playSessionTable } from '@/db/schema/profile';

import { readPlayedGames, readSessions } from './session-records';

const tables = [playSessionTable];

export function useSessions() {
  return useLocalQuery({ key: ['sessions'], tables, read: readSessions });
}

export function useSession(id: string) {
  return useLocalQuery({
    key: ['sessions', id],
    tables,
    read: (orm) => findRecord(orm, playSessionTable, id),
  });
}

export function usePlayedGames() {
  return useLocalQuery({ key: ['played-games'], tables, read: readPlayedGames });
}
