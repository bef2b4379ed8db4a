import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Play from 'lucide-react-native/icons/play';
import Share2 from 'lucide-react-native/icons/share-2';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { useUndoableDelete } from '@/components/use-undoable-delete';
import { useRecordActivity } from '@/db/activity';
import { useLocalMutation } from '@/db/local-queries';
import { savedGameTable } from '@/db/schema/games';
import { trackPlay } from '@/features/sessions/pending-play';
import { openFirstUrl } from '@/services/link-opener';
import { useServices } from '@/services/services-context';

import { getGamePageUrl, getPlayUrls } from './game-links';
import { saveGame, toSavedGameRecord, useSavedGame, type GameIdentity } from './saved-games';
import { useIsCompact } from './use-is-compact';

export function PlayButton({ game }: { game: GameIdentity }) {
  const services = useServices();
  const isCompact = useIsCompact();
  const { universeId, placeId, name, genre } = game;
  const play = useMutation({
    mutationFn: () =>
      trackPlay(services, { universeId, gameName: name, genre }, () =>
        openFirstUrl(services.linkOpener, getPlayUrls(placeId)),
      ),
    onSuccess(isOpened) {
      if (isOpened) return;
      showToast({
        kind: 'error',
        title: 'Couldn’t open Roblox',
        message: 'Install Roblox or a browser, then try again.',
      });
    },
  });

  return (
    <Button
      label={isCompact ? 'Play' : 'Play on Roblox'}
      aria-label="Play on Roblox"
      icon={Play}
      onPress={play.mutate}
    />
  );
}

export function SaveButton({ game }: { game: GameIdentity }) {
  const isCompact = useIsCompact();
  const savedGame = useSavedGame(game.universeId).data;
  const { mutate: save } = useLocalMutation(saveGame);
  const deleteSavedGame = useUndoableDelete(savedGameTable, 'Removed from saved games');

  return savedGame ? (
    <Button
      label="Saved"
      aria-label="Saved. Remove from saved games"
      icon={BookmarkCheck}
      tone="success"
      onPress={() => deleteSavedGame(toSavedGameRecord(savedGame, savedGame.savedAt))}
    />
  ) : (
    <Button
      label={isCompact ? 'Save' : 'Save game'}
      aria-label="Save game"
      icon={Bookmark}
      tone="neutral"
      onPress={() => save(game)}
    />
  );
}

export function ShareButton({ game }: { game: GameIdentity }) {
  const { shareSheet } = useServices();
  const recordActivity = useRecordActivity();
  const share = useMutation({
    mutationFn: () =>
      shareSheet.shareText(`Check out ${game.name} on Roblox: ${getGamePageUrl(game.placeId)}`),
    onSuccess(isShared) {
      if (isShared) recordActivity({ kind: 'game_shared', subjectId: game.universeId });
    },
  });

  return <IconButton icon={Share2} label="Share" onPress={share.mutate} />;
}
