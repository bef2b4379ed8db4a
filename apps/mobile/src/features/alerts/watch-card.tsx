import Eye from 'lucide-react-native/icons/eye';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemSummary } from '@/api/generated/types.gen';
import { LinkRow, RowGroup, SwitchRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useLocalMutation } from '@/db/local-queries';
import type { WatchState } from '@/db/schema/alerts';
import { formatRecentTime } from '@/lib/dates';
import { useRequestPushPermission } from '@/services/use-push-permission';
import { useNow } from '@/services/use-time';
import { colors, spacing } from '@/theme/tokens';

import { getCooldownEnd } from './alert-rules';
import { describeSpikeTrigger, describeTarget } from './alert-text';
import { TargetDialog } from './target-dialog';
import { useUnwatchItem } from './use-unwatch-item';
import { useWatches, watchItem } from './watches';

/** The Watch value switch, and the target price of a watched item. */
export function WatchCard({ item }: { item: ItemSummary }) {
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const watches = useWatches().data;
  const watch = watches?.find(({ watchedItem }) => watchedItem.id === item.itemId);
  const requestPermission = useRequestPushPermission();
  const watchMutation = useLocalMutation(watchItem);
  const unwatchItem = useUnwatchItem();

  function toggleWatch(): void {
    if (watch) {
      unwatchItem(watch.watchedItem);
    } else {
      watchMutation.mutate(item, { onSuccess: () => requestPermission() });
    }
  }

  return (
    <RowGroup borderColor={watch ? colors.success : colors.border}>
      <SwitchRow
        title="Watch value"
        description={describeSpikeTrigger(watch ? watch.state.baselinePrice : item.price)}
        icon={Eye}
        color={watch ? colors.success : colors.textMuted}
        value={watch !== undefined}
        isDisabled={watches === undefined}
        onChange={toggleWatch}
      />
      {watch && (
        <>
          <LinkRow
            title="Target price"
            description={describeTarget(watch.watchedItem) ?? 'Pick your own price for an alert'}
            icon={Target}
            color={colors.info}
            onPress={() => setIsEditingTarget(true)}
          />
          <CooldownNote state={watch.state} />
          {isEditingTarget && (
            <TargetDialog
              item={item}
              target={watch.watchedItem}
              onDismiss={() => setIsEditingTarget(false)}
            />
          )}
        </>
      )}
    </RowGroup>
  );
}

function CooldownNote({ state }: { state: WatchState }) {
  const now = useNow();
  const cooldownEnd = getCooldownEnd(state, now);
  if (cooldownEnd === null) return null;

  return (
    <Text variant="small" style={styles.note}>
      One alert a day. The next can come after {formatRecentTime(cooldownEnd, now)}.
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.xs },
});
