import { buildDeletionFields, MESSAGE_KINDS, THUMBNAIL_MAX_LENGTH } from '@mapire/domain/chat';
import { DAY_MS } from '@mapire/domain/time';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { buildTextMessage } from '../../dev/seed/chatMessages.js';
import { isAllowed, setUpRules } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

// The members are the actor "owner" and "peer", so "otherUser" is a third user.
const PATH = 'conversations/owner_peer';
const MEMBER_IDS = ['owner', 'peer'];
const CONVERSATION = {
  memberIds: MEMBER_IDS,
  listedMemberIds: MEMBER_IDS,
  unreadMemberIds: MEMBER_IDS,
};
const MEDIA_URL = 'https://media.test/users/owner/chat/file.jpg';
const MEDIA = {
  sizeBytes: 1000,
  width: 4,
  height: 3,
  durationMs: null,
  waveform: null,
  thumbnail: null,
};
const DATA_URI_PREFIX = 'data:image/jpeg;base64,';
const QUOTE = { id: 'received', senderId: 'peer', kind: 'text', body: 'Hola' };

const rules = setUpRules();

const buildMessage = (uid, fields) =>
  buildTextMessage({ uid }, 'owner_peer', { body: 'Hola', sentAt: serverTimestamp(), ...fields });

const canWrite = (path, data, actor = 'owner') =>
  isAllowed(setDoc(doc(rules.getDb(actor), path), data));

const canSend = (fields, actor = 'owner') =>
  canWrite(`${PATH}/messages/new`, buildMessage(actor, fields), actor);

const canUpdate = (messageId, changes) =>
  isAllowed(updateDoc(doc(rules.getDb('owner'), `${PATH}/messages/${messageId}`), changes));

beforeEach(() =>
  rules.seedDocuments({
    'accounts/peer': { roles: [] },
    [PATH]: CONVERSATION,
    [`${PATH}/messages/sent`]: buildMessage('owner'),
    [`${PATH}/messages/received`]: buildMessage('peer'),
    [`${PATH}/attachments/new`]: { userId: 'owner', url: MEDIA_URL },
  }),
);

describeServerDocument(rules, { path: PATH, data: CONVERSATION, readers: ['owner'] });

describeServerDocument(rules, {
  path: `${PATH}/attachments/new`,
  data: { userId: 'owner', url: MEDIA_URL },
  readers: [],
});

describe('reading', () => {
  const listMessages = (db) => getDocs(collection(db, `${PATH}/messages`));

  test.each(['listedMemberIds', 'unreadMemberIds'])(
    'only the member lists their conversations by %s',
    async (field) => {
      const listConversations = (db) =>
        getDocs(query(collection(db, 'conversations'), where(field, 'array-contains', 'owner')));
      expect(await rules.listAllowedActors(listConversations)).toEqual(['owner']);
    },
  );

  test('no third user and no staff role reads the messages', async () => {
    expect(await rules.listAllowedActors(listMessages)).toEqual(['owner']);
  });

  test('a revoked session cannot read the messages', async () => {
    await rules.seedDocuments({ 'accounts/owner': { roles: [], minAuthTimeSeconds: Date.now() } });
    expect(await isAllowed(listMessages(rules.getDb('owner')))).toBe(false);
  });
});

describe('sending', () => {
  test.each([
    ['a text of 4,000 characters', { body: 'ñ😀a'.repeat(1000) }],
    ['a true quote', { replyTo: QUOTE }],
  ])('a member can send %s', async (_description, fields) => {
    expect(await canSend(fields)).toBe(true);
  });

  test.each(['otherUser', 'operator', 'admin'])('%s cannot send', async (actor) => {
    expect(await canSend({}, actor)).toBe(false);
  });

  test.each([
    ['a forged senderId', { senderId: 'peer' }],
    ['a forged sentAt', { sentAt: new Date() }],
    ['a forged quote', { replyTo: { ...QUOTE, body: 'Te debo $100' } }],
    ['an empty text', { body: '' }],
    ['a text of 4,001 characters', { body: 'a'.repeat(4001) }],
    ['an extra field', { isPinned: true }],
    ['an unknown kind', { kind: 'sticker', mediaUrl: MEDIA_URL, media: MEDIA }],
    ['an unregistered mediaUrl', { kind: 'image', mediaUrl: 'https://other.test/a', media: MEDIA }],
  ])('a message with %s is refused', async (_description, fields) => {
    expect(await canSend(fields)).toBe(false);
  });

  test('a message whose ID reportAbuse would not accept is refused', async () => {
    expect(await canWrite(`${PATH}/messages/a b`, buildMessage('owner'))).toBe(false);
  });

  test.each(['image', 'video', 'audio'])('the size limit of %s is its maxBytes', async (kind) => {
    const { maxBytes } = MESSAGE_KINDS[kind];
    const canSendSize = (sizeBytes) =>
      canSend({ kind, mediaUrl: MEDIA_URL, media: { ...MEDIA, sizeBytes } });
    expect([await canSendSize(maxBytes + 1), await canSendSize(maxBytes)]).toEqual([false, true]);
  });

  test.each([
    [true, 'of THUMBNAIL_MAX_LENGTH', DATA_URI_PREFIX.padEnd(THUMBNAIL_MAX_LENGTH, 'A')],
    [false, 'that is longer', DATA_URI_PREFIX.padEnd(THUMBNAIL_MAX_LENGTH + 1, 'A')],
    [false, 'that is a URL', 'https://other.test/a.jpg'],
  ])('canSend is %s for a thumbnail %s', async (expectedResult, _description, thumbnail) => {
    const fields = { kind: 'video', mediaUrl: MEDIA_URL, media: { ...MEDIA, thumbnail } };
    expect(await canSend(fields)).toBe(expectedResult);
  });

  test.each([
    ['the recipient has blocked the sender', { 'users/peer/blocks/owner': {} }],
    ['the sender has blocked the recipient', { 'users/owner/blocks/peer': {} }],
    ['the sender is suspended', { 'accounts/owner': { roles: [], isSuspended: true } }],
    ['the recipient is suspended', { 'accounts/peer': { roles: [], isSuspended: true } }],
    ['the recipient has no account', { [PATH]: { memberIds: ['owner', 'deletedUser'] } }],
  ])('a message is refused when %s', async (_description, dataByPath) => {
    await rules.seedDocuments(dataByPath);
    expect(await canSend()).toBe(false);
  });
});

describe('deleting a message', () => {
  const deletionFields = buildDeletionFields(serverTimestamp());

  test('the sender can erase its content', async () => {
    expect(await canUpdate('sent', deletionFields)).toBe(true);
  });

  test('the recipient cannot erase its content', async () => {
    expect(await canUpdate('received', deletionFields)).toBe(false);
  });

  test.each([{ body: 'Otro texto' }, { senderId: 'peer' }, { sentAt: new Date(0) }])(
    'the sender cannot also set %j',
    async (changes) => {
      expect(await canUpdate('sent', { ...deletionFields, ...changes })).toBe(false);
    },
  );

  test('no client removes the document', async () => {
    const removeMessage = (db) => deleteDoc(doc(db, `${PATH}/messages/sent`));
    expect(await rules.listAllowedActors(removeMessage)).toEqual([]);
  });
});

describe('a pending sync', () => {
  const collectionPath = 'users/owner/pendingMessageSyncs';
  const pendingSync = { userId: 'owner', conversationId: 'owner_peer' };

  const getMessageRef = (db, messageId) => doc(db, `${PATH}/messages/${messageId}`);
  const startBatch = (db, messageId) =>
    writeBatch(db).set(doc(db, collectionPath, messageId), pendingSync);

  test('is written with a new message, and only by its sender', async () => {
    const sendMessage = (db) =>
      startBatch(db, 'new').set(getMessageRef(db, 'new'), buildMessage('owner')).commit();
    expect(await rules.listAllowedActors(sendMessage)).toEqual(['owner']);
  });

  test('is written with the deletion of a message', async () => {
    const db = rules.getDb('owner');
    const deletionFields = buildDeletionFields(serverTimestamp());
    const batch = startBatch(db, 'sent').update(getMessageRef(db, 'sent'), deletionFields);
    expect(await isAllowed(batch.commit())).toBe(true);
  });

  // The job checks no suspension, so a suspended sender could have old messages pushed again.
  test.each(['sent', 'received', 'missing'])(
    'of a %s message is refused outside its commit',
    async (messageId) => {
      expect(await canWrite(`${collectionPath}/${messageId}`, pendingSync)).toBe(false);
    },
  );
});

describe('a read marker', () => {
  const markerPath = `${PATH}/readMarkers/owner`;
  const buildMarker = (readAt, userId = 'owner') => ({ userId, readAt: new Date(readAt) });

  test('is written only by its reader', async () => {
    const writeMarker = (db) => setDoc(doc(db, markerPath), buildMarker(1000));
    expect(await rules.listAllowedActors(writeMarker)).toEqual(['owner']);
  });

  test('of a third user is refused', async () => {
    const marker = buildMarker(1000, 'otherUser');
    expect(await canWrite(`${PATH}/readMarkers/otherUser`, marker, 'otherUser')).toBe(false);
  });

  test('cannot be in the future', async () => {
    expect(await canWrite(markerPath, buildMarker(Date.now() + DAY_MS))).toBe(false);
  });

  test('cannot move backwards', async () => {
    await rules.seedDocuments({ [markerPath]: buildMarker(2000) });
    expect(await canWrite(markerPath, buildMarker(1000))).toBe(false);
  });
});

describe('a block of otherUser', () => {
  const blockPath = 'users/owner/blocks/otherUser';
  const block = { userId: 'owner', fullName: 'Luis Paredes', createdAt: serverTimestamp() };

  test('is created only by its owner', async () => {
    const createBlock = (db) => setDoc(doc(db, blockPath), block);
    expect(await rules.listAllowedActors(createBlock)).toEqual(['owner']);
  });

  test.each([
    ['read', getDoc],
    ['removed', deleteDoc],
  ])('is %s only by its owner', async (_operationName, operate) => {
    await rules.seedDocuments({ [blockPath]: block });
    expect(await rules.listAllowedActors((db) => operate(doc(db, blockPath)))).toEqual(['owner']);
  });
});
