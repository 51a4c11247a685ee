import { RefusalError } from '@mapire/domain/errors';
import { createLimitedStorage } from '../../../tests/support/phone/storage';
import { createQueueStorage } from './queueStorage';
import { loadWriteQueue } from './writeQueue';

const FILE = { name: 'photo.jpg' };

const buildWrite = (id, overrides) => ({
  id,
  kind: 'test',
  groupId: 'group',
  payload: {},
  ...overrides,
});
const flushAttempts = () => jest.advanceTimersByTimeAsync(0);
const createPendingPromise = () => new Promise(() => {});

let storage;
let sendItem;
let uploadFile;
let deleteFile;
let reportError;
let queue;

function loadQueue() {
  return loadWriteQueue({
    queueStorage: createQueueStorage(storage, 'user:a:'),
    sendItem,
    uploadFile,
    deleteFile,
    reportError,
  });
}

async function enqueueAndFlush(...writes) {
  await queue.enqueueWrites(writes);
  await flushAttempts();
}

const listSentIds = () => sendItem.mock.calls.map(([item]) => item.id);
const listItems = () => queue.store.getState().items;

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createLimitedStorage();
  sendItem = jest.fn();
  uploadFile = jest.fn().mockResolvedValue('https://media.test/photo.jpg');
  deleteFile = jest.fn();
  reportError = jest.fn();
  queue = await loadQueue();
  queue.start();
});

afterEach(() => jest.useRealTimers());

test('sends nothing while stopped', async () => {
  queue.stop();
  await enqueueAndFlush(buildWrite('a'));
  expect(sendItem).not.toHaveBeenCalled();
});

test('keeps its order across a restart when the clock moves back', async () => {
  queue.stop();
  await enqueueAndFlush(buildWrite('z'));
  jest.setSystemTime(0);
  queue = await loadQueue();
  await enqueueAndFlush(buildWrite('a'));

  (await loadQueue()).start();
  await flushAttempts();

  expect(listSentIds()).toEqual(['z', 'a']);
});

test('reports a programming error once, however often the item is retried', async () => {
  const error = new TypeError('payload.map is not a function');
  sendItem.mockRejectedValue(error);
  await enqueueAndFlush(buildWrite('a'));

  await jest.advanceTimersToNextTimerAsync();

  expect(listSentIds()).toEqual(['a', 'a']);
  expect(reportError.mock.calls).toEqual([[error]]);
});

test('removes a sent item from storage', async () => {
  await enqueueAndFlush(buildWrite('a'));
  expect(await storage.getAllKeys()).toEqual([]);
});

test('refuses a write that it cannot save', async () => {
  storage.exhaustCapacity();
  await expect(queue.enqueueWrites([buildWrite('a')])).toBeRefusedWith('storage_full');
  expect(listItems()).toEqual([]);
});

test('retries an unknown outcome before the next item of its group', async () => {
  sendItem.mockRejectedValueOnce(new Error('timeout'));
  await enqueueAndFlush(buildWrite('a'), buildWrite('b'));
  await jest.advanceTimersByTimeAsync(2000);
  expect(listSentIds()).toEqual(['a', 'a', 'b']);
});

test('retryNow skips the backoff', async () => {
  sendItem.mockRejectedValueOnce(new Error('timeout'));
  await enqueueAndFlush(buildWrite('a'));
  queue.retryNow();
  expect(listSentIds()).toEqual(['a', 'a']);
});

test('a stalled group delays no other group', async () => {
  sendItem.mockImplementationOnce(createPendingPromise);
  await enqueueAndFlush(buildWrite('a'), buildWrite('b'), buildWrite('c', { groupId: 'other' }));
  expect(listSentIds()).toEqual(['a', 'c']);
});

test('a refused item stays with its reason while the next one is sent', async () => {
  sendItem.mockRejectedValueOnce(new RefusalError('report_closed'));
  await enqueueAndFlush(buildWrite('a'), buildWrite('b'));
  expect(listItems()).toMatchObject([{ id: 'a', refusal: { reason: 'report_closed' } }]);
});

test('a refused item is sent again on retryItem', async () => {
  sendItem.mockRejectedValueOnce(new RefusalError('report_closed'));
  await enqueueAndFlush(buildWrite('a'));
  await queue.retryItem('a');
  expect(listSentIds()).toEqual(['a', 'a']);
});

test('a rate-limited item is retried without the user', async () => {
  sendItem.mockRejectedValueOnce(new RefusalError('rate_limited'));
  await enqueueAndFlush(buildWrite('a'));
  await jest.advanceTimersByTimeAsync(2000);
  expect(listItems()).toEqual([]);
});

test('an unfinished upload delays no other item', async () => {
  uploadFile.mockImplementation(createPendingPromise);
  await enqueueAndFlush(buildWrite('a', { file: FILE }), buildWrite('b'));
  expect(listSentIds()).toEqual(['b']);
});

test('a file is uploaded once when its item needs a second attempt', async () => {
  sendItem.mockRejectedValueOnce(new Error('timeout'));
  await enqueueAndFlush(buildWrite('a', { file: FILE }));
  await jest.advanceTimersByTimeAsync(2000);
  expect(listSentIds()).toEqual(['a', 'a']);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});

test('an upload waits for the item that it depends on', async () => {
  sendItem.mockImplementation(createPendingPromise);
  await enqueueAndFlush(buildWrite('a'), buildWrite('b', { file: FILE, dependsOn: 'a' }));
  expect(uploadFile).not.toHaveBeenCalled();
});

test('discarding an item removes its dependents and their files', async () => {
  queue.stop();
  await enqueueAndFlush(buildWrite('a'), buildWrite('b', { file: FILE, dependsOn: 'a' }));
  await queue.discardItem('a');
  expect(await storage.getAllKeys()).toEqual([]);
  expect(deleteFile).toHaveBeenCalledWith(FILE.name);
});

test('an item that the server may have accepted cannot be discarded', async () => {
  sendItem.mockImplementation((_item, { markDispatched }) =>
    markDispatched().then(createPendingPromise),
  );
  await enqueueAndFlush(buildWrite('a'));
  expect(await queue.discardItem('a')).toBe(false);
});

test('an item that was dispatched with a full storage cannot be discarded after a restart', async () => {
  sendItem.mockImplementation((_item, { markDispatched }) =>
    markDispatched().then(createPendingPromise),
  );
  queue.stop();
  await enqueueAndFlush(buildWrite('a', { file: FILE }));
  storage.exhaustCapacity();
  queue.start();
  await flushAttempts();

  expect(await (await loadQueue()).discardItem('a')).toBe(false);
});

test('a saved item is sent when the storage accepts no further write', async () => {
  sendItem.mockImplementation((_item, { markDispatched }) => markDispatched());
  queue.stop();
  await enqueueAndFlush(buildWrite('a', { file: FILE }));
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));
  queue.start();
  await flushAttempts();

  expect(listItems()).toEqual([]);
});
