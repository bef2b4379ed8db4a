import bookmarklet from '@iconify-icons/game-icons/bookmarklet';
import paintBrush from '@iconify-icons/game-icons/paint-brush';
import threeFriends from '@iconify-icons/game-icons/three-friends';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';
import twoCoins from '@iconify-icons/game-icons/two-coins';
import { router } from 'expo-router';

import { LinkRow, RowGroup, SwitchRow } from '@/components/list-row';
import { useSaveSettings, useSettings } from '@/db/settings';
import { useAchievementSummary } from '@/features/achievements/achievement-queries';
import { BackupRow } from '@/features/backup/backup-row';
import { useCashOutProgressPct } from '@/features/creator/ledger-records';
import { useSavedGames } from '@/features/games/saved-games';
import { formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

export function ProfileLinks({ friendCount }: { friendCount: number }) {
  const summary = useAchievementSummary();
  const savedGames = useSavedGames().data;
  const { creatorMode } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();

  return (
    <RowGroup>
      <LinkRow
        title="Achievements"
        icon={trophyCup}
        color={colors.warning}
        value={summary && `${summary.unlockedCount} of ${summary.totalCount}`}
        onPress={() => router.navigate('/achievements')}
      />
      <LinkRow
        title="Friends"
        icon={threeFriends}
        color={colors.info}
        value={formatInteger(friendCount)}
        onPress={() => router.navigate('/friends')}
      />
      <LinkRow
        title="Saved games"
        icon={bookmarklet}
        color={colors.primary}
        value={savedGames && formatInteger(savedGames.length)}
        onPress={() => router.navigate('/games/saved')}
      />
      <CreatorRewardsRow isCreator={creatorMode} />
      <SwitchRow
        title="Creator mode"
        description="Track what your creations earn"
        icon={paintBrush}
        color={colors.highlight}
        value={creatorMode}
        onChange={(isOn) => saveSettings({ creatorMode: isOn })}
      />
      <BackupRow />
    </RowGroup>
  );
}

function CreatorRewardsRow({ isCreator }: { isCreator: boolean }) {
  const progressPct = useCashOutProgressPct();

  return (
    <LinkRow
      title="Creator Rewards"
      value={isCreator && progressPct !== undefined ? `${progressPct}%` : undefined}
      icon={twoCoins}
      color={colors.success}
      onPress={() => router.navigate('/creator')}
    />
  );
}
