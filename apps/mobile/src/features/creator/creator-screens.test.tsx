import { buildEntry } from '@test/factories/creator';
import { renderApp } from '@test/render';
import { createTestServices } from '@test/services';
import { fireEvent, screen } from '@testing-library/react-native';

import { saveSettings } from '@/db/settings';

import { readLedger, saveEntry } from './ledger-records';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await services.database.write((transaction) => saveSettings(transaction, { creatorMode: true }));
});

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function storeEntry(overrides) {
  return services.database.write((transaction) => saveEntry(transaction, buildEntry(overrides)));
}

async function submitEarnings(amount) {
  renderApp('/creator/earnings', services);
  fireEvent.changeText(await screen.findByLabelText('Robux earned'), amount);
  await press('Save earnings');
}

test.each([
  ['Add to it', 1500],
  ['Replace it', 500],
])('"%s" resolves a second entry for a month and source', async (choice, amount) => {
  await storeEntry({ amount: 1000 });
  await submitEarnings('500');

  await press(choice);

  await screen.findByText('Earnings saved');
  expect((await services.database.read(readLedger)).entries).toMatchObject([{ amount }]);
});

test('an amount with a dot names the cause', async () => {
  await submitEarnings('21.429');

  expect(await screen.findByText('Use a whole number, without a dot')).toBeOnTheScreen();
});

test('a failed write shows an error and keeps the input', async () => {
  services.database = { ...services.database, write: () => Promise.reject(new Error('disk full')) };

  await submitEarnings('500');

  expect(await screen.findByText(/Everything you typed is still here/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Robux earned')).toHaveDisplayValue('500');
});

test('Undo restores a deleted entry', async () => {
  await storeEntry({ amount: 21_429 });
  renderApp('/creator', services);
  await press(/Delete Sales/);

  await press('Undo');

  expect(await screen.findByText('50% of 30,000')).toBeOnTheScreen();
});

test('a new commission rate changes the balance', async () => {
  await storeEntry({ amount: 1000 });
  renderApp('/creator', services);
  await press(/Commission rate/);
  fireEvent.changeText(screen.getByLabelText('Your share'), '30%');

  await press('Save');

  expect(await screen.findByLabelText('Balance: 300 Robux')).toBeOnTheScreen();
});

test('the checklist remembers a tick after a restart', async () => {
  const firstLaunch = renderApp('/creator', services);
  await press('Be 13 or older', 'checkbox');
  await screen.findByText('1 of 6');
  firstLaunch.unmount();

  renderApp('/creator', services);

  expect(
    await screen.findByRole('checkbox', { name: 'Be 13 or older', checked: true }),
  ).toBeOnTheScreen();
});
