import { DAY_MS } from '@mapire/domain/time';
import { act, waitFor } from '@testing-library/react-native';
import { fetchPushes } from '../../dev/controlClient';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { setUpApp } from '../support/app';
import { createChat, getBlockRef } from '../support/chat';
import {
  listShownTexts,
  openConversation,
  pickAsset,
  recordVoiceNote,
  sendText,
} from '../support/chatScreens';
import { RECORDED_BYTES } from '../support/phone/mocks/audio';
import { purgeCache } from '../support/phone/mocks/fileSystem';
import { system } from '../support/phone/mocks/system';
import { dropReplies, stallRequests } from '../support/phone/network';
import { createPhotoAsset } from '../support/phone/photos';
import { createVideoAsset } from '../support/phone/videos';
import { waitForEmptyQueue } from '../support/phone/waitForEmptyQueue';

const { server, launchSignedInPhone } = setUpApp();

let chat;
let phone;
beforeEach(async () => {
  chat = await createChat(server);
  phone = await launchSignedInPhone(chat.user);
  await openConversation(phone);
});
afterEach(() => jest.restoreAllMocks());

const listSentTexts = async () => (await chat.listMessages()).map(({ body }) => body);
const setForeground = (isForeground) => act(async () => phone.network.setForeground(isForeground));

async function receiveTexts(texts) {
  for (const body of texts) await chat.sendMessage(chat.peer, { body });
}

test('five texts arrive once and in order when the first request is delayed', async () => {
  const texts = ['Uno', 'Dos', 'Tres', 'Cuatro', 'Cinco'];
  let releaseFirstCommit;
  phone.network.intercept(async ({ url, forwardRequest }) => {
    if (url.includes(':commit') && !releaseFirstCommit) {
      await new Promise((resolve) => (releaseFirstCommit = resolve));
    }
    return forwardRequest();
  });

  for (const text of texts) await sendText(phone, text);
  await waitFor(() => expect(releaseFirstCommit).toBeDefined());
  releaseFirstCommit();
  await waitForEmptyQueue(phone);

  expect(await listSentTexts()).toEqual(texts);
});

test("a message is last for both members when the sender's clock is two days behind", async () => {
  await receiveTexts(['Pregunta']);
  await phone.findText('Pregunta');
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() - 2 * DAY_MS);

  await sendText(phone, 'Respuesta');
  await waitForEmptyQueue(phone);

  expect(listShownTexts(phone)).toEqual(['Pregunta', 'Respuesta']);
  expect(await listSentTexts()).toEqual(['Pregunta', 'Respuesta']);
});

test('three messages that arrive while the phone is offline appear on reconnect', async () => {
  await phone.goOffline();
  await receiveTexts(['Uno', 'Dos', 'Tres']);
  await phone.goOnline();

  await phone.findText('Tres');
  expect(listShownTexts(phone)).toEqual(['Uno', 'Dos', 'Tres']);
});

test('three messages that arrive in the background are read only on return', async () => {
  const getUnreadCount = async () =>
    (await chat.getConversation()).unreadCountsByMemberId[chat.user.uid];
  await setForeground(false);
  await receiveTexts(['Uno', 'Dos', 'Tres']);
  await phone.findText('Tres');
  await waitForEmptyQueue(phone);
  expect(await getUnreadCount()).toBe(3);

  await setForeground(true);

  await waitFor(async () => expect(await getUnreadCount()).toBe(0));
  expect(listShownTexts(phone)).toEqual(['Uno', 'Dos', 'Tres']);
});

test('a lost reply and a restart give one message and one push', async () => {
  const onDrop = jest.fn();
  phone.network.intercept(dropReplies('syncMessage', onDrop));
  await sendText(phone, 'Hola');
  await waitFor(() => expect(onDrop).toHaveBeenCalled());

  await phone.restartApp();
  phone.network.intercept(null);
  await waitForEmptyQueue(phone);

  expect(await listSentTexts()).toEqual(['Hola']);
  expect(await fetchPushes(TEST_ENVIRONMENT, chat.peer.uid)).toHaveLength(1);
});

test("a message reaches the recipient's list when the sender goes offline before syncMessage", async () => {
  phone.network.intercept(stallRequests('syncMessage'));
  await sendText(phone, 'Se fue la luz');
  await phone.findLabel(/^Tú, .*, Enviado$/);
  await phone.goOffline();

  await server.runJob('syncPendingMessages');

  expect(await chat.getConversation()).toMatchObject({
    lastMessage: { body: 'Se fue la luz' },
    unreadMemberIds: [chat.peer.uid],
  });
});

test('every kind of message queued offline survives a restart and a purged cache', async () => {
  await phone.goOffline();
  await sendText(phone, 'Hola');
  await pickAsset(phone, await createPhotoAsset());
  await phone.press('Enviar foto');
  await phone.findLabel('Ver foto');
  await pickAsset(phone, createVideoAsset());
  await phone.press('Enviar video');
  await phone.findLabel(/^Ver video/);
  await recordVoiceNote(phone);
  await phone.press('Enviar nota de voz');
  await phone.findLabel('Grabar nota de voz');

  await phone.restartApp();
  purgeCache();
  await phone.goOnline();
  await waitForEmptyQueue(phone);

  const messages = await chat.listMessages();
  const voiceNote = messages.find(({ kind }) => kind === 'audio');
  expect(messages.map(({ kind }) => kind).sort()).toEqual(['audio', 'image', 'text', 'video']);
  expect(await (await fetch(voiceNote.mediaUrl)).text()).toBe(RECORDED_BYTES.toString());
});

test('the messages and the draft come back after a restart without a connection', async () => {
  await receiveTexts(['Primero', 'Segundo']);
  await phone.type('Mensaje', 'A medio escribir');
  await waitFor(async () =>
    expect(await phone.storage.getItem(`user:${chat.user.uid}:queryCache`)).toMatch(
      /Segundo[^\]]*Primero/,
    ),
  );
  await phone.goOffline();

  await phone.restartApp();
  await openConversation(phone);

  expect(listShownTexts(phone)).toEqual(['Primero', 'Segundo']);
  expect(await phone.findLabel('Mensaje')).toHaveDisplayValue('A medio escribir');
});

test('a photo comes back when the process is killed behind the camera', async () => {
  const openCamera = jest.fn(() => new Promise(() => {}));
  system.openPicker = openCamera;
  await phone.press('Tomar una foto');
  await waitFor(() => expect(openCamera).toHaveBeenCalled());
  system.pendingPickerResult = { assets: [await createPhotoAsset()] };

  await phone.restartApp();
  await openConversation(phone);

  expect(await phone.findLabel('Enviar foto')).toBeOnTheScreen();
});

test('closing the preview of a photo asks before it discards the photo', async () => {
  await pickAsset(phone, await createPhotoAsset());
  await phone.findLabel('Enviar foto');

  await phone.press('Cerrar');
  await phone.press('Cancelar');

  expect(await phone.findLabel('Enviar foto')).toBeOnTheScreen();
});

describe('a stalled upload', () => {
  beforeEach(async () => {
    phone.network.intercept(stallRequests('.jpg'));
    await pickAsset(phone, await createPhotoAsset());
    await phone.press('Enviar foto');
    await phone.findText(/^Subiendo · /);
  });

  test('delays no text', async () => {
    await sendText(phone, 'Hola');
    await waitFor(async () => expect(await listSentTexts()).toEqual(['Hola']));
  });

  test('can be cancelled', async () => {
    await phone.press('Cancelar envío');
    await phone.press('Sí, descartar');
    await waitForEmptyQueue(phone);
    expect(await chat.listMessages()).toEqual([]);
  });
});

describe('a refused message', () => {
  beforeEach(async () => {
    await getBlockRef(server, chat.peer, chat.user).set({});
    await sendText(phone, 'Hola');
    await phone.findText(/no puede recibir tus mensajes/);
  });

  test('is sent on a retry once the cause has ended', async () => {
    await getBlockRef(server, chat.peer, chat.user).delete();
    await phone.press('Reintentar');
    expect(await phone.findLabel(/^Tú, .*, Enviado$/)).toBeOnTheScreen();
  });

  test('returns to the composer to be edited', async () => {
    await phone.press('Editar');
    await waitForEmptyQueue(phone);
    expect(await phone.findLabel('Mensaje')).toHaveDisplayValue('Hola');
  });
});
