import { buildItem, buildItemList } from '@test/factories/items';
import { createTestServices, type TestServices } from '@test/services';

import type { ItemSummary } from '@/api/generated/types.gen';
import { deleteRecord } from '@/db/records';
import { alertTable, watchStateTable } from '@/db/schema/alerts';
import { saveSettings } from '@/db/settings';

import { ALERT_TASK_NAME, checkPrices, defineAlertTask, MAX_IDS_PER_REQUEST } from './price-check';
import { readWatches, unwatchItem, watchItem } from './watches';

let services: TestServices;

function respondWithItem(overrides: Partial<ItemSummary>): void {
  services.server.respond('GET /catalog/prices', buildItemList([overrides]));
}

function readAlerts() {
  return services.database.read((orm) => orm.select().from(alertTable));
}

beforeEach(async () => {
  services = await createTestServices();
  services.push.permission = 'granted';
  await services.database.write((transaction) => watchItem(transaction, buildItem({ price: 100 })));
  respondWithItem({ price: 116 });
});

test('the notification names the price type and opens the item', async () => {
  await checkPrices(services);

  expect(services.push.delivered).toMatchObject([
    {
      title: 'Midnight Top Hat: Jumped 16%',
      body: 'Lowest asking price went from 100 to 116.',
      path: '/items/7',
    },
  ]);
});

test('a foreground and a background check at once make one alert and one notification', async () => {
  defineAlertTask(services);
  await services.backgroundTasks.register(ALERT_TASK_NAME);

  await Promise.all([checkPrices(services), services.backgroundTasks.runRegisteredTasks()]);

  expect(services.server.requests).toHaveLength(2);
  expect(await readAlerts()).toHaveLength(1);
  expect(services.push.delivered).toHaveLength(1);
});

test('the alert and its notification carry the inflation warning', async () => {
  const inflationWarning = { medianPrice: 100, saleCount: 2 };
  respondWithItem({ price: 400, inflationWarning });

  await checkPrices(services);

  expect(await readAlerts()).toMatchObject([{ inflationWarning }]);
  expect(services.push.delivered[0]?.body).toContain('Price may be inflated');
});

test('with alert notifications off, the alert is stored and not announced', async () => {
  await services.database.write((transaction) =>
    saveSettings(transaction, { alertNotifications: false }),
  );

  await checkPrices(services);

  expect(await readAlerts()).toHaveLength(1);
  expect(services.push.delivered).toEqual([]);
});

test('a failed notification does not lose the alert', async () => {
  services.push.deliver = () => Promise.reject(new Error('The notification service failed'));

  await checkPrices(services);

  expect(await readAlerts()).toHaveLength(1);
});

test('watching an item again does not lift the limit of one alert a day', async () => {
  await checkPrices(services);
  await services.database.write(async (transaction) => {
    await unwatchItem(transaction, '7');
    await watchItem(transaction, buildItem({ price: 116 }));
  });
  respondWithItem({ price: 200 });

  const { announcedAlerts } = await checkPrices(services);

  expect(announcedAlerts).toEqual([]);
});

test('an imported watch without state starts from the next price', async () => {
  await services.database.write((transaction) => deleteRecord(transaction, watchStateTable, '7'));

  await checkPrices(services);

  expect(await readAlerts()).toEqual([]);
  expect(await services.database.read(readWatches)).toMatchObject([
    { state: { baselinePrice: 116 } },
  ]);
});

test('a check that changes nothing writes nothing', async () => {
  respondWithItem({ price: 105 });
  const onChange = jest.fn();
  services.database.subscribe(onChange);

  await checkPrices(services);

  expect(onChange).not.toHaveBeenCalled();
});

test('an empty watchlist makes no request', async () => {
  await services.database.write((transaction) => unwatchItem(transaction, '7'));

  await checkPrices(services);

  expect(services.server.requests).toEqual([]);
});

test('a watchlist above the limit of one request is split', async () => {
  await services.database.write(async (transaction) => {
    for (let index = 0; index < MAX_IDS_PER_REQUEST; index += 1) {
      await watchItem(transaction, buildItem({ itemId: String(1000 + index) }));
    }
  });

  await checkPrices(services);

  const idCounts = services.server.requests.map(({ query }) => query.ids?.split(',').length);
  expect(idCounts).toEqual([MAX_IDS_PER_REQUEST, 1]);
});
