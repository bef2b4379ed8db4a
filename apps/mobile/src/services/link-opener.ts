import * as Linking from 'expo-linking';

export interface LinkOpener {
  /** Rejects when no app on the phone handles `url`. */
  openUrl: (url: string) => Promise<void>;
}

export const deviceLinkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

/**
 * Tries `urls` in order and returns whether one opened.
 * `canOpenURL` is not asked, because it is false for schemes that the app does not declare.
 */
export async function openFirstUrl(
  linkOpener: LinkOpener,
  urls: readonly string[],
): Promise<boolean> {
  for (const url of urls) {
    try {
      await linkOpener.openUrl(url);
      return true;
    } catch {
      continue;
    }
  }
  return false;
}
