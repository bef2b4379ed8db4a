import { router } from 'expo-router';

const BUNDLE_PREFIX = 'bundle-';

export function getItemPath(itemId: string) {
  return `/items/${itemId}` as const;
}

export function openItem(itemId: string): void {
  router.push(getItemPath(itemId));
}

export function isBundleId(itemId: string): boolean {
  return itemId.startsWith(BUNDLE_PREFIX);
}

/** Returns the item's page in the Roblox app and on the web. */
export function getRobloxItemUrls(itemId: string): { appUrl: string; webUrl: string } {
  const robloxId = itemId.replace(BUNDLE_PREFIX, '');
  const [itemType, directory] = isBundleId(itemId) ? ['Bundle', 'bundles'] : ['Asset', 'catalog'];
  return {
    appUrl: `roblox://navigation/item_details?itemType=${itemType}&itemId=${robloxId}`,
    webUrl: `https://www.roblox.com/${directory}/${robloxId}`,
  };
}
