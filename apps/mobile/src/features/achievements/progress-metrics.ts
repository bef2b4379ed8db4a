// The values that `progressMetricKey` can name, computed from the user's records.
import { count, countDistinct, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Orm } from '@/db/database';
import { activityTable, SHARE_ACTIVITY_KINDS, type ActivityKind } from '@/db/schema/activity';
import { alertTable, watchedItemTable } from '@/db/schema/alerts';
import { dnaProfileTable } from '@/db/schema/coach';
import { earningEntryTable } from '@/db/schema/creator';
import { savedGameTable } from '@/db/schema/games';
import { missionStateTable } from '@/db/schema/missions';
import { friendTable, playedGameKey, playSessionTable } from '@/db/schema/profile';
import { readMissionDays } from '@/features/missions/mission-queries';
import { calculateWallet, type Wallet } from '@/features/missions/wallet';
import type { LocalDate } from '@/lib/dates';

interface Aggregate {
  table: SQLiteTable;
  value: SQL<number>;
  filter?: SQL;
}

function countRows(table: SQLiteTable, filter?: SQL): Aggregate {
  return { table, value: count(), filter };
}

function countActivity(kind: ActivityKind, column: 'subjectId' | 'date'): Aggregate {
  const value = countDistinct(activityTable[column]);
  return { table: activityTable, value, filter: eq(activityTable.kind, kind) };
}

const playedGameCount = countDistinct(playedGameKey);

const AGGREGATES = {
  opened_game_count: countActivity('game_opened', 'subjectId'),
  opened_item_count: countActivity('item_opened', 'subjectId'),
  opened_metric_count: countActivity('metric_opened', 'subjectId'),
  opened_report_count: countActivity('report_opened', 'subjectId'),
  regeneration_count: countActivity('picks_regenerated', 'subjectId'),
  referral_count: countActivity('referral_completed', 'subjectId'),
  picks_day_count: countActivity('picks_opened', 'date'),
  invite_day_count: countActivity('code_shared', 'date'),
  creator_day_count: countActivity('creator_opened', 'date'),
  share_count: countRows(activityTable, inArray(activityTable.kind, SHARE_ACTIVITY_KINDS)),
  saved_game_count: countRows(savedGameTable),
  watched_item_count: countRows(watchedItemTable),
  completed_quiz_count: countRows(dnaProfileTable),
  alert_count: countRows(alertTable, eq(alertTable.kind, 'spike')),
  friend_count: countRows(friendTable),
  earning_month_count: { table: earningEntryTable, value: countDistinct(earningEntryTable.month) },
  earning_source_count: {
    table: earningEntryTable,
    value: countDistinct(earningEntryTable.source),
  },
  session_day_count: { table: playSessionTable, value: countDistinct(playSessionTable.date) },
  played_genre_count: { table: playSessionTable, value: countDistinct(playSessionTable.genre) },
  played_game_count: { table: playSessionTable, value: playedGameCount },
  creative_game_count: {
    table: playSessionTable,
    value: playedGameCount,
    filter: inArray(playSessionTable.genre, ['Adventure', 'Other']),
  },
} satisfies Record<string, Aggregate>;

const WALLET_FIELDS = {
  best_streak: 'bestStreak',
  completed_mission_count: 'completedMissionCount',
  full_day_count: 'fullDayCount',
  coin_count: 'coins',
} as const satisfies Record<string, keyof Wallet>;

type AggregateKey = keyof typeof AGGREGATES;
type WalletKey = keyof typeof WALLET_FIELDS;
export type MetricKey = AggregateKey | WalletKey;

export const METRIC_KEYS = Object.keys({ ...AGGREGATES, ...WALLET_FIELDS }) as MetricKey[];

export function isMetricKey(key: string): key is MetricKey {
  return METRIC_KEYS.some((metricKey) => metricKey === key);
}

function isWalletKey(key: MetricKey): key is WalletKey {
  return key in WALLET_FIELDS;
}

export function getMetricTable(key: MetricKey): SQLiteTable {
  return isWalletKey(key) ? missionStateTable : AGGREGATES[key].table;
}

export const METRIC_TABLES = [...new Set(METRIC_KEYS.map(getMetricTable))];

async function readAggregates(orm: Orm, keys: readonly AggregateKey[]) {
  if (keys.length === 0) return [];
  // One statement with a subquery for each aggregate, to cross the native bridge once.
  const subqueries = keys.map((key) => {
    const { table, value, filter }: Aggregate = AGGREGATES[key];
    return orm.select({ value }).from(table).where(filter);
  });
  const [row] = await orm.values<number[]>(sql`select ${sql.join(subqueries, sql`, `)}`);
  return keys.map((key, index) => [key, row?.[index] ?? 0] as const);
}

async function readWalletFields(orm: Orm, keys: readonly WalletKey[], today: LocalDate) {
  if (keys.length === 0) return [];
  const wallet = calculateWallet(await readMissionDays(orm), today);
  return keys.map((key) => [key, wallet[WALLET_FIELDS[key]]] as const);
}

export async function readMetricValues(
  orm: Orm,
  keys: readonly MetricKey[],
  today: LocalDate,
): Promise<Map<MetricKey, number>> {
  const uniqueKeys = [...new Set(keys)];
  const aggregateKeys = uniqueKeys.filter((key): key is AggregateKey => !isWalletKey(key));
  return new Map<MetricKey, number>([
    ...(await readAggregates(orm, aggregateKeys)),
    ...(await readWalletFields(orm, uniqueKeys.filter(isWalletKey), today)),
  ]);
}
