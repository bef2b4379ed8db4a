// Roblox's real titles are longer and fuller of emoji than the sample data's.
import { test } from '../support/fixtures';
import { getGameRows } from '../support/games-steps';
import { Phone } from '../support/phone';

const recordingsDirectory = process.env.RECORDINGS_DIRECTORY;

if (recordingsDirectory) {
  test('screens with recorded titles', async ({ page, startServer }) => {
    const server = await startServer('--recordings', recordingsDirectory);
    const phone = new Phone(page, server.url);
    await phone.configure();

    await phone.launch();
    await getGameRows(page).first().waitFor();
    await phone.captureScreen('recorded-radar');
    await getGameRows(page).first().click();
    await phone.captureScreen('recorded-game');

    for (const path of ['stats', 'economy', 'sessions/new']) {
      await phone.launch(`/${path}`);
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'detached' });
      await phone.captureScreen(`recorded-${path.replace('/', '-')}`);
    }
  });
}
