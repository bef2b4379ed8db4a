import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlert, buildItem, buildItemDetail, buildItemList } from '@test/factories/items';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';

import { saveRecord } from '@/db/records';
import { activityTable } from '@/db/schema/activity';
import { alertTable } from '@/db/schema/alerts';
import { ALERT_TASK_NAME } from '@/features/alerts/price-check';
import { watchItem } from '@/features/alerts/watches';

const LISTS = {
  limited: buildItemList([{}, { name: 'Valor Blade', price: null, priceType: null }]),
  ugc: buildItemList([{}, { itemId: 'bundle-9', name: '<b>Robot</b>', price: 0 }]),
  movers: buildItemList([]),
};

let services: TestServices;

async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function watchDefaultItem(): Promise<void> {
  await services.database.write((transaction) => watchItem(transaction, buildItem()));
}

beforeEach(async () => {
  services = await createTestServices();
  services.server.handle('GET /catalog', ({ query }) => ({
    data: LISTS[query.kind as keyof typeof LISTS],
  }));
  services.server.respond('GET /catalog/7', buildItemDetail());
  services.server.respond('GET /catalog/prices', buildItemList([{}]));
});

describe('Economy', () => {
  test('labels each price', async () => {
    renderApp('/economy', services);

    expect(await screen.findByRole('button', { name: /Lowest asking price 100/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Valor Blade, Off sale/ })).toBeVisible();
  });

  test('a search leads to its match in another segment', async () => {
    renderApp('/economy', services);

    fireEvent.changeText(await screen.findByLabelText('Search items'), 'robot');
    await pressControl('button', 'Show it');

    expect(await screen.findByText('<b>Robot</b>')).toBeVisible();
    expect(screen.queryByText('Midnight Top Hat')).toBeNull();
  });

  test('explains an empty Movers list', async () => {
    renderApp('/economy', services);

    await pressControl('tab', 'Movers');

    expect(await screen.findByText('No movers right now')).toBeVisible();
  });
});

describe('Item Detail', () => {
  test('shows the list row when the detail fails', async () => {
    services.server.timeOut('GET /catalog/7');

    renderApp('/items/7', services);

    expect(await screen.findByText('Sold out · 500 copies')).toBeVisible();
    expect(await screen.findByRole('img', { name: /^Daily price/ })).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  test('says so when the item is unknown', async () => {
    services.server.refuse('GET /catalog/404', 404, 'item_not_found');

    renderApp('/items/404', services);

    expect(await screen.findByText('We don’t have prices for this item.')).toBeVisible();
  });

  test('Buy opens the web page of a bundle when the Roblox app is missing', async () => {
    services.linkOpener.handledSchemes = ['https'];
    renderApp('/items/bundle-9', services);

    await pressControl('button', 'Buy on Roblox');

    await waitFor(() =>
      expect(services.linkOpener.openedUrls).toEqual(['https://www.roblox.com/bundles/9']),
    );
  });

  test('opening and sharing are recorded as activity', async () => {
    renderApp('/items/7', services);

    await pressControl('button', 'Share');

    await waitFor(async () => {
      const rows = await services.database.read((orm) => orm.select().from(activityTable));
      expect(rows.map(({ kind }) => kind).sort()).toEqual(['item_opened', 'item_shared']);
    });
  });

  test('the first Watch asks for notification permission', async () => {
    renderApp('/items/7', services);
    expect(await screen.findByText('Alert at 115 or more (+15%)')).toBeVisible();
    expect(services.push.permission).toBe('undetermined');

    await pressControl('switch', 'Watch value');

    await waitFor(() => expect(services.push.permission).toBe('granted'));
  });

  test('Undo brings a watch back', async () => {
    await watchDefaultItem();
    renderApp('/items/7', services);
    fireEvent.press(await screen.findByRole('switch', { name: 'Watch value', checked: true }));
    await screen.findByRole('switch', { name: 'Watch value', checked: false });

    await pressControl('button', 'Undo');

    expect(await screen.findByRole('switch', { name: 'Watch value', checked: true })).toBeVisible();
  });

  test('a target that the price has reached already is refused', async () => {
    await watchDefaultItem();
    renderApp('/items/7', services);
    await pressControl('button', /^Target price/);

    fireEvent.changeText(screen.getByLabelText('Price'), '1,200');
    await pressControl('button', 'Save');

    expect(await screen.findByText('It’s already there. Enter less than 100')).toBeVisible();
  });
});

describe('Alerts', () => {
  test('a spike found at launch is listed although permission is denied', async () => {
    services.push.permission = 'denied';
    await watchDefaultItem();
    services.server.respond('GET /catalog/prices', buildItemList([{ price: 116 }]));

    renderApp('/alerts', services);

    expect(await screen.findByRole('button', { name: /^New alert.*100 to 116/ })).toBeVisible();
    expect(await screen.findByText('Notifications are off')).toBeVisible();
  });

  test('a restored watchlist offers the permission prompt', async () => {
    await watchDefaultItem();
    renderApp('/watchlist', services);

    await pressControl('button', /^Notifications are off/);

    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
    expect(services.push.permission).toBe('granted');
  });

  test('a watch that was added offline does not count as checked', async () => {
    services.server.timeOut('GET /catalog/prices');
    renderApp('/watchlist', services);
    await screen.findByText('Nothing on your watchlist');

    await act(watchDefaultItem);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText(/^Last checked/)).toBeNull();
  });

  test('the watchlist dates a price that is older than the others', async () => {
    const outdatedItem = buildItem({ itemId: '404', fetchedAt: '2026-12-20T12:00:00Z' });
    await watchDefaultItem();
    await services.database.write((transaction) => watchItem(transaction, outdatedItem));
    services.server.respond('GET /catalog/prices', buildItemList([{}, outdatedItem]));

    renderApp('/watchlist', services);

    expect(await screen.findAllByRole('button', { name: /Price as of Dec/ })).toHaveLength(1);
  });

  test('the background task runs once something is watched', async () => {
    const task = jest.fn(() => Promise.resolve());
    services.backgroundTasks.define(ALERT_TASK_NAME, task);
    await watchDefaultItem();
    renderApp('/watchlist', services);
    await screen.findByText('Last checked just now');

    await act(() => services.backgroundTasks.runRegisteredTasks());

    expect(task).toHaveBeenCalledTimes(1);
  });

  test('Mark all as read clears the badge', async () => {
    await services.database.write((transaction) =>
      saveRecord(transaction, alertTable, buildAlert()),
    );
    renderApp('/watchlist', services);
    await pressControl('button', 'Alerts, 1 unread');

    await pressControl('button', 'Mark all as read');
    await pressControl('button', 'Watchlist');

    expect(await screen.findByRole('button', { name: 'Alerts' })).toBeVisible();
  });

  test('a watched item that the server does not know can be removed', async () => {
    await services.database.write((transaction) =>
      watchItem(transaction, buildItem({ itemId: '404', name: 'Lost Cap' })),
    );
    renderApp('/watchlist', services);

    await pressControl('button', 'Stop watching Lost Cap');

    expect(await screen.findByText('Nothing on your watchlist')).toBeVisible();
  });
});
