import { buildGameList } from '@test/factories/games';
import { buildSessions, insertSessions } from '@test/factories/sessions';
import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'drizzle-orm';

import { saveRecord } from '@/db/records';
import { playSessionTable } from '@/db/schema/profile';
import { readFriends, saveFriend } from '@/features/friends/friend-records';
import { trackPlay } from '@/features/sessions/pending-play';
import { readSessions, type PlaySession } from '@/features/sessions/session-records';

const FAIL_SESSION_INSERTS = sql`
  CREATE TRIGGER fail_insert BEFORE INSERT ON play_session
  BEGIN SELECT RAISE(FAIL, 'disk is full'); END`;

async function createServices(sessions: Partial<PlaySession>[] = []) {
  const services = await createTestServices();
  services.server.respond(
    'GET /games',
    buildGameList([{ name: '[🎃 UPD] Pet Town' }, { name: 'Sky Forge' }]),
  );
  await insertSessions(services.database, sessions);
  return services;
}

async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function fillSession(gameName: string, minutes: string) {
  await fillField('Game', gameName);
  await fillField('Minutes', minutes);
}

describe('Profile', () => {
  test('shows a session after it is logged', async () => {
    renderApp('/profile', await createServices());

    await pressControl('Log Session');
    await fillSession('pet town', '45');
    await pressControl('[🎃 UPD] Pet Town');
    await pressControl('Save session');

    expect(await screen.findByRole('group', { name: 'Playtime: 45 min' })).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: 'Games played: 1' })).toBeOnTheScreen();
  });

  test('Creator Rewards offers to turn creator mode on', async () => {
    renderApp('/profile', await createServices());
    await pressControl('Creator Rewards');

    await pressControl('Turn on creator mode');

    expect(await screen.findByText('0% of 30,000')).toBeOnTheScreen();
  });
});

describe('Log Session', () => {
  test('saves an unlisted game with the chosen genre', async () => {
    const services = await createServices();
    renderApp('/sessions/new', services);

    await fillSession('My Obby', '20');
    await pressControl('Use “My Obby”');
    await pressControl('Adventure', 'radio');
    await pressControl('Save session');

    await screen.findByText('Session logged');
    expect(await services.database.read(readSessions)).toMatchObject([
      {
        universeId: null,
        gameName: 'My Obby',
        genre: 'Adventure',
        minutes: 20,
        date: '2027-01-10',
      },
    ]);
  });

  test('names the cause of invalid minutes', async () => {
    renderApp('/sessions/new', await createServices());

    await fillSession('Sky Forge', '1.5');
    await pressControl('Save session');

    expect(await screen.findByText('Use a whole number, without a dot')).toBeOnTheScreen();
  });

  test('saves once after a double tap', async () => {
    const services = await createServices();
    renderApp('/sessions/new', services);
    await fillSession('Sky Forge', '45');
    const saveButton = screen.getByRole('button', { name: 'Save session' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Session logged');
    expect(await services.database.read(readSessions)).toHaveLength(1);
  });

  test('keeps the input when the write fails', async () => {
    const services = await createServices();
    renderApp('/sessions/new', services);
    await fillSession('Sky Forge', '45');
    await services.database.write(({ orm }) => orm.run(FAIL_SESSION_INSERTS));

    await pressControl('Save session');

    expect(await screen.findByText(/Everything you typed is still here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('45');
  });

  test('leaves with unsaved input only after Discard', async () => {
    renderApp('/profile', await createServices());
    await pressControl('Log Session');
    await fillField('Minutes', '45');

    await pressControl('Back');
    expect(screen).toHavePathname('/sessions/new');

    await pressControl('Discard');
    expect(screen).toHavePathname('/profile');
  });
});

describe('the session history', () => {
  test('shows an edited session', async () => {
    renderApp('/sessions', await createServices([{ minutes: 30 }]));

    await pressControl('Edit Pet Town, 30 min');
    await pressControl('2 h', 'radio');
    await pressControl('Save session');

    expect(await screen.findByRole('button', { name: 'Edit Pet Town, 2 h' })).toBeOnTheScreen();
  });

  test('edits the stored session after a merge changed it', async () => {
    const services = await createServices([{ minutes: 30 }]);
    renderApp('/sessions', services);
    await pressControl('Edit Pet Town, 30 min');
    await screen.findByLabelText('Minutes');
    await pressControl('Back');
    const [session] = buildSessions([{ minutes: 50 }]);
    await act(() =>
      services.database.write((transaction) => saveRecord(transaction, playSessionTable, session)),
    );

    await pressControl('Edit Pet Town, 50 min');

    expect(await screen.findByLabelText('Minutes')).toHaveDisplayValue('50');
  });

  test('changes the genre of an unlisted game to Other', async () => {
    const services = await createServices([{ universeId: null, gameName: 'Obby', genre: 'RPG' }]);
    renderApp('/sessions/session-0', services);

    await pressControl('Other', 'radio');
    await pressControl('Save session');

    await screen.findByText('Session updated');
    expect(await services.database.read(readSessions)).toMatchObject([{ genre: 'Other' }]);
  });

  test('restores a deleted session on Undo', async () => {
    renderApp('/sessions', await createServices([{ minutes: 30 }]));
    await pressControl('Delete Pet Town, 30 min');
    await screen.findByText('Log a session to start tracking');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Edit Pet Town, 30 min' })).toBeOnTheScreen();
  });

  test('explains a link to a deleted session', async () => {
    renderApp('/sessions/deleted-id', await createServices());

    expect(await screen.findByText('That session was deleted.')).toBeOnTheScreen();
  });
});

describe('Friends', () => {
  async function renderWithSam() {
    const services = await createServices();
    await services.database.write((transaction) =>
      saveFriend(transaction, { name: 'Sam', note: '' }),
    );
    renderApp('/friends', services);
    return services;
  }

  test('shows an added note as plain text', async () => {
    renderApp('/friends', await createServices());

    await pressControl('Add friend');
    await fillField('Name', 'Zoë');
    await fillField('Note (optional)', '=1+1 <b>x</b>');
    await pressControl('Save');

    expect(await screen.findByText('=1+1 <b>x</b>')).toBeOnTheScreen();
  });

  test('explains a repeated name', async () => {
    await renderWithSam();

    await pressControl('Add friend');
    await fillField('Name', ' sam ');
    await pressControl('Save');

    expect(await screen.findByText('sam is already on your list')).toBeOnTheScreen();
  });

  test('removes a friend', async () => {
    const services = await renderWithSam();

    await pressControl('Remove Sam');

    await screen.findByText('Friend removed');
    expect(await services.database.read(readFriends)).toEqual([]);
  });
});

describe('a launch 42 minutes after Play', () => {
  async function renderAfterPlay() {
    const services = await createServices();
    await trackPlay(
      services,
      { universeId: '2', gameName: 'Sky Forge', genre: 'Tycoon' },
      async () => true,
    );
    services.clock.setNow(addMinutes(services.clock.getNow(), 42));
    renderApp('/profile', services);
    return services;
  }

  test('logs those minutes on "Log it"', async () => {
    await renderAfterPlay();

    await pressControl('Log it');

    expect(await screen.findByRole('group', { name: 'Playtime: 42 min' })).toBeOnTheScreen();
  });

  test('saves nothing and forgets the play on "Not now"', async () => {
    const services = await renderAfterPlay();

    await pressControl('Not now');

    expect(await services.database.read(readSessions)).toEqual([]);
    expect(await services.keyValueStore.getItem('pending-play')).toBeNull();
  });
});
