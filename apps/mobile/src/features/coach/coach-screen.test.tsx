import { completeQuiz, servePicks } from '@test/factories/coach';
import { buildAlert } from '@test/factories/items';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '@/db/records';
import { activityTable } from '@/db/schema/activity';
import { alertTable } from '@/db/schema/alerts';

import { requestPicks } from './picks-request';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  servePicks(services);
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function findPicks() {
  return screen.findAllByRole('button', { name: /^Pick: / });
}

async function openCoachWithSavedPicks() {
  await completeQuiz(services);
  await requestPicks(services, { isRegeneration: false });
  renderApp('/coach', services);
  await findPicks();
}

async function expectActivity(kind: string) {
  await waitFor(async () => {
    const rows = await services.database.read((orm) => orm.select().from(activityTable));
    expect(rows.map((row) => row.kind)).toContain(kind);
  });
}

describe('quiz', () => {
  test('eight answers lead to the chart and three picks', async () => {
    renderApp('/coach', services);
    await pressButton('Start the quiz');

    for (const [index, answer] of [5, 1, 1, 3, 5, 1, 1, 3].entries()) {
      fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${answer},`) }));
      await pressButton(index < 7 ? 'Next' : 'See my profile');
    }

    const name = /Grinding 50, Trading 0, Social 0, Creative 25/;
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
    expect(await findPicks()).toHaveLength(3);
  });

  test('Next is disabled until the question is answered', async () => {
    renderApp('/quiz', services);

    expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('a retake starts from the saved answers', async () => {
    await completeQuiz(services, [4, 1, 1, 1, 1, 1, 1, 1]);

    renderApp('/quiz', services);

    expect(await screen.findByRole('radio', { name: /^4,/ })).toBeChecked();
  });
});

describe('picks', () => {
  test('showing them is recorded as an activity', async () => {
    await openCoachWithSavedPicks();

    await expectActivity('picks_opened');
  });

  test('Regenerate lowers the remaining count', async () => {
    await openCoachWithSavedPicks();

    await pressButton('Regenerate · 5 left');

    expect(await screen.findByRole('button', { name: 'Regenerate · 4 left' })).toBeEnabled();
  });

  test('a 429 shows its reason and disables Regenerate', async () => {
    await openCoachWithSavedPicks();
    services.server.refuse('POST /coach/picks', 429, 'regeneration_limit_reached');

    await pressButton(/^Regenerate/);

    expect(await screen.findByText('No regenerations left today')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Regenerate · 0 left' })).toBeDisabled();
  });

  test('a failed regeneration keeps the picks and offers a retry', async () => {
    await openCoachWithSavedPicks();
    services.server.refuse('POST /coach/picks', 503, 'service_unavailable');

    await pressButton(/^Regenerate/);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await findPicks()).toHaveLength(3);
  });

  test('Retry loads first picks that failed', async () => {
    await completeQuiz(services);
    services.server.timeOut('POST /coach/picks');
    renderApp('/coach', services);
    await screen.findByText('Couldn’t get new picks');
    servePicks(services);

    await pressButton('Retry');

    expect(await findPicks()).toHaveLength(3);
  });

  test('offline, they have an "as of" tag and Regenerate is disabled', async () => {
    await openCoachWithSavedPicks();

    act(() => services.network.setOnline(false));

    expect(screen.getByText('Offline · as of 12:00 PM')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Regenerate/ })).toBeDisabled();
  });

  test('midnight brings new picks and a new count', async () => {
    await openCoachWithSavedPicks();
    await pressButton('Regenerate · 5 left');
    await screen.findByRole('button', { name: 'Regenerate · 4 left' });

    act(() => services.clock.setNow(new Date(2027, 0, 11)));

    expect(await screen.findByRole('button', { name: 'Regenerate · 5 left' })).toBeEnabled();
  });

  test.each([
    [true, 3],
    [false, 0],
  ])('with isModelGenerated=%s, %i are labelled AI', async (isModelGenerated, expectedCount) => {
    servePicks(services, { isModelGenerated });

    await openCoachWithSavedPicks();

    expect(screen.queryAllByText('AI')).toHaveLength(expectedCount);
  });
});

test('the profile explains what raises each score', async () => {
  await openCoachWithSavedPicks();

  await pressButton('Explain my scores');

  expect(screen.getByText('Each item you watch adds 10 to your activity.')).toBeOnTheScreen();
});

test('sharing the profile sends an image and is recorded as an activity', async () => {
  await openCoachWithSavedPicks();

  await pressButton('Share my profile');

  await expectActivity('profile_shared');
  expect(services.shareSheet.sharedViewCount).toBe(1);
});

test('the Alerts section lists a price alert', async () => {
  await services.database.write((transaction) => saveRecord(transaction, alertTable, buildAlert()));

  renderApp('/coach', services);

  expect(await screen.findByRole('button', { name: /Midnight Top Hat/ })).toBeOnTheScreen();
});
