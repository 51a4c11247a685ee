import { ROLES } from '@mapire/domain/accounts';
import { NOTIFICATION_GROUPS, resolveUserSettings } from '@mapire/domain/settings';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { isAllowed, setUpRules } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

[
  { path: 'accounts/owner', data: { roles: [] }, readers: ['owner'] },
  { path: 'users/owner', data: { isIndigenous: true }, readers: ['owner'] },
  { path: 'accounts/owner/requests/request', data: { result: null }, readers: [] },
  { path: 'identities/hash', data: { userId: 'owner' }, readers: [] },
  { path: 'otpChallenges/hash', data: { attemptCount: 0 }, readers: [] },
  { path: 'rateLimits/key', data: { count: 0 }, readers: [] },
  { path: 'auditLog/record', data: { actorId: 'operator' }, readers: ['admin'] },
  { path: 'feedback/feedback', data: { userId: 'owner' }, readers: ['admin'] },
  { path: 'abuseReports/report', data: { userId: 'owner' }, readers: ['admin'] },
  { path: 'nationalIdDisputes/owner', data: { userId: 'owner' }, readers: ['admin'] },
].forEach((document) => describeServerDocument(rules, document));

test.each(['users', 'accounts'])('no client can list all of %s', async (collectionName) => {
  expect(await rules.listAllowedActors((db) => getDocs(collection(db, collectionName)))).toEqual(
    [],
  );
});

test.each([
  ['staff', where('roles', 'array-contains-any', ROLES)],
  ['suspended', where('isSuspended', '==', true)],
])('only an admin can list the %s accounts', async (_description, filter) => {
  expect(
    await rules.listAllowedActors((db) => getDocs(query(collection(db, 'accounts'), filter))),
  ).toEqual(['admin']);
});

test.each([
  [99, false],
  [100, true],
])('with minAuthTimeSeconds 100, a session of second %i is allowed: %s', async (time, expected) => {
  await rules.seedDocuments({ 'accounts/admin': { roles: ['admin'], minAuthTimeSeconds: 100 } });
  const db = rules.getDb('admin', { auth_time: time });
  expect(await isAllowed(getDocs(collection(db, 'auditLog')))).toBe(expected);
});

test.each([
  'enrolments/owner_course',
  'notifications/notification',
  'orders/order',
  'orders/order/instalments/1',
  'payments/payment',
  'reports/report',
  'reports/report/private/affectedPerson',
  'savedCards/owner_card',
  'savedRecipients/owner_recipient',
  'userSettings/owner',
  'users/owner',
  'users/owner/blocks/otherUser',
  'walletTxns/transaction',
  'wallets/owner',
])('a revoked session cannot read its own %s', async (path) => {
  await rules.seedDocuments({
    [path]: { userId: 'owner' },
    'accounts/owner': { roles: [], minAuthTimeSeconds: 100 },
  });
  const canRead = (authTimeSeconds) =>
    isAllowed(getDoc(doc(rules.getDb('owner', { auth_time: authTimeSeconds }), path)));
  expect([await canRead(99), await canRead(100)]).toEqual([false, true]);
});

describe('userSettings', () => {
  const PATH = 'userSettings/owner';
  const saveSettings = (db, changes) =>
    setDoc(doc(db, PATH), resolveUserSettings({ userId: 'owner', ...changes }));

  test('is written only by its owner', async () => {
    expect(
      await rules.listAllowedActors((db) => saveSettings(db, { mutedGroups: NOTIFICATION_GROUPS })),
    ).toEqual(['owner']);
  });

  test('is read only by its owner', async () => {
    expect(await rules.listAllowedActors((db) => getDoc(doc(db, PATH)))).toEqual(['owner']);
  });

  test.each([
    { userId: 'otherUser' },
    { roles: ['admin'] },
    { isDiscoverable: 'no' },
    { mutedGroups: ['unknown'] },
    { quietStartHour: 24 },
    { quietEndHour: 6.5 },
  ])('rejects %j', async (changes) => {
    expect(await isAllowed(saveSettings(rules.getDb('owner'), changes))).toBe(false);
  });
});
