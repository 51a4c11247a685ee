import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { listUnreadIds, seedNotification } from '../../support/notifications.js';
import { buildDraft } from '../../support/reports.js';
import { repeatInParallel, setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
});

const markRead = (readMarker) => server.call('markNotificationsRead', citizen, readMarker);

test('an event reaches the inbox with no push vendor', async () => {
  await server.db.doc('reports/report').set(buildDraft(citizen.uid));
  await server.call(
    'submitReport',
    citizen,
    { reportId: 'report' },
    { providers: { pushGateway: undefined } },
  );
  expect(await listUnreadIds(server)).toEqual(['report_submitted']);
});

test.each([
  ['orders', 90],
  ['chat', 3],
])('a notification of the group %s expires after %i days', async (group, expectedDayCount) => {
  await seedNotification(server, citizen, { group });
  const [{ createdAt, expiresAt }] = await server.listDocuments('notifications');
  expect(expiresAt - createdAt).toBe(expectedDayCount * DAY_MS);
});

test('with deepLink, marks only the notifications that open it', async () => {
  await seedNotification(server, citizen, { id: 'opened', deepLink: '/orders/first' });
  await seedNotification(server, citizen, { id: 'other', deepLink: '/orders/second' });
  await markRead({ deepLink: '/orders/first' });
  expect(await listUnreadIds(server)).toEqual(['other']);
});

test('leaves unread a notification created after createdUntil', async () => {
  const createdUntil = Date.now() - HOUR_MS;
  await seedNotification(server, citizen, { id: 'earlier', now: createdUntil });
  await seedNotification(server, citizen, { id: 'later', now: createdUntil + 1 });
  await markRead({ createdUntil });
  expect(await listUnreadIds(server)).toEqual(['later']);
});

test("leaves another user's notifications unread", async () => {
  await seedNotification(server, await createCitizen(server), { id: 'foreign' });
  await markRead({});
  expect(await listUnreadIds(server)).toEqual(['foreign']);
});

test('marks more notifications than one batch holds', async () => {
  await Promise.all(repeatInParallel(201, () => seedNotification(server, citizen)));
  await markRead({});
  expect(await listUnreadIds(server)).toEqual([]);
});
