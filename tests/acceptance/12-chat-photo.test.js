import { Photo } from '@mapire/mobile/src/components/Photo';
import { within } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { createChat } from '../support/chat';
import { openConversation, pickAsset } from '../support/chatScreens';
import { createPhotoAsset, fetchPhotoMetadata } from '../support/phone/photos';

const { server, launchSignedInPhone } = setUpApp();

// React Navigation logs this error when two apps run in one process, as the two phones do.
const logError = console.error;
jest.spyOn(console, 'error').mockImplementation((...args) => {
  if (!String(args[0]).includes('configured linking in multiple places')) logError(...args);
});

test('a photo sent in a private chat reaches the other user live', async () => {
  const { user, peer, sendMessage } = await createChat(server);
  await sendMessage(peer, { body: '¿Ya llegó?' });
  const receiverPhone = await launchSignedInPhone(peer);
  await openConversation(receiverPhone, 'María Rodríguez');
  const senderPhone = await launchSignedInPhone(user);
  await openConversation(senderPhone, 'Luis Paredes');

  await pickAsset(senderPhone, await createPhotoAsset({ width: 2560, height: 1920 }));
  await senderPhone.type('Agrega un comentario', 'Mira quién llegó');
  await senderPhone.press('Enviar foto');

  const photo = within(await receiverPhone.findLabel('Ver foto')).UNSAFE_getByType(Photo);
  const metadata = await fetchPhotoMetadata(photo.props.uri);
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
  expect(metadata.exif).toBeUndefined();
  expect(await receiverPhone.findText('Mira quién llegó')).toBeTruthy();
  expect(await senderPhone.findLabel(/^Tú, .*, Leído$/)).toBeOnTheScreen();
});
