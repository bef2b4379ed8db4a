// Summarises one week's records.
import type { WeeklyBody } from '@/db/schema/coach';
import { calculateDayCoins, type MissionDay } from '@/features/missions/wallet';
import type { LocalDate } from '@/lib/dates';
import { formatMinutes } from '@/lib/format';
import { GENRES, type Genre } from '@/lib/genres';

import { listDates, type Week } from './report-schedule';

const TOP_GAME_COUNT = 3;
const MIN_LONG_DAY_MINUTES = 240;
const MIN_DOMINANT_GAME_SHARE = 0.7;
const MIN_REGULAR_CHECK_IN_COUNT = 4;

export type ReportGame = WeeklyBody['topGames'][number];

export interface WeekRecords {
  week: Week;
  /** In date order. */
  sessions: (ReportGame & { gameKey: string; date: LocalDate })[];
  previousWeekMinutes: number;
  missionDays: MissionDay[];
  alertCount: number;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** More playtime is neither praised nor blamed, so the change is words and not a coloured trend. */
export function describePlaytimeChange({ minutesByDay, previousWeekMinutes }: WeeklyBody): string {
  const difference = sumNumbers(minutesByDay) - previousWeekMinutes;
  if (previousWeekMinutes === 0) return 'Nothing was logged the week before';
  if (difference === 0) return 'The same as the week before';
  const direction = difference > 0 ? 'more' : 'less';
  return `${formatMinutes(Math.abs(difference))} ${direction} than the week before`;
}

/** Returns the most played first. A renamed game is one game, under its latest name. */
function groupByGame(sessions: WeekRecords['sessions']): ReportGame[] {
  const gamesByKey = new Map<string, ReportGame>();
  for (const { gameKey, universeId, name, genre, minutes } of sessions) {
    const totalMinutes = minutes + (gamesByKey.get(gameKey)?.minutes ?? 0);
    gamesByKey.set(gameKey, { universeId, name, genre, minutes: totalMinutes });
  }
  return [...gamesByKey.values()].sort((first, second) => second.minutes - first.minutes);
}

/** Returns the first suggestion that applies. None asks for more playtime. */
function selectSuggestion(body: Omit<WeeklyBody, 'suggestion'>, playedGenres: Set<Genre>): string {
  const { minutesByDay, topGames, checkInCount, alertCount } = body;
  if (Math.max(...minutesByDay) >= MIN_LONG_DAY_MINUTES) {
    return 'You had a really long day in there. Plan a break every hour: you’ll come back sharper.';
  }
  if ((topGames[0]?.minutes ?? 0) >= sumNumbers(minutesByDay) * MIN_DOMINANT_GAME_SHARE) {
    return 'One game took most of your week. Swap a session for one of Today’s Picks.';
  }
  if (checkInCount < MIN_REGULAR_CHECK_IN_COUNT) {
    return 'Checking in takes one tap. Try it a few days in a row to build a streak.';
  }
  if (alertCount > 0) {
    return 'Prices moved on items you watch. Look at their history before you decide anything.';
  }
  const unplayedGenre = GENRES.find((genre) => genre !== 'Other' && !playedGenres.has(genre));
  return unplayedGenre
    ? `You didn’t log any ${unplayedGenre} games. Scout a few on Radar and see if one clicks.`
    : 'A great mix of games. Share the best one with a friend.';
}

export function buildReportBody(records: WeekRecords): WeeklyBody {
  const { week, sessions, previousWeekMinutes, missionDays, alertCount } = records;
  const games = groupByGame(sessions);
  const figures = {
    minutesByDay: listDates(week).map((date) =>
      sumNumbers(sessions.filter((session) => session.date === date).map(({ minutes }) => minutes)),
    ),
    previousWeekMinutes,
    sessionCount: sessions.length,
    gameCount: games.length,
    topGames: games.slice(0, TOP_GAME_COUNT),
    missionCount: sumNumbers(missionDays.map((day) => day.doneCount)),
    checkInCount: missionDays.filter((day) => day.hasCheckIn).length,
    coins: sumNumbers(missionDays.map(calculateDayCoins)),
    alertCount,
  };
  const playedGenres = new Set(games.map((game) => game.genre));
  return { ...figures, suggestion: selectSuggestion(figures, playedGenres) };
}
