import { containsRobloxLink, parsePlaceId } from './game-links';

const PLACE_ID = '126821001007479';

test.each([
  PLACE_ID,
  ` ${PLACE_ID}\n`,
  '１２６８２１００１００７４７９',
  `https://www.roblox.com/games/${PLACE_ID}`,
  `https://www.roblox.com/games/${PLACE_ID}/99-Nights-2`,
  `https://web.roblox.com/games/${PLACE_ID}?privateServerLinkCode=555#!/store`,
  `https://www.roblox.com/de/games/${PLACE_ID}/Obby`,
  `https://www.roblox.com/pt-br/games/${PLACE_ID}`,
  `ROBLOX.COM/games/${PLACE_ID}`,
  `join me at 7 (roblox.com/games/${PLACE_ID}), 20 people are on!`,
  `https://www.roblox.com/games/start?launchData=5&placeId=${PLACE_ID}`,
  `roblox://experiences/start?placeId=${PLACE_ID}`,
  `roblox://placeId=${PLACE_ID}`,
  `https://ro.blox.com/Ebh5?af_web_dp=https%3A%2F%2Fwww.roblox.com%2Fgames%2F${PLACE_ID}`,
])('extracts the place ID from %j', (text) => {
  expect(parsePlaceId(text)).toBe(PLACE_ID);
});

test.each([
  '',
  '99',
  'Pet Simulator 9999',
  '1'.repeat(19),
  `https://www.roblox.com/games/${'1'.repeat(19)}`,
  `https://www.roblox.com/catalog/${PLACE_ID}`,
  `https://notroblox.com/games/${PLACE_ID}`,
  `https://roblox.com.example.org/games/${PLACE_ID}`,
  'https://www.roblox.com/share?code=0a1b2c3d&type=ExperienceDetails',
])('finds no place ID in %j', (text) => {
  expect(parsePlaceId(text)).toBeNull();
});

test('tells a Roblox link without a place ID from a name', () => {
  expect(containsRobloxLink('https://www.roblox.com/share?code=0a1b2c3d')).toBe(true);
  expect(containsRobloxLink('Roblox High School')).toBe(false);
});
