// Every total is a SQL aggregate, so that no session row is loaded.
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { count, countDistinct, desc, gte, max, sql } from 'drizzle-orm';

import type { Orm } from '@/db/database';
import { useLocalQuery } from '@/db/local-queries';
import { friendTable, playedGameKey, playSessionTable } from '@/db/schema/profile';
import { addLocalDays, formatLocalDate, parseLocalDate, type LocalDate } from '@/lib/dates';
import { useToday } from '@/services/use-time';

const TOP_GAME_COUNT = 5;
const WEEK_COUNT = 8;
const DAYS_PER_WEEK = 7;

const { universeId, gameName, genre, date } = playSessionTable;
const minutes = sql<number>`coalesce(sum(${playSessionTable.minutes}), 0)`;

/** Returns the minutes of the last `WEEK_COUNT` weeks, from Monday to Sunday, oldest first. */
async function readWeeks(orm: Orm, today: LocalDate) {
  const currentStartDate = formatLocalDate(startOfISOWeek(parseLocalDate(today)));
  const firstStartDate = addLocalDays(currentStartDate, -(WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const weekStartDate = sql<LocalDate>`date(${date}, 'weekday 0', '-6 days')`;
  const rows = await orm
    .select({ weekStartDate, minutes })
    .from(playSessionTable)
    .where(gte(date, firstStartDate))
    .groupBy(weekStartDate);

  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addLocalDays(firstStartDate, weekIndex * DAYS_PER_WEEK);
    return {
      startDate,
      minutes: rows.find((row) => row.weekStartDate === startDate)?.minutes ?? 0,
    };
  });
}

function readTopGames(orm: Orm) {
  // SQLite takes the name and genre from the row that has the max(): the latest session.
  return orm
    .select({
      key: playedGameKey,
      universeId,
      gameName,
      genre,
      minutes,
      sessionCount: count(),
      lastDate: max(date),
    })
    .from(playSessionTable)
    .groupBy(playedGameKey)
    .orderBy(desc(minutes), playedGameKey)
    .limit(TOP_GAME_COUNT);
}

export async function readPlayStatistics(orm: Orm, today: LocalDate) {
  // Concurrent statements overlap their round trips to SQLite.
  const [[totals], friendCount, genres, topGames, weeks] = await Promise.all([
    orm.select({ minutes, gameCount: countDistinct(playedGameKey) }).from(playSessionTable),
    orm.$count(friendTable),
    orm
      .select({ genre, minutes })
      .from(playSessionTable)
      .groupBy(genre)
      .orderBy(desc(minutes), genre),
    readTopGames(orm),
    readWeeks(orm, today),
  ]);

  return {
    totalMinutes: totals?.minutes ?? 0,
    gameCount: totals?.gameCount ?? 0,
    friendCount,
    genres,
    topGames,
    weeks,
  };
}

export type PlayStatistics = Awaited<ReturnType<typeof readPlayStatistics>>;

export function usePlayStatistics() {
  const today = useToday();
  return useLocalQuery({
    key: ['play-statistics', today],
    tables: [playSessionTable, friendTable],
    read: (orm) => readPlayStatistics(orm, today),
  });
}
