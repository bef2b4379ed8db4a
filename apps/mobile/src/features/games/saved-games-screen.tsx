import bookmarklet from '@iconify-icons/game-icons/bookmarklet';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import type { GameSummary } from '@/api/generated/types.gen';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { QueryStatus } from '@/components/query-status';
import { SkeletonRows } from '@/components/skeleton';
import { formatCount } from '@/lib/format';
import { useServices } from '@/services/services-context';

import { getGameDetailOptions, useGameList } from './game-queries';
import { GameRow } from './game-row';
import { useSavedGames, type SavedGame } from './saved-games';

export function SavedGamesScreen() {
  const savedQuery = useSavedGames();
  const listQuery = useGameList();
  const savedGames = savedQuery.data ?? [];
  const summariesById = new Map(listQuery.data?.games.map((game) => [game.universeId, game]));
  const subtitle = `${formatCount(savedGames.length, 'game')} · earnings index is an estimate`;

  return (
    <ListScreen
      header={
        <Header
          title="Saved games"
          subtitle={savedGames.length > 0 ? subtitle : undefined}
          hasBackButton
        />
      }
      data={savedGames}
      keyExtractor={(game) => game.universeId}
      renderItem={({ item }) => (
        <SavedGameRow
          savedGame={item}
          summary={summariesById.get(item.universeId)}
          isListPending={listQuery.isPending}
        />
      )}
      onRefresh={listQuery.refetch}
      empty={<MissingGames query={savedQuery} />}
    >
      {savedGames.length > 0 && (
        <QueryStatus query={listQuery} sampledAt={listQuery.data?.fetchedAt} />
      )}
    </ListScreen>
  );
}

interface SavedGameRowProps {
  savedGame: SavedGame;
  summary: GameSummary | undefined;
  isListPending: boolean;
}

/** Only a game outside the ranked set needs its own request, which also keeps it tracked. */
function SavedGameRow({ savedGame, summary, isListPending }: SavedGameRowProps) {
  const { api } = useServices();
  const detailQuery = useQuery({
    ...getGameDetailOptions(api, savedGame.universeId),
    enabled: !summary && !isListPending,
  });

  return <GameRow game={summary ?? detailQuery.data?.game ?? savedGame} />;
}

function MissingGames({ query }: { query: ReturnType<typeof useSavedGames> }) {
  if (query.data === undefined) {
    return (
      <LocalQueryFallback query={query}>
        <SkeletonRows rowCount={3} />
      </LocalQueryFallback>
    );
  }
  return (
    <EmptyState
      icon={bookmarklet}
      title="No saved games yet"
      message="Tap Save game on any game, or paste a Roblox link into Radar’s search to track one."
      action={{ label: 'Find games', onPress: () => router.dismissTo('/') }}
    />
  );
}
