import { MessageScroller } from '@mapire/mobile/src/screens/chat/components/messages/MessageScroller';
import { waitFor } from '@testing-library/react-native';
import { system } from './phone/mocks/system';

export async function openConversation(phone, peerName = 'Luis Paredes') {
  await phone.press(/^Chat/);
  await phone.press(new RegExp(`^${peerName}`));
  await phone.findLabel('Mensaje');
  await waitFor(() => expect(phone.screen.queryAllByLabelText('Cargando')).toHaveLength(0));
}

export async function sendText(phone, text) {
  await phone.type('Mensaje', text);
  await phone.press('Enviar mensaje');
  await phone.findLabel('Grabar nota de voz');
}

/** Picks `asset` from the gallery, which opens its preview. */
export async function pickAsset(phone, asset) {
  system.openPicker = async () => ({ assets: [asset] });
  await phone.press('Adjuntar');
  await phone.press(asset.type === 'video' ? 'Elegir un video' : 'Elegir fotos');
}

/** Records a note, up to the choice between sending and discarding it. */
export async function recordVoiceNote(phone) {
  await phone.press('Grabar nota de voz');
  await phone.findText('0:03');
  await phone.press('Terminar grabación');
  await phone.findLabel('Enviar nota de voz');
}

/** Returns the texts from top to bottom. The list recycles its views, so their order says nothing. */
export function listShownTexts(phone) {
  const { rows } = phone.screen.UNSAFE_getByType(MessageScroller).props;
  return rows.map(({ message }) => message.body);
}
