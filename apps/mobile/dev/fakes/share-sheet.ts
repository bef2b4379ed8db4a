import type { ShareSheet } from '@/services/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  isDismissing: boolean;
  sharedTexts: string[];
  sharedViewCount: number;
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    isDismissing: false,
    sharedTexts: [],
    sharedViewCount: 0,
    async shareText(message) {
      if (shareSheet.isDismissing) return false;
      shareSheet.sharedTexts.push(message);
      return true;
    },
    async shareView(view) {
      if (view.current === null) throw new Error('The view to share is not mounted');
      shareSheet.sharedViewCount += 1;
    },
  };
  return shareSheet;
}
