import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { View } from 'react-native';

import { recordActivity, type Activity } from '@/db/activity';
import { useServices } from '@/services/services-context';

/** Shares a picture of the view that has `viewRef`, then records `activity`. */
export function useShareView(activity: Activity) {
  const { shareSheet, database } = useServices();
  const viewRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await shareSheet.shareView(viewRef);
      await database.write((transaction) => recordActivity(transaction, activity));
    },
  });

  function shareView(): void {
    if (!isPending) mutate();
  }

  return { viewRef, shareView };
}
