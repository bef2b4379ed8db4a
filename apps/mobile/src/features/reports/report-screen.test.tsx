import { buildSessions, insertSessions } from '@test/factories/sessions';
import { renderApp } from '@test/render';
import { createTestServices, type TestServices } from '@test/services';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveRecord } from '@/db/records';
import { activityTable } from '@/db/schema/activity';
import { playSessionTable } from '@/db/schema/profile';
import { saveSettings } from '@/db/settings';

const MONDAY_MORNING = new Date(2027, 0, 11, 9);

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function logSession() {
  return insertSessions(services.database, [{ date: '2027-01-06', minutes: 45 }]);
}

function listScheduledReports() {
  return services.push.scheduled.filter(({ channel }) => channel === 'weeklyReport');
}

test('without sessions, Coach says "Log sessions for a report"', async () => {
  renderApp('/coach', services);

  expect(await screen.findByText('Log sessions for a report')).toBeOnTheScreen();
});

test('the link of a week without a report says "Log sessions for a report"', async () => {
  renderApp('/reports/2026-12-28', services);

  expect(await screen.findByText('Log sessions for a report')).toBeOnTheScreen();
});

test('the report appears at Monday 09:00 while the app is open', async () => {
  await logSession();
  renderApp('/coach', services);
  await screen.findByText('45 min logged so far');

  act(() => services.clock.setNow(MONDAY_MORNING));

  const name = 'Report for Jan 4 to 10: 45 min in 1 game';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('sessions logged late, in one visit, are all in the report of the next launch', async () => {
  services.clock.setNow(MONDAY_MORNING);
  renderApp('/coach', services);
  await screen.findByText('Log sessions for a report');
  for (const session of buildSessions([{ date: '2027-01-09' }, { date: '2027-01-10' }])) {
    await act(() =>
      services.database.write((transaction) => saveRecord(transaction, playSessionTable, session)),
    );
  }
  screen.unmount();

  renderApp('/reports/2027-01-04', services);

  expect(await screen.findByText('2 sessions')).toBeOnTheScreen();
});

test('opening and sharing a report are recorded as activities', async () => {
  await logSession();
  services.clock.setNow(MONDAY_MORNING);
  renderApp('/reports/2027-01-04', services);

  fireEvent.press(await screen.findByRole('button', { name: 'Share as image' }));

  await waitFor(async () => {
    expect(await services.database.read((orm) => orm.select().from(activityTable))).toMatchObject([
      { kind: 'report_opened', subjectId: '2027-01-04' },
      { kind: 'report_shared', subjectId: '2027-01-04' },
    ]);
  });
});

test('"Turn on" schedules the notification for Monday 09:00', async () => {
  await logSession();
  renderApp('/reports', services);

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  await waitFor(() => {
    expect(listScheduledReports()).toMatchObject([
      { title: 'Your weekly report is ready', path: '/reports/2027-01-04', at: MONDAY_MORNING },
    ]);
  });
});

test('turning the setting off cancels the notification', async () => {
  services.push.permission = 'granted';
  renderApp('/reports', services);
  await waitFor(() => expect(listScheduledReports()).toHaveLength(1));

  await act(() =>
    services.database.write((transaction) =>
      saveSettings(transaction, { weeklyReportNotifications: false }),
    ),
  );

  await waitFor(() => expect(listScheduledReports()).toEqual([]));
});
