import { test as baseTest } from '@playwright/test';

import { DevServer } from './dev-server';
import { Phone } from './phone';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** The worker's server, with sample data, reset before each test. */
  server: DevServer;
  /** A fresh install, not yet launched, that uses `page` and `server`. */
  phone: Phone;
  /** Creates another fresh install on the same server. */
  createPhone: () => Promise<Phone>;
  /** Starts another server, with the given options of `python -m dev.main`. */
  startServer: (...options: string[]) => Promise<DevServer>;
}

export const test = baseTest.extend<TestFixtures, { workerServer: DevServer }>({
  workerServer: [
    async ({}, use) => {
      const server = await DevServer.start([]);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: async ({ workerServer }, use) => {
    await workerServer.reset();
    await use(workerServer);
  },
  phone: async ({ page, server }, use) => {
    const phone = new Phone(page, server.url);
    await phone.configure();
    await use(phone);
  },
  createPhone: async ({ browser, server }, use) => {
    const phones: Phone[] = [];
    await use(async () => {
      const phone = new Phone(await browser.newPage(), server.url);
      phones.push(phone);
      await phone.configure();
      return phone;
    });
    for (const { page } of phones) await page.close();
  },
  startServer: async ({}, use) => {
    const servers: DevServer[] = [];
    await use(async (...options) => {
      const server = await DevServer.start(options);
      servers.push(server);
      return server;
    });
    for (const server of servers) await server.stop();
  },
});
