import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ShareSheet {
  /** Returns false if the user dismissed the sheet, which only iOS reports. */
  shareText: (message: string) => Promise<boolean>;
  /** Shares a picture of `view`, which needs `collapsable={false}` and a background colour. */
  shareView: (view: RefObject<View | null>) => Promise<void>;
}

export const deviceShareSheet: ShareSheet = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.sharedAction;
  },
  async shareView(view) {
    const uri = await captureRef(view, { format: 'png' });
    await Sharing.shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
