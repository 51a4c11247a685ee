import { buildDeletionFields } from '@mapire/domain/chat';
import * as messageBubbleModule from '@mapire/mobile/src/screens/chat/components/messages/MessageBubble';
import { MessageScroller } from '@mapire/mobile/src/screens/chat/components/messages/MessageScroller';
import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpApp } from '../support/app';
import { createChat } from '../support/chat';
import { listShownTexts, openConversation } from '../support/chatScreens';
import { StreamingXMLHttpRequest } from '../support/phone/StreamingXMLHttpRequest';
import { waitForEmptyQueue } from '../support/phone/waitForEmptyQueue';

const { server, launchSignedInPhone } = setUpApp();
const renderBubble = jest.spyOn(messageBubbleModule, 'MessageBubble');

const SCROLL_EVENT_AT_TOP = {
  contentOffset: { x: 0, y: 0 },
  contentSize: { width: 390, height: 1800 },
  layoutMeasurement: { width: 390, height: 844 },
};

function getMessageList({ screen }) {
  return within(screen.UNSAFE_getByType(MessageScroller)).UNSAFE_getByType(ScrollView);
}

// FlashList ignores scroll events for 100 ms after a page is added, so the event is repeated.
function scrollToTop(phone) {
  return waitFor(() => {
    fireEvent.scroll(getMessageList(phone), { nativeEvent: SCROLL_EVENT_AT_TOP });
    expect(phone.screen.queryByLabelText('Ir al último mensaje')).not.toBeNull();
  });
}

async function launchWithHistory(messageCount) {
  const chat = await createChat(server);
  await chat.seedHistory(messageCount);
  return { chat, phone: await launchSignedInPhone(chat.user) };
}

/** Returns a function that counts the documents in the Firestore streams opened from now on. */
function recordDocumentReads() {
  const openRequest = jest.spyOn(StreamingXMLHttpRequest.prototype, 'open');
  return () =>
    openRequest.mock.contexts.flatMap(
      ({ responseText }) => responseText.match(/"documentChange"/g) ?? [],
    ).length;
}

async function loadOlderPage(phone, expectedRowCount) {
  await phone.press('Ver mensajes anteriores');
  await waitFor(() => expect(listShownTexts(phone)).toHaveLength(expectedRowCount));
}

test('a conversation of 5,000 messages opens with at most 40 document reads', async () => {
  const { phone } = await launchWithHistory(5000);
  await phone.killApp();
  const countDocumentReads = recordDocumentReads();
  phone.launchApp();
  await phone.press(/^Chat/);
  await phone.findText('Luis Paredes');
  const initialReadCount = countDocumentReads();

  await openConversation(phone);

  const readCount = countDocumentReads() - initialReadCount;
  expect(listShownTexts(phone).at(-1)).toBe('Mensaje 5000');
  expect(readCount).toBeGreaterThanOrEqual(listShownTexts(phone).length);
  expect(readCount).toBeLessThanOrEqual(40);
});

test('a conversation opens at its first unread message', async () => {
  const { chat, phone } = await launchWithHistory(3);
  for (const body of ['Uno', 'Dos']) await chat.sendMessage(chat.peer, { body });

  await openConversation(phone);

  expect(listShownTexts(phone)[getMessageList(phone).props.initialScrollIndex]).toBe('Uno');
});

test('offline, a conversation says that it lacks the message that the list shows', async () => {
  const { chat, phone } = await launchWithHistory(3);
  await openConversation(phone);
  await phone.press('Volver');
  await waitFor(() => expect(phone.screen.queryByLabelText('Mensaje')).toBeNull());
  await chat.sendMessage(chat.peer, { body: 'Nuevo' });
  await phone.findLabel(/^Luis Paredes, 1 mensaje sin leer/);
  await phone.goOffline();

  await openConversation(phone);

  expect(await phone.findText('Hay mensajes sin descargar')).toBeOnTheScreen();
});

describe('in a conversation of 60 messages', () => {
  let chat;
  let phone;
  beforeEach(async () => {
    ({ chat, phone } = await launchWithHistory(60));
    await openConversation(phone);
    // The list mounts its rows in batches, from the newest to the oldest of the page.
    await phone.findText('Mensaje 36');
  });

  test('paging reaches the first message, with each one once', async () => {
    await loadOlderPage(phone, 50);
    await loadOlderPage(phone, 60);

    const expectedTexts = Array.from({ length: 60 }, (_, index) => `Mensaje ${index + 1}`);
    expect(listShownTexts(phone)).toEqual(expectedTexts);
    expect(phone.screen.queryByLabelText('Ver mensajes anteriores')).toBeNull();
  });

  test('a new message keeps the older pages', async () => {
    await loadOlderPage(phone, 50);
    await chat.sendMessage(chat.peer, { body: 'Nuevo' });
    await waitFor(() => expect(listShownTexts(phone)).toHaveLength(51));
  });

  test('a message that arrives while older ones are on screen stays unread', async () => {
    await loadOlderPage(phone, 50);
    await scrollToTop(phone);

    await chat.sendMessage(chat.peer, { body: 'Nuevo' });
    await phone.findLabel('Ir al último mensaje, 1 mensaje sin leer');
    await waitForEmptyQueue(phone);

    expect((await chat.getConversation()).unreadMemberIds).toEqual([chat.user.uid]);
  });

  test('a deletion reaches a message on an older page', async () => {
    await loadOlderPage(phone, 50);
    await server.db
      .doc(`conversations/${chat.conversationId}/messages/message20`)
      .update(buildDeletionFields(new Date()));
    await waitFor(() => expect(listShownTexts(phone)).not.toContain('Mensaje 20'));
  });

  test('typing re-renders no message row', async () => {
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();

    for (const text of ['H', 'Ho', 'Hola']) await phone.type('Mensaje', text);
    await phone.findLabel('Enviar mensaje');

    expect(renderBubble).not.toHaveBeenCalled();
  });

  test('a new message renders only its own row', async () => {
    renderBubble.mockClear();

    await chat.sendMessage(chat.peer, { body: 'Nuevo' });
    await phone.findText('Nuevo');
    await waitForEmptyQueue(phone);

    expect(renderBubble.mock.calls.map(([{ row }]) => row.message.body)).toEqual(['Nuevo']);
  });
});
