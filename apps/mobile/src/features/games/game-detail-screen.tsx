import { useLocalSearchParams } from 'expo-router';

import { ButtonRow } from '@/components/button-row';
import { Chip } from '@/components/chip';
import { DetailHero, HERO_TOKEN_SIZE } from '@/components/detail-hero';
import { Header } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryError } from '@/components/query-status';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonCard, SkeletonStatTiles } from '@/components/skeleton';
import { useRecordOpening } from '@/db/activity';
import { useServices } from '@/services/services-context';
import { genreGradients } from '@/theme/tokens';

import { PlayButton, SaveButton, ShareButton } from './game-actions';
import { GameOverview } from './game-overview';
import { GameThumbnail } from './game-thumbnail';
import { getGenreLabel } from './genre-labels';
import { useSavedGame, type GameIdentity } from './saved-games';
import { TrackingBanner } from './tracking-banner';
import { useGame, type Game, type GameData } from './use-game';

export function GameDetailScreen() {
  const { universeId } = useLocalSearchParams<{ universeId: string }>();
  const data = useGame(universeId);
  const savedGame = useSavedGame(universeId).data;
  const identity = data.game ?? savedGame;
  useRecordOpening('game_opened', identity?.universeId);

  if (!identity && data.isUnknownToServer) {
    return (
      <NotFoundScreen message="We can’t find that game. Paste its link into Radar’s search." />
    );
  }
  if (!identity) {
    return (
      <Screen header={<Header title="Game" hasBackButton />}>
        <MissingGame data={data} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<GameHero identity={identity} game={data.game} />}
      onRefresh={data.detailQuery.refetch}
      bottomBar={
        <ButtonRow>
          <SaveButton game={identity} />
          <PlayButton game={identity} />
        </ButtonRow>
      }
    >
      {data.game ? (
        <GameOverview game={data.game} data={data} />
      ) : (
        <MissingGame data={data} placeId={identity.placeId} />
      )}
    </Screen>
  );
}

function GameHero({ identity, game }: { identity: GameIdentity; game: Game | undefined }) {
  const { dataSourceLabel } = useServices();
  const tags = [
    getGenreLabel(identity),
    game?.topEarningRank ? `#${game.topEarningRank} Top Earning` : null,
  ];

  return (
    <DetailHero
      title={identity.name}
      tags={tags.filter((tag) => tag !== null)}
      image={<GameThumbnail game={identity} size={HERO_TOKEN_SIZE} />}
      hasOverlap={game !== undefined}
      gradient={genreGradients[identity.genre]}
      actions={
        <>
          {dataSourceLabel !== null && <Chip label={dataSourceLabel} variant="glass" />}
          <ShareButton game={identity} />
        </>
      }
    />
  );
}

/** `placeId` is known for a saved game, which the server may have dropped since. */
function MissingGame({ data, placeId }: { data: GameData; placeId?: string }) {
  if (data.isUnknownToServer && placeId !== undefined) {
    return <TrackingBanner placeId={placeId} isTracked={false} />;
  }
  if (data.detailQuery.isError) return <QueryError query={data.detailQuery} />;
  return (
    <Skeleton label="Loading the game">
      <SkeletonStatTiles />
      <SkeletonCard />
      <SkeletonCard />
    </Skeleton>
  );
}
