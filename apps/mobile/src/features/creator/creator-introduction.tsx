import calendar from '@iconify-icons/game-icons/calendar';
import checkeredFlag from '@iconify-icons/game-icons/checkered-flag';
import paintBrush from '@iconify-icons/game-icons/paint-brush';
import Lock from 'lucide-react-native/icons/lock';

import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { useSaveSettings } from '@/db/settings';
import { colors, gradients } from '@/theme/tokens';

/** What Creator Rewards shows while creator mode is off. */
export function CreatorIntroduction() {
  const { mutate: saveSettings } = useSaveSettings();

  return (
    <Screen
      header={
        <Header
          title="Creator Rewards"
          subtitle="Creator mode is off"
          gradient={gradients.green}
          hasBackButton
          hasOverlap
        />
      }
    >
      <EmptyState
        icon={paintBrush}
        color={colors.success}
        title="Do you make games or items?"
        message="Track the Robux your creations earn."
        action={{
          label: 'Turn on creator mode',
          onPress: () => saveSettings({ creatorMode: true }),
        }}
      />
      <RowGroup>
        <ListRow
          icon={checkeredFlag}
          color={colors.success}
          title="See your way to cash-out"
          description="Your balance, its dollar value and each step."
        />
        <ListRow
          icon={calendar}
          color={colors.warning}
          title="Know when you’ll get there"
          description="A forecast from your recent months."
        />
        <ListRow
          icon={Lock}
          color={colors.info}
          title="No Roblox login"
          description="You type the numbers in yourself."
        />
      </RowGroup>
    </Screen>
  );
}
