import { listRequests, signInOnPhone } from '@test/factories/account';
import { buildSessions } from '@test/factories/sessions';
import { renderWithProviders } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { saveRecord } from '@/db/records';
import { playSessionTable } from '@/db/schema/profile';
import { saveSettings } from '@/db/settings';
import { PlusScreen } from '@/features/plus/plus-screen';
import { PlusRow } from '@/features/plus/plus-row';
import { createBilling } from '@/services/billing';

import { AdConsentRow } from './ad-consent-row';
import { SponsorCard } from './sponsor-card';

const CARD = {
  id: 'museum',
  sponsorName: 'City Museum',
  title: 'Build a robot',
  description: 'Free on Saturdays.',
  link: 'https://museum.example/robots',
};
const AD = { name: /^Ad from/ };

const SESSIONS = buildSessions([
  { genre: 'RPG', minutes: 20 },
  { genre: 'RPG', minutes: 20 },
  { genre: 'Tycoon', minutes: 45 },
]);

let services: TestServices;

beforeEach(async () => {
  jest.useRealTimers();
  services = await createTestServices();
  services.server.respond('GET /ads', CARD);
  await services.database.write(async (transaction) => {
    for (const session of SESSIONS) {
      await saveRecord(transaction, playSessionTable, session);
    }
  });
});

function renderWithAd(element?: ReactNode) {
  renderWithProviders(
    <>
      <SponsorCard />
      {element}
    </>,
    services,
  );
}

async function giveConsent(birthYear: string) {
  await screen.findByRole('button', AD);
  fireEvent.press(screen.getByRole('switch'));
  fireEvent.changeText(await screen.findByLabelText('Birth year'), birthYear);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

function listAdQueries() {
  return listRequests(services, 'GET /ads').map(({ query }) => query);
}

describe('sponsor card', () => {
  test('without consent, the request carries no token, ID or preference', async () => {
    await signInOnPhone(services);
    renderWithAd();
    await screen.findByRole('button', AD);

    const [request] = listRequests(services, 'GET /ads');

    expect({ query: request?.query, body: request?.body }).toEqual({ query: {}, body: undefined });
    expect(Object.keys(request?.headers.toJSON() ?? {})).toEqual(['Accept']);
  });

  test('with consent, the request carries only the top genre', async () => {
    renderWithAd(<AdConsentRow />);

    await giveConsent('2000');

    await waitFor(() => expect(listAdQueries()).toEqual([{}, { genre: 'Tycoon' }]));
  });

  test('a child cannot consent', async () => {
    renderWithAd(<AdConsentRow />);

    await giveConsent('2016');

    expect(await screen.findByRole('switch', { checked: false, disabled: true })).toBeOnTheScreen();
    expect(listAdQueries()).toEqual([{}]);
  });

  test('imported consent does not count before the age question', async () => {
    await services.database.write((transaction) => saveSettings(transaction, { adConsent: true }));

    renderWithAd();
    await screen.findByRole('button', AD);

    expect(listAdQueries()).toEqual([{}]);
  });

  test('pressing the card opens the sponsor’s page', async () => {
    renderWithAd();

    fireEvent.press(await screen.findByRole('button', AD));

    await waitFor(() => expect(services.linkOpener.openedUrls).toEqual([CARD.link]));
  });

  test('a card that scrolls back into view after 10 minutes makes no request', async () => {
    const { rerender } = renderWithProviders(<SponsorCard />, services);
    await screen.findByRole('button', AD);
    rerender(<></>);
    await act(() => jest.advanceTimersByTimeAsync(10 * millisecondsInMinute));

    rerender(<SponsorCard />);
    await act(() => jest.advanceTimersByTimeAsync(millisecondsInMinute));

    expect(screen.getByRole('button', AD)).toBeOnTheScreen();
    expect(listAdQueries()).toHaveLength(1);
  });

  test('a fallback card fills the slot when the server is unreachable', async () => {
    services.server.disconnect();

    renderWithAd();

    expect(await screen.findByRole('button', { name: /^Ad from Lobbylark/ })).toBeOnTheScreen();
  });
});

describe('Lobbylark Plus', () => {
  test('a purchase removes the ad', async () => {
    renderWithAd(<PlusScreen />);
    await screen.findByRole('button', AD);

    fireEvent.press(screen.getByRole('button', { name: 'Get Plus' }));

    expect(await screen.findByText('You have Plus')).toBeOnTheScreen();
    expect(screen.queryByRole('button', AD)).toBeNull();
  });

  test('a subscriber sends no ad request', async () => {
    services.billing.isEntitled = true;

    renderWithAd(<PlusScreen />);
    await screen.findByText('You have Plus');

    expect(listAdQueries()).toEqual([]);
  });

  test.each([
    ['Get Plus', { outcome: 'cancelled' }, 'Purchase cancelled'],
    ['Get Plus', { outcome: 'failed' }, 'The purchase didn’t go through'],
    ['Restore purchase', { hasEarlierPurchase: true }, 'Plus is back'],
    ['Restore purchase', { hasEarlierPurchase: false }, 'No purchase found'],
    ['Restore purchase', { outcome: 'failed' }, 'Couldn’t check your purchases'],
  ])('%s with %j shows "%s"', async (name, storeState, expectedText) => {
    Object.assign(services.billing, storeState);
    renderWithAd(<PlusScreen />);

    fireEvent.press(await screen.findByRole('button', { name }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the production billing hides the purchase entry', async () => {
    services.billing = createBilling();

    renderWithAd(<PlusRow />);
    await screen.findByRole('button', AD);

    expect(screen.queryByRole('button', { name: /Plus/ })).toBeNull();
  });
});
