import type { LinkOpener } from '@/services/link-opener';

export interface FakeLinkOpener extends LinkOpener {
  /** The URL schemes that an installed app handles. */
  handledSchemes: string[];
  openedUrls: string[];
}

export function createFakeLinkOpener(): FakeLinkOpener {
  const linkOpener: FakeLinkOpener = {
    handledSchemes: ['roblox', 'https'],
    openedUrls: [],
    async openUrl(url) {
      if (!linkOpener.handledSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles url=${url}`);
      }
      linkOpener.openedUrls.push(url);
    },
  };
  return linkOpener;
}
