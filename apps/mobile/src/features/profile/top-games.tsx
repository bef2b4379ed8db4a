import Crown from 'lucide-react-native/icons/crown';

import { LinkRow, ListRow, RowGroup } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { GameThumbnail } from '@/features/games/game-thumbnail';
import { openGame } from '@/features/games/open-game';
import { formatCount, formatMinutes } from '@/lib/format';

import type { PlayStatistics } from './play-statistics';

export function TopGames({ topGames }: Pick<PlayStatistics, 'topGames'>) {
  return (
    <>
      <SectionHeading title="Most played" icon={Crown} />
      <RowGroup>
        {topGames.map((game) => {
          const { key, universeId } = game;
          const rowProps = {
            title: game.gameName,
            description: `${formatMinutes(game.minutes)} · ${formatCount(game.sessionCount, 'session')}`,
            leading: <GameThumbnail game={game} size={42} />,
          };
          return universeId === null ? (
            <ListRow key={key} {...rowProps} />
          ) : (
            <LinkRow key={key} {...rowProps} onPress={() => openGame(universeId)} />
          );
        })}
      </RowGroup>
    </>
  );
}
