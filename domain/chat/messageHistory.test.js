import {
  appendOlderPage,
  applyQueuedChanges,
  insertMessage,
  mergeNewestPage,
} from './messageHistory.js';

const buildMessages = (...sentTimes) => sentTimes.map((sentAt) => ({ id: `m${sentAt}`, sentAt }));
const listIds = (messages) => messages.map(({ id }) => id);

describe('mergeNewestPage', () => {
  test('keeps the messages that a new one pushes off the page', () => {
    expect(mergeNewestPage(buildMessages(3, 2, 1), buildMessages(4, 3))).toEqual(
      buildMessages(4, 3, 2, 1),
    );
  });

  test('drops a history that does not overlap the page, so that no gap is hidden', () => {
    expect(mergeNewestPage(buildMessages(2, 1), buildMessages(9, 8))).toEqual(buildMessages(9, 8));
  });
});

test('appendOlderPage ignores a page whose cursor no longer ends the history', () => {
  const history = buildMessages(9, 8);
  expect(appendOlderPage(history, { id: 'm3' }, buildMessages(2, 1))).toBe(history);
});

test('insertMessage orders by sentAt and holds each message once', () => {
  expect(insertMessage(buildMessages(3, 2, 1), { id: 'm2', sentAt: 2 })).toEqual(
    buildMessages(3, 2, 1),
  );
});

describe('applyQueuedChanges', () => {
  test('puts a queued message first even when queuedAt is older', () => {
    const queued = [{ id: 'queued', sentAt: null, queuedAt: 1 }];
    expect(listIds(applyQueuedChanges(buildMessages(5), queued, new Map()))).toEqual([
      'queued',
      'm5',
    ]);
  });

  test("keeps only the server's copy of a message that is still in the queue", () => {
    expect(applyQueuedChanges(buildMessages(5), [{ id: 'm5', sentAt: null }], new Map())).toEqual([
      { id: 'm5', sentAt: 5 },
    ]);
  });

  test('erases the content of a message whose deletion is queued', () => {
    const messages = [{ id: 'm1', body: 'Hola' }];
    expect(applyQueuedChanges(messages, [], new Map([['m1', 7]]))).toMatchObject([
      { body: null, deletedAt: 7 },
    ]);
  });
});
