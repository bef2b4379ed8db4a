import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  addActivity,
  addAllMissionActivity,
  readWallet,
  REFERRAL_SUMMARY,
  serveInstallRoutes,
} from '@test/missions';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';

import { saveSettings } from '@/db/settings';
import { DEFAULT_CONFIG } from '@/features/config/use-operator-config';

const STAT_CHECK_ROUTE = 'POST /offers/stat_check/confirm';

let services: TestServices;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
});

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function findInCard(title: string) {
  return within(await screen.findByLabelText(title));
}

function countRequests(route: string): number {
  return services.server.requests.filter((request) => request.route === route).length;
}

describe('Missions', () => {
  test('a check-in pays on a first launch while the server hangs', async () => {
    services.server.hang('GET /config');
    renderApp('/missions', services);

    await pressButton('Check in today');

    expect(await screen.findByRole('heading', { name: '1-day streak' })).toBeOnTheScreen();
    expect(screen.getByLabelText('10 coins')).toBeOnTheScreen();
  });

  test('a mission ticks by itself', async () => {
    renderApp('/missions', services);
    const card = await findInCard('Scout 3 games');

    await act(() => addActivity(services, 'game_opened', 3));

    expect(await card.findByLabelText('Done')).toBeOnTheScreen();
  });

  test('simultaneous payouts share one toast', async () => {
    await addActivity(services, 'session_logged');
    await addActivity(services, 'game_opened', 3);

    renderApp('/missions', services);

    expect(await screen.findByText('2 missions done')).toBeOnTheScreen();
  });

  test('the seventh mission shows the doubled total', async () => {
    serveInstallRoutes(services);
    await addAllMissionActivity(services);
    renderApp('/missions', services);
    await screen.findByText('6/7');

    await pressButton('Check in today');

    expect(await screen.findByText('Doubled! You got 140 coins today')).toBeOnTheScreen();
  });

  test('the cards reset at midnight without a restart', async () => {
    renderApp('/missions', services);
    await pressButton('Check in today');
    await screen.findByText('1/7');

    act(() => services.clock.setNow(new Date('2027-01-11T00:00')));

    expect(await screen.findByText('0/7')).toBeOnTheScreen();
  });

  test('the strip still shows the streak in a new week', async () => {
    renderApp('/missions', services);
    await pressButton('Check in today');
    await screen.findByText('1/7');

    act(() => services.clock.setNow(new Date('2027-01-11T08:00')));

    expect(await screen.findByLabelText('Monday: not checked in yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunday: checked in')).toBeOnTheScreen();
  });

  test('an offline launch pays the reward of the cached config', async () => {
    const missions = DEFAULT_CONFIG.missions.map((mission) => ({ ...mission, coins: 15 }));
    services.server.respond('GET /config', { ...DEFAULT_CONFIG, missions });
    renderApp('/missions', services);
    await screen.findAllByText('+15');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    screen.unmount();
    services.server.disconnect();
    await addActivity(services, 'session_logged');

    renderApp('/missions', services);

    expect(await screen.findByLabelText('15 coins')).toBeOnTheScreen();
  });

  test('a check-in moves the next reminder to tomorrow', async () => {
    services.push.permission = 'granted';
    const getNextReminderTime = () =>
      services.push.scheduled.find(({ channel }) => channel === 'missionReminder')?.at;
    renderApp('/missions', services);
    await waitFor(() => expect(getNextReminderTime()).toEqual(new Date('2027-01-10T18:00')));

    await pressButton('Check in today');

    await waitFor(() => expect(getNextReminderTime()).toEqual(new Date('2027-01-11T18:00')));
  });
});

describe('Offers', () => {
  beforeEach(async () => {
    serveInstallRoutes(services);
    await addActivity(services, 'metric_opened', 2);
  });

  test('an offer finished offline is pending until the phone reconnects', async () => {
    services.network.setOnline(false);
    renderApp('/offers', services);
    const card = await findInCard('Stat check');
    await card.findByText('Pending');

    act(() => services.network.setOnline(true));

    expect(await card.findByLabelText('Done')).toBeOnTheScreen();
  });

  test('a server error is retried after a delay', async () => {
    services.server.refuse(STAT_CHECK_ROUTE, 503, 'service_unavailable');
    renderApp('/offers', services);
    await waitFor(() => expect(countRequests(STAT_CHECK_ROUTE)).toBe(1));
    serveInstallRoutes(services);

    await act(() => jest.advanceTimersByTimeAsync(2_500));

    expect((await readWallet(services)).coins).toBe(10);
  });

  test('a refused offer says so', async () => {
    services.server.refuse(STAT_CHECK_ROUTE, 404, 'offer_not_found');

    renderApp('/offers', services);

    expect(await (await findInCard('Stat check')).findByText('Not counted')).toBeOnTheScreen();
  });
});

describe('Invite', () => {
  beforeEach(() => serveInstallRoutes(services));

  async function submitCode(code: string) {
    fireEvent.changeText(await screen.findByLabelText('Your friend’s code'), code);
    await pressButton('Use code');
  }

  test('sharing the code finishes the invite mission', async () => {
    renderApp('/invite', services);

    await pressButton('Share');

    await screen.findByText('Mission done');
    expect(services.shareSheet.sharedTexts).toEqual([expect.stringContaining('K7MP-4XRT')]);
  });

  test('a dismissed share sheet pays nothing', async () => {
    services.shareSheet.isDismissing = true;
    renderApp('/invite', services);

    await pressButton('Share');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect((await readWallet(services)).coins).toBe(0);
  });

  test.each([
    ['referral_code_own', /your own code/],
    ['referral_already_redeemed', /already entered a code/],
    ['referral_code_unknown', /don’t know that code/],
    ['referral_window_closed', /too late/],
  ])('%s shows its reason and keeps the input', async (errorCode, expectedReason) => {
    services.server.refuse('POST /referrals/redeem', 409, errorCode);
    renderApp('/invite', services);

    await submitCode('cdfh jkmn');

    expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('cdfh jkmn')).toBeOnTheScreen();
  });

  test('a short code is not sent', async () => {
    renderApp('/invite', services);

    await submitCode('CDFH');

    expect(await screen.findByText('A code has 8 letters and numbers.')).toBeOnTheScreen();
    expect(countRequests('POST /referrals/redeem')).toBe(0);
  });

  test('Retry loads the code after a failed registration', async () => {
    services.server.refuse('POST /installs', 503, 'service_unavailable');
    renderApp('/invite', services);
    await screen.findByText('Couldn’t load this');
    serveInstallRoutes(services);
    services.server.respond('GET /referrals', { ...REFERRAL_SUMMARY, completedCount: 2 });

    await pressButton('Retry');

    expect(await screen.findByText('2 friends joined')).toBeOnTheScreen();
  });
});

describe('Achievements', () => {
  test('a category shows only its own achievements', async () => {
    renderApp('/achievements', services);
    await screen.findByText('First Look');

    fireEvent.press(screen.getByRole('radio', { name: 'Social' }));

    expect(await screen.findByText('Buddy')).toBeOnTheScreen();
    expect(screen.queryByText('First Look')).not.toBeOnTheScreen();
  });

  test('"Next up" names the achievement nearest to its goal', async () => {
    await addActivity(services, 'metric_opened', 4);

    renderApp('/achievements', services);

    await screen.findByText('1 of 66 unlocked');
    expect(await screen.findByText('Next up: Chart Reader')).toBeOnTheScreen();
  });

  test('simultaneous unlocks make one notification', async () => {
    services.push.permission = 'granted';
    await addActivity(services, 'item_opened', 20);

    renderApp('/achievements', services);

    await screen.findByText('2 of 66 unlocked');
    expect(services.push.delivered).toMatchObject([
      { title: '2 achievements unlocked', body: 'Just Browsing, Treasure Hunter (+35 XP)' },
    ]);
  });

  test('with the switch off, an unlock shows only a toast', async () => {
    services.push.permission = 'granted';
    await services.database.write((transaction) =>
      saveSettings(transaction, { achievementNotifications: false }),
    );
    await addActivity(services, 'item_opened');

    renderApp('/achievements', services);

    await screen.findByText('1 of 66 unlocked');
    expect(await screen.findByText('Achievement unlocked')).toBeOnTheScreen();
    expect(services.push.delivered).toEqual([]);
  });
});
