import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';

import type { ItemSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { useRecordActivity } from '@/db/activity';
import { getRobloxItemUrls } from '@/features/items/item-links';
import { openFirstUrl } from '@/services/link-opener';
import { useServices } from '@/services/services-context';

export function BuyButton({ item: { itemId, price } }: { item: ItemSummary }) {
  const { linkOpener } = useServices();

  async function openRobloxPage(): Promise<void> {
    const { appUrl, webUrl } = getRobloxItemUrls(itemId);
    if (await openFirstUrl(linkOpener, [appUrl, webUrl])) return;
    showToast({ kind: 'error', title: 'Couldn’t open Roblox', message: 'Please try again.' });
  }

  return (
    <Button
      label={price === null ? 'See it on Roblox' : 'Buy on Roblox'}
      icon={ExternalLink}
      onPress={() => void openRobloxPage()}
    />
  );
}

export function ShareItemButton({ item: { itemId, name } }: { item: ItemSummary }) {
  const { shareSheet } = useServices();
  const saveActivity = useRecordActivity();
  const share = useMutation({
    mutationFn: () =>
      shareSheet.shareText(`Check out ${name} on Roblox: ${getRobloxItemUrls(itemId).webUrl}`),
    onSuccess: (isShared) => {
      if (isShared) saveActivity({ kind: 'item_shared', subjectId: itemId });
    },
  });

  return <IconButton icon={Share2} label="Share" onPress={() => share.mutate()} />;
}
