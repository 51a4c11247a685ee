import { DAY_MS, MINUTE_MS } from '../time/index.js';
import { buildMessageRows } from './messageRows.js';

const CARACAS_MIDNIGHT = Date.parse('2027-01-09T04:00:00Z');

/** `messages` are oldest first here. */
function buildRows(messages, options) {
  const completeMessages = messages.map((fields, index) => ({
    id: `m${index}`,
    senderId: 'user',
    sentAt: CARACAS_MIDNIGHT,
    ...fields,
  }));
  return buildMessageRows(completeMessages.reverse(), {
    userId: 'user',
    peerReadAt: 0,
    unreadRange: { after: 0, until: 0 },
    ...options,
  });
}

test('a day starts at midnight in Caracas', () => {
  const sentTimes = [-2, -1, 0].map((minutes) => CARACAS_MIDNIGHT + minutes * MINUTE_MS);
  const rows = buildRows(sentTimes.map((sentAt) => ({ sentAt })));
  expect(rows.map(({ dayStartAt }) => dayStartAt)).toEqual([sentTimes[0], null, sentTimes[2]]);
});

test('a message queued on a clock that is two days behind starts no earlier day', () => {
  const rows = buildRows([{}, { sentAt: null, queuedAt: CARACAS_MIDNIGHT - 2 * DAY_MS }]);
  expect(rows[1].dayStartAt).toBeNull();
});

test.each([
  ['queued', { sentAt: null, queuedAt: 1 }],
  ['failed', { sentAt: null, queuedAt: 1, refusal: { reason: 'file_missing' } }],
  ['sent', { sentAt: 11 }],
  ['read', { sentAt: 10 }],
  [null, { senderId: 'peer' }],
  [null, { deletedAt: 1 }],
])('the status is %s for %j when peerReadAt is 10', (expectedStatus, message) => {
  expect(buildRows([message], { peerReadAt: 10 })[0].status).toBe(expectedStatus);
});

test('only the first received message in unreadRange is marked', () => {
  const messages = [1, 2, 3].map((sentAt) => ({ senderId: 'peer', sentAt }));
  const rows = buildRows(messages, { unreadRange: { after: 1, until: 3 } });
  expect(rows.map(({ isFirstUnread }) => isFirstUnread)).toEqual([false, true, false]);
});

test('a quote of a deleted message does not show its text', () => {
  const rows = buildRows([{ body: null, deletedAt: 1 }, { replyTo: { id: 'm0', body: 'Hola' } }]);
  expect(rows[1].quote).toMatchObject({ body: null, deletedAt: 1 });
});
