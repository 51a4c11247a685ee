import { getRefusal } from '@mapire/domain/errors';
import { MINUTE_MS } from '@mapire/domain/time';
import fc from 'fast-check';
import { getSimulationOptions } from '../../../tests/support/simulationOptions';
import { createModelServer } from '../../../tests/support/writeQueue/createModelServer';
import { createSteppedPhone } from '../../../tests/support/writeQueue/createSteppedPhone';
import { buildMessageWrite } from './writes/chatWrites';
import { buildCommentWrite, buildReportWrites } from './writes/reportWrites';

jest.mock('../api/reports', () => ({
  ...jest.requireActual('../api/reports'),
  saveReportDraft: (backend, input) => backend.call('saveReportDraft', input),
  submitReport: (backend, input) => backend.call('submitReport', input),
  attachReportPhoto: (backend, input) => backend.call('attachReportPhoto', input),
  addReportComment: (backend, input) => backend.call('addReportComment', input),
}));

jest.mock('../api/chat', () => ({
  ...jest.requireActual('../api/chat'),
  registerChatAttachment: (backend, input) => backend.call('registerChatAttachment', input),
  syncMessage: (backend, input) => backend.call('syncMessage', input),
  async createMessage(backend, message, onBeforeCommit) {
    if (await backend.call('hasMessage', message)) return;
    await onBeforeCommit();
    await backend.call('createMessage', message);
  },
}));

const SEQUENCE_LENGTH = 100;
const MAX_DRAIN_STEP_COUNT = 2000;

// Each content is a unique text or file name, by which the server's copy is recognised.
const SUBMISSION_BUILDERS = {
  report(name) {
    const photoNames = [`${name}-1.jpg`, `${name}-2.jpg`];
    const writes = buildReportWrites(name, { description: name }, { photoNames });
    return { writes, contents: [name, ...photoNames], isCancellable: true };
  },
  comment: (name) => ({ writes: [buildCommentWrite('filed-report', name)], contents: [name] }),
  textMessage: (name) => ({
    writes: [buildMessageWrite('chat', { body: name })],
    contents: [name],
    isCancellable: true,
  }),
  photoMessage(name) {
    const attachment = { kind: 'image', file: { name: `${name}.jpg`, area: 'chat' } };
    const writes = [buildMessageWrite('chat', { body: name, attachment })];
    return { writes, contents: [name], isCancellable: true };
  },
};

/** How many copies the server may hold, by what the app last told the user. */
const ALLOWED_COPY_COUNTS = {
  confirmed: [1],
  storage_full: [0],
  cancelled: [0],
  unanswered: [0, 1],
};

async function submitWrites({ phone, submissions }, index) {
  const kinds = Object.keys(SUBMISSION_BUILDERS);
  const kind = kinds[index % kinds.length];
  const submission = { ...SUBMISSION_BUILDERS[kind](`${kind}${submissions.length}`), kind };
  submission.writes.forEach(({ file }) => file && phone.fileNames.add(file.name));
  submissions.push(submission);

  submission.status = 'unanswered';
  try {
    await phone.getQueue().enqueueWrites(submission.writes);
    submission.status = 'confirmed';
  } catch (error) {
    submission.status = getRefusal(error).reason;
  }
}

async function cancelSubmission({ phone, submissions }, index) {
  const queuedIds = phone
    .getQueue()
    .store.getState()
    .items.map(({ id }) => id);
  const candidates = submissions.filter(
    ({ isCancellable, status, writes }) =>
      isCancellable && status === 'confirmed' && queuedIds.includes(writes[0].id),
  );
  const submission = candidates[index % candidates.length];
  if (!submission) return;

  submission.status = 'unanswered';
  const isDiscarded = await phone.getQueue().discardItem(submission.writes[0].id);
  submission.status = isDiscarded ? 'cancelled' : 'confirmed';
}

// A user's action is not awaited: it ends during later steps, or never when the app is killed.
const OPERATIONS = {
  submit: { weight: 4, run: (simulation, index) => void submitWrites(simulation, index) },
  cancel: { weight: 2, run: (simulation, index) => void cancelSubmission(simulation, index) },
  runDiskStep: { weight: 24, run: ({ phone }) => phone.runDiskStep() },
  runNetworkStep: { weight: 24, run: ({ phone }, index) => phone.runNetworkStep(index) },
  dropNetworkStep: { weight: 3, run: ({ phone }, index) => phone.dropNetworkStep(index) },
  runTimers: { weight: 4, run: () => jest.advanceTimersByTime(MINUTE_MS) },
  killAndRestart: { weight: 3, run: ({ phone }) => phone.killAndRestart() },
  fillStorage: { weight: 1, run: ({ phone }) => phone.fillStorage() },
  freeStorage: { weight: 1, run: ({ phone }) => phone.freeStorage() },
  setRefusing: {
    weight: 2,
    run: ({ server }, index) => Object.assign(server, { isRefusing: index % 4 === 1 }),
  },
};

const operationArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), fc.nat(11)),
  })),
);

/** Ends the network's faults, retries each refused item, and runs until the queue is idle. */
async function drainQueue({ phone, server }) {
  const queue = phone.getQueue();
  server.isRefusing = false;
  for (let stepCount = 0; stepCount < MAX_DRAIN_STEP_COUNT; stepCount += 1) {
    const { items } = queue.store.getState();
    if (items.length === 0 && !phone.hasPendingSteps()) return;
    items.filter(({ refusal }) => refusal).forEach(({ id }) => queue.retryItem(id));
    if (!phone.hasPendingSteps()) jest.advanceTimersByTime(MINUTE_MS);
    phone.runDiskStep();
    phone.runNetworkStep(0);
    await phone.flushPromises();
  }
  throw new Error(`the queue is not empty after ${MAX_DRAIN_STEP_COUNT} steps`);
}

function expectAllowedCopyCounts({ server, submissions }) {
  const countCopies = (content) => server.listContents().filter((copy) => copy === content).length;
  const violations = submissions
    .map(({ status, contents }) => ({ status, contents, copyCounts: contents.map(countCopies) }))
    .filter(
      ({ status, copyCounts }) =>
        new Set(copyCounts).size > 1 || !ALLOWED_COPY_COUNTS[status].includes(copyCounts[0]),
    );
  expect(violations).toEqual([]);
}

function expectTextMessagesInOrder({ server, submissions }) {
  const receivedContents = server.listContents();
  const typedTexts = submissions
    .filter(({ kind }) => kind === 'textMessage')
    .flatMap(({ contents }) => contents)
    .filter((text) => receivedContents.includes(text) && !server.refusedContents.has(text));
  expect(receivedContents.filter((content) => typedTexts.includes(content))).toEqual(typedTexts);
}

async function runSequence(operations) {
  const server = createModelServer();
  const simulation = { server, phone: await createSteppedPhone(server), submissions: [] };
  for (const [name, index] of operations) {
    await OPERATIONS[name].run(simulation, index);
    await simulation.phone.flushPromises();
  }

  await drainQueue(simulation);

  expectAllowedCopyCounts(simulation);
  expectTextMessagesInOrder(simulation);
  expect(await simulation.phone.listStorageKeys()).toEqual([]);
  return simulation.submissions;
}

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter of the backoff would make a seed's run unrepeatable.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a confirmed write arrives exactly once, and an unsaved or cancelled one never', async () => {
  const length = { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH };
  const reachedStatuses = new Set();
  const property = fc.asyncProperty(fc.array(operationArbitrary, length), async (operations) => {
    (await runSequence(operations)).forEach(({ status }) => reachedStatuses.add(status));
  });

  await fc.assert(
    property,
    getSimulationOptions({ sequenceLength: SEQUENCE_LENGTH, defaultOperationCount: 25_000 }),
  );

  expect(reachedStatuses).toEqual(new Set(Object.keys(ALLOWED_COPY_COUNTS)));
});
