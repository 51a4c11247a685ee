import { collection, getDocs } from 'firebase/firestore';
import { setUpRules } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

[
  { path: 'accounts/owner', data: { roles: [] }, readers: ['owner'] },
  { path: 'users/owner', data: { isIndigenous: true }, readers: ['owner'] },
  { path: 'accounts/owner/requests/request', data: { result: null }, readers: [] },
  { path: 'identities/hash', data: { userId: 'owner' }, readers: [] },
  { path: 'otpChallenges/hash', data: { attemptCount: 0 }, readers: [] },
  { path: 'rateLimits/key', data: { count: 0 }, readers: [] },
  { path: 'auditLog/record', data: { actorId: 'operator' }, readers: [] },
].forEach((document) => describeServerDocument(rules, document));

test('no client can list the profiles', async () => {
  expect(await rules.listAllowedActors((db) => getDocs(collection(db, 'users')))).toEqual([]);
});
