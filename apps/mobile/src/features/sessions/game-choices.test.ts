import { listGameChoices, resolveTypedGame } from './game-choices';

const petTown = { universeId: '1', name: 'Pet Town', genre: 'Simulator' } as const;
const skyForge = { universeId: '2', name: 'Sky Forge', genre: 'Tycoon' } as const;
const lostTide = { universeId: '3', name: 'Lost Tide', genre: 'Adventure' } as const;
const myObby = { universeId: null, gameName: 'My Obby', genre: 'Adventure' } as const;

test('lists recent, then saved, then ranked games, each once', () => {
  const choices = listGameChoices({
    played: [{ ...lostTide, gameName: lostTide.name }],
    saved: [skyForge, lostTide],
    ranked: [petTown, skyForge, lostTide],
  });

  expect(choices.map(({ name, source }) => [name, source])).toEqual([
    ['Lost Tide', 'recent'],
    ['Sky Forge', 'saved'],
    ['Pet Town', 'ranked'],
  ]);
});

test('shows a recent game under its current name', () => {
  const choices = listGameChoices({
    played: [{ ...petTown, gameName: '[🎃 UPD] Pet Town' }],
    saved: [],
    ranked: [petTown],
  });

  expect(choices).toMatchObject([{ name: 'Pet Town', source: 'recent' }]);
});

describe('resolveTypedGame', () => {
  const choices = listGameChoices({ played: [myObby], saved: [], ranked: [petTown] });

  test('matches a typed name to the listed game', () => {
    const game = resolveTypedGame(choices, {
      universeId: null,
      gameName: 'pet town',
      genre: 'Other',
    });

    expect(game).toEqual({ universeId: '1', gameName: 'Pet Town', genre: 'Simulator' });
  });

  test('reuses the spelling and genre of an unlisted game', () => {
    expect(
      resolveTypedGame(choices, { universeId: null, gameName: 'MY OBBY', genre: 'Other' }),
    ).toEqual(myObby);
  });

  test('keeps an unknown name', () => {
    const game = { ...myObby, gameName: 'Pet' };

    expect(resolveTypedGame(choices, game)).toEqual(game);
  });
});
