// The loading and error states of screens that wait for the phone's database or the app store.
import { test } from '../support/fixtures';

const ROUTES = [
  'achievements',
  'alerts',
  'coach',
  'creator/records',
  'friends',
  'games/saved',
  'missions',
  'offers',
  'plus',
  'profile',
  'reports',
  'sessions',
  'watchlist',
];

for (const state of ['loading', 'error']) {
  test(`local data: ${state}`, async ({ phone, page }) => {
    // Each read after the first, which lets the app start, hangs or fails.
    await page.addInitScript((isLoading) => {
      const failRead = () =>
        isLoading ? new Promise<never>(() => undefined) : Promise.reject(new Error('Read failed'));
      Object.defineProperty(globalThis, 'preview', {
        set({ services: { database, billing } }) {
          const { read } = database;
          database.read = (task) => {
            database.read = failRead;
            return read(task);
          };
          billing.getOffers = failRead;
        },
      });
    }, state === 'loading');
    await phone.emulateDisplay();

    for (const route of ROUTES) {
      await page.goto(`/${route}`);
      await page.getByRole('heading').first().waitFor();
      await phone.captureScreen(`local-${state}-${route.replace('/', '-')}`);
    }
  });
}
