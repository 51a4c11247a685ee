import { getSessionStatus } from './sessionStatus.js';

test.each([
  ['active', {}],
  ['active', { minAuthTimeSeconds: 100 }],
  ['revoked', { minAuthTimeSeconds: 101 }],
  ['suspended', { isSuspended: true }],
  ['revoked', { isSuspended: true, minAuthTimeSeconds: 101 }],
  ['deleted', { deletedAt: 1, minAuthTimeSeconds: 101 }],
  ['deleted', null],
])('a session that began at second 100 is %s for the account %j', (expectedStatus, account) => {
  expect(getSessionStatus(account, 100)).toBe(expectedStatus);
});
