import { showUndoToast } from '@/components/toast';
import { useLocalMutation } from '@/db/local-queries';
import type { WatchedItem } from '@/db/schema/alerts';

import { restoreWatchedItem, unwatchItem } from './watches';

/** Returns a function that stops watching an item and offers Undo. */
export function useUnwatchItem(): (watchedItem: WatchedItem) => void {
  const unwatchMutation = useLocalMutation(unwatchItem);
  const restoreMutation = useLocalMutation(restoreWatchedItem);
  return (watchedItem) =>
    unwatchMutation.mutate(watchedItem.id, {
      onSuccess: () => showUndoToast('Stopped watching', () => restoreMutation.mutate(watchedItem)),
    });
}
