import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { saveMediaItem } from '../support/content';
import { countVideoPlayers, findPlayingVideo } from '../support/phone/mocks/video';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

let editor;
let phone;

beforeEach(async () => {
  editor = await createStaff(server, 'content_admin');
  await saveMediaItem(server, editor, { mediaItemId: 'game', type: 'event', title: 'El juego' });
  await saveMediaItem(server, editor);
  phone = await launchSignedInPhone(await createCitizen(server));
  await phone.press('Videos');
  await phone.findText('Los caños del delta');
});

async function playDocumentary() {
  await phone.press(/Los caños del delta/);
  return findPlayingVideo();
}

test('the feed loads no video', () => {
  expect(countVideoPlayers()).toBe(0);
});

test('the feed is filtered by type', async () => {
  await phone.press('Eventos');
  await waitFor(() => {
    expect(phone.screen.queryByText('El juego')).toBeOnTheScreen();
    expect(phone.screen.queryByText('Los caños del delta')).not.toBeOnTheScreen();
  });
});

test('the end of the feed loads the next page', async () => {
  const batch = server.db.batch();
  const item = await server.getDocument('mediaItems/delta');
  for (let number = 1; number <= 25; number += 1) {
    const olderItem = { ...item, title: `Archivo ${number}`, publishedAt: new Date(number) };
    batch.set(server.db.doc(`mediaItems/archive-${number}`), olderItem);
  }
  await batch.commit();

  fireEvent(await phone.findText('Archivo 25'), 'endReached');
  expect(await phone.findText('Archivo 1')).toBeOnTheScreen();
});

test('opening a related item stops the video', async () => {
  const player = await playDocumentary();
  await phone.press(/El juego/);
  await waitFor(() => expect(player.isReleased).toBe(true));
});

test('a video resumes where the user left it', async () => {
  await (await playDocumentary()).simulateProgress(42);
  await phone.press('Volver');
  expect((await playDocumentary()).currentTime).toBe(42);
});

test('a failed video is retried from where it stopped', async () => {
  const player = await playDocumentary();
  await player.simulateProgress(20);
  await player.simulateStatus('error');
  await phone.findText('No pudimos reproducir el video');
  await phone.press('Reintentar');
  expect((await findPlayingVideo()).currentTime).toBe(20);
});

test('a video that stops offline can be resumed from its poster after a reconnect', async () => {
  const player = await playDocumentary();
  await player.simulateProgress(20);
  await player.simulateStatus('loading');
  await phone.findText('Cargando video');
  await phone.goOffline();
  await phone.findText('Necesitas conexión para verlo');

  await phone.goOnline();
  await phone.press('Reproducir video');

  expect((await findPlayingVideo()).currentTime).toBe(20);
});

test('a video that staff unpublish is no longer available', async () => {
  await playDocumentary();
  await saveMediaItem(server, editor, { isPublished: false });
  expect(await phone.findText('Este video no está disponible')).toBeOnTheScreen();
});
