import { MEGABYTE } from '@mapire/domain/uploads';
import { fireEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { setUpApp } from '../support/app';
import { createChat, getBlockRef, PHOTO_ATTACHMENT } from '../support/chat';
import { openConversation, pickAsset, recordVoiceNote, sendText } from '../support/chatScreens';
import { isMediaFileStored } from '../support/mediaFiles';
import { getAudioPlayer } from '../support/phone/mocks/audio';
import { receivePush, tapPush } from '../support/phone/mocks/notifications';
import { system } from '../support/phone/mocks/system';
import { countVideoPlayers, findVideoPlayer } from '../support/phone/mocks/video';
import { stallRequests } from '../support/phone/network';
import { createVideoAsset } from '../support/phone/videos';
import { waitForEmptyQueue } from '../support/phone/waitForEmptyQueue';
import { createCitizen } from '../support/users';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const { server, launchSignedInPhone } = setUpApp();

let chat;
let phone;
beforeEach(async () => {
  chat = await createChat(server);
  phone = await launchSignedInPhone(chat.user);
});

async function receiveAndOpen(content) {
  const reference = await chat.sendMessage(chat.peer, content);
  await openConversation(phone);
  return reference;
}

async function chooseMessageAction(text, actionName) {
  fireEvent(await phone.findText(text), 'longPress');
  await phone.press(actionName);
}

const isPeerBlocked = async () => (await getBlockRef(server, chat.user, chat.peer).get()).exists;

async function startConversation(fullName) {
  const { contact } = await createCitizen(server, { fullName });
  await phone.press(/^Chat/);
  await phone.press('Nuevo chat');
  await phone.type('Teléfono o correo de la persona', contact.replace('+58', '0'));
  await phone.press('Buscar');
  await phone.press('Abrir chat');
  await phone.findLabel('Mensaje');
}

test('a user finds a person by phone number and sends a first message', async () => {
  await startConversation('Ana Pérez');

  await sendText(phone, 'Hola, Ana');

  expect(await phone.findLabel(/^Tú, .*, Enviado$/)).toBeOnTheScreen();
});

test('a new conversation is listed with its queued message after the network drops', async () => {
  await startConversation('Ana Pérez');
  await phone.goOffline();

  await sendText(phone, 'Hola');
  await phone.press('Volver');

  expect(await phone.findLabel(/^Ana Pérez, Hola, Por enviar/)).toBeOnTheScreen();
});

test('the tab badge clears before the server knows that its message is read', async () => {
  await chat.sendMessage(chat.peer, { body: 'Hola' });
  await phone.findLabel('Chat, pendientes: 1');
  phone.network.intercept(stallRequests('syncReadMarker'));

  await openConversation(phone);
  const markerPath = `conversations/${chat.conversationId}/readMarkers/${chat.user.uid}`;
  await waitFor(async () => expect(await server.getDocument(markerPath)).not.toBeNull());
  await phone.press('Volver');

  expect(await phone.findLabel(/^Luis Paredes, Hola/)).toBeOnTheScreen();
  expect(phone.screen.queryByLabelText('Chat, pendientes: 1')).toBeNull();
});

test('a push shows a banner only while its conversation is closed', async () => {
  const push = { deepLink: `/chat/${chat.conversationId}` };
  expect(await receivePush(push)).toBe(true);

  tapPush(push);
  await phone.findLabel('Mensaje');

  expect(await receivePush(push)).toBe(false);
});

test('a reply carries its quote', async () => {
  await receiveAndOpen({ body: '¿Llegó el agua?' });
  await chooseMessageAction('¿Llegó el agua?', 'Responder');
  await sendText(phone, 'Todavía no');
  await waitForEmptyQueue(phone);

  expect((await chat.listMessages())[1].replyTo).toMatchObject({ body: '¿Llegó el agua?' });
});

test('a message can be copied', async () => {
  await receiveAndOpen({ body: 'Calle 3, casa 12' });
  await chooseMessageAction('Calle 3, casa 12', 'Copiar');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Calle 3, casa 12');
});

test('a link opens on a tap', async () => {
  await receiveAndOpen({ body: 'Mira https://mapire.test/ayuda.' });
  await phone.press('https://mapire.test/ayuda');
  expect(system.openedUrls).toEqual(['https://mapire.test/ayuda']);
});

test('deleting my photo erases the message and its file', async () => {
  const content = { body: 'Mira', attachment: PHOTO_ATTACHMENT };
  const { mediaUrl } = await chat.sendMessage(chat.user, content);
  await openConversation(phone);

  await chooseMessageAction('Mira', 'Eliminar para los dos');
  await phone.press('Sí, eliminar');
  await phone.findText('Mensaje eliminado');
  await waitForEmptyQueue(phone);

  expect(await chat.listMessages()).toMatchObject([{ body: null, mediaUrl: null }]);
  expect(await isMediaFileStored(mediaUrl)).toBe(false);
});

test.each([
  ['pesa más de 50 MB', { fileSize: 50 * MEGABYTE + 1 }],
  ['dura más de 60 segundos', { duration: 61_000 }],
])('a video is refused with "%s"', async (expectedText, assetFields) => {
  await openConversation(phone);
  await pickAsset(phone, createVideoAsset(assetFields));

  expect(await phone.findText(new RegExp(expectedText))).toBeOnTheScreen();
  expect(phone.screen.queryByLabelText('Enviar video')).toBeNull();
});

test('a video shows its size and gets a player only on a tap', async () => {
  const attachment = { kind: 'video', bytes: Buffer.alloc(2048), durationMs: 8000 };
  const { mediaUrl } = await receiveAndOpen({ attachment });
  await phone.findText('0:08 · 2 KB');
  expect(countVideoPlayers()).toBe(0);

  await phone.press(/^Ver video/);

  expect((await findVideoPlayer()).uri).toBe(mediaUrl);
});

test('with the data saver on, a photo loads only on a tap', async () => {
  const settings = { version: 1, state: { isDataSaverOn: true } };
  await phone.storage.setItem('device:store:settings', JSON.stringify(settings));
  await phone.restartApp();
  await receiveAndOpen({ attachment: PHOTO_ATTACHMENT });
  await phone.findLabel(/^Descargar foto/);
  expect(phone.screen.queryByLabelText('Ver foto')).toBeNull();

  await phone.press('Descargar foto · 2 KB');

  expect(await phone.findLabel('Ver foto')).toBeOnTheScreen();
});

describe('a received voice note', () => {
  let mediaUrl;
  beforeEach(async () => {
    const attachment = { kind: 'audio', bytes: Buffer.alloc(16), durationMs: 5000, waveform: '19' };
    ({ mediaUrl } = await receiveAndOpen({ attachment }));
    await phone.press('Escuchar nota de voz');
    await phone.findLabel('Pausar nota de voz');
  });

  test('plays at the chosen speed', async () => {
    await phone.press('Velocidad: 1×');
    expect(getAudioPlayer()).toMatchObject({ uri: mediaUrl, playing: true, playbackRate: 1.5 });
  });

  test('cannot be played during a recording', async () => {
    await phone.press('Grabar nota de voz');
    await phone.findText('0:03');
    expect(await phone.findLabel('Escuchar nota de voz')).toBeDisabled();
  });

  test('says so when it cannot be played', async () => {
    await getAudioPlayer().simulateFailure();
    expect(await phone.findText(/No pudimos reproducir la nota de voz/)).toBeOnTheScreen();
  });
});

test('a discarded voice note is not sent', async () => {
  await openConversation(phone);
  await recordVoiceNote(phone);
  await phone.press('Descartar nota de voz');
  await phone.findLabel('Grabar nota de voz');
  await waitForEmptyQueue(phone);

  expect(await chat.listMessages()).toEqual([]);
});

test('a denied microphone leads to Settings', async () => {
  system.permissions.microphone = 'denied';
  await openConversation(phone);
  await phone.press('Grabar nota de voz');
  await phone.press('Abrir Ajustes');

  expect(system.openedUrls).toEqual(['app-settings:']);
});

test('an abuse report sends the chosen message and blocks its sender', async () => {
  await receiveAndOpen({ body: 'Dame tu código' });
  await chooseMessageAction('Dame tu código', 'Denunciar');
  await phone.press('Estafa');
  await phone.press('Enviar denuncia');
  await phone.findText(/Recibimos tu denuncia/);

  expect(await server.listDocuments('abuseReports')).toMatchObject([
    { reason: 'scam', message: { body: 'Dame tu código' } },
  ]);
  expect(await isPeerBlocked()).toBe(true);
});

test('a person blocked in the conversation can be unblocked from the list of blocks', async () => {
  await openConversation(phone);
  await phone.press('Opciones del chat');
  await phone.press('Bloquear');
  await phone.press('Sí, bloquear');
  await phone.findText(/Bloqueaste a esta persona/);

  tapPush({ deepLink: '/blocked-users' });
  await phone.press('Desbloquear a Luis Paredes');

  expect(await phone.findText('No has bloqueado a nadie')).toBeOnTheScreen();
  expect(await isPeerBlocked()).toBe(false);
});
