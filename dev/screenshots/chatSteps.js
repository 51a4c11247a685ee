import { clickButton } from '../browser/pageActions.js';

export const RECORDED_TIME_PATTERN = /^0:0[2-9]$/;

/** Without an answer from syncReadMarker, the seeded messages stay unread for other scenarios. */
export const KEEPS_MESSAGES_UNREAD = { stalledServices: ['functions'] };

export async function openChatWith(page, name) {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('heading', { name }).waitFor();
  await page.getByRole('progressbar', { name: 'Cargando' }).waitFor({ state: 'hidden' });
}

export async function searchContact(page, contact) {
  await page.getByLabel('Teléfono o correo de la persona').fill(contact);
  await clickButton(page, 'Buscar');
}

export function typeMessage(page, text) {
  return page.getByLabel('Mensaje', { exact: true }).fill(text);
}

export async function sendText(page, text) {
  await typeMessage(page, text);
  await clickButton(page, 'Enviar mensaje');
}

/** Records for two seconds from a microphone that hears a tone of changing volume. */
export async function recordVoiceNote(page) {
  await page.context().grantPermissions(['microphone']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const microphone = context.createMediaStreamDestination();
      const tone = context.createOscillator();
      const volume = context.createGain();
      volume.gain.setValueCurveAtTime([0.02, 0.6, 0.05, 0.01, 0.9, 0.2, 0.01, 0.4, 0.03], 0, 3);
      tone.connect(volume).connect(microphone);
      tone.start();
      return microphone.stream;
    };
  });
  await clickButton(page, 'Grabar nota de voz');
  await page.getByText(RECORDED_TIME_PATTERN).waitFor();
}

/** A scenario that opens the chat with `peerName` from the list, and then runs `act(page)`. */
export function defineConversationScenario({ peerName = 'Luis Paredes', act, ...scenario }) {
  return {
    login: 'citizen',
    path: '/chat',
    ...scenario,
    async prepare({ page }) {
      await openChatWith(page, peerName);
      await act?.(page);
    },
  };
}
