import topHat from '@iconify-icons/game-icons/top-hat';

import { Thumbnail } from '@/components/thumbnail';
import { useServices } from '@/services/services-context';

export function ItemThumbnail({ itemId, size = 52 }: { itemId: string; size?: number }) {
  const { apiUrl } = useServices();
  return (
    <Thumbnail uri={`${apiUrl}/images/items/${itemId}`} size={size} placeholderIcon={topHat} />
  );
}
