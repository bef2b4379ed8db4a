// 18 digits is the server's limit for an ID.
const PLACE_ID = String.raw`([1-9]\d{0,17})(?!\d)`;
const ROBLOX_HOST = String.raw`(?:^|[^a-z\d-])roblox\.com`;
const LOCALE_PREFIX = String.raw`(?:/[a-z]{2,3}(?:[-_][a-z]{2,4})?)?`;

const GAME_LINK_PATTERNS = [
  new RegExp(`${ROBLOX_HOST}${LOCALE_PREFIX}/games/${PLACE_ID}`, 'i'),
  new RegExp(String.raw`(?:${ROBLOX_HOST}/|roblox://)(?:\S*[?&])?placeId=${PLACE_ID}`, 'i'),
];
const BARE_PLACE_ID_PATTERN = /^[1-9]\d{3,17}$/;
const ROBLOX_LINK_PATTERN = new RegExp(`${ROBLOX_HOST}/|roblox://|ro\\.blox\\.com/`, 'i');

/** Extracts the place ID from a bare number or from a game link anywhere in `text`. */
export function parsePlaceId(text: string): string | null {
  // Redirect links carry the game's address percent-encoded in their query.
  const plainText = text.normalize('NFKC').trim().replace(/%2F/gi, '/');
  if (BARE_PLACE_ID_PATTERN.test(plainText)) return plainText;
  const matches = GAME_LINK_PATTERNS.map((pattern) => pattern.exec(plainText));
  return matches.find(Boolean)?.[1] ?? null;
}

export function containsRobloxLink(text: string): boolean {
  return ROBLOX_LINK_PATTERN.test(text);
}

export function getGamePageUrl(placeId: string): string {
  return `https://www.roblox.com/games/${placeId}`;
}

/** Returns the URLs to try in order: the Roblox app, then the game's web page. */
export function getPlayUrls(placeId: string): string[] {
  return [`roblox://experiences/start?placeId=${placeId}`, getGamePageUrl(placeId)];
}
