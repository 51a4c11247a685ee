import { MINUTE_MS } from '@mapire/domain/time';
import { seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

const NIGHT_MS = Date.parse('2027-01-08T23:30:00-04:00');
const QUIET_HOURS_END_MS = Date.parse('2027-01-09T07:00:00-04:00');
const QUIET_HOURS = { hasQuietHours: true, quietStartHour: 22, quietEndHour: 7 };

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
});

const saveSettings = (settings) => server.db.doc(`userSettings/${citizen.uid}`).set(settings);
const fileReportAtNight = () => seedReport(server, citizen, {}, { now: NIGHT_MS });
const countPushes = () => server.providers.pushGateway.listMessages(citizen.uid).length;

async function countPushesAfterJob(now) {
  await server.runJob('sendPendingPushes', { now });
  return countPushes();
}

test('a muted group reaches the inbox and is never pushed', async () => {
  await saveSettings({ mutedGroups: ['reports'] });
  await fileReportAtNight();

  expect(await server.listDocuments('notifications')).toMatchObject([{ pushDueAt: null }]);
  expect(countPushes()).toBe(0);
});

test('muting other groups does not stop a push', async () => {
  await saveSettings({ mutedGroups: ['orders', 'chat'] });
  await fileReportAtNight();
  expect(countPushes()).toBe(1);
});

test('a push in quiet hours is sent once, when they end', async () => {
  await saveSettings(QUIET_HOURS);
  await fileReportAtNight();

  expect(await countPushesAfterJob(QUIET_HOURS_END_MS - MINUTE_MS)).toBe(0);
  expect(await countPushesAfterJob(QUIET_HOURS_END_MS)).toBe(1);
  expect(await countPushesAfterJob(QUIET_HOURS_END_MS + 5 * MINUTE_MS)).toBe(1);
});

test('a deferred push is dropped when its group is muted meanwhile', async () => {
  await saveSettings(QUIET_HOURS);
  await fileReportAtNight();
  await saveSettings({ ...QUIET_HOURS, mutedGroups: ['reports'] });
  expect(await countPushesAfterJob(QUIET_HOURS_END_MS)).toBe(0);
});
