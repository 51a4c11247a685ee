import { readFileSync } from 'node:fs';
import { MEGABYTE } from '@mapire/domain/uploads';
import { chooseFiles, clickButton, goOffline, stallService } from '../../browser/pageActions.js';
import { renderPicture } from '../../seed/pictures.js';
import {
  defineConversationScenario,
  KEEPS_MESSAGES_UNREAD,
  RECORDED_TIME_PATTERN,
  recordVoiceNote,
} from '../chatSteps.js';

const VIDEO_BYTES = readFileSync(new URL('../../seed/media/birthday.mp4', import.meta.url));

async function renderPhotoFile(emojiName) {
  const buffer = await renderPicture(emojiName, 'info', { width: 640, height: 480 });
  return { name: `${emojiName}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function pickPhotos(page, emojiNames) {
  await clickButton(page, 'Adjuntar');
  await chooseFiles(page, 'Elegir fotos', await Promise.all(emojiNames.map(renderPhotoFile)));
}

async function pickPhoto(page) {
  await pickPhotos(page, ['droplet']);
  await page.getByLabel('Agrega un comentario').fill('¡Llegó el agua!');
}

async function pickVideo(page, buffer) {
  await clickButton(page, 'Adjuntar');
  await chooseFiles(page, 'Elegir un video', [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer }]);
}

/** Reloads the app with `state` saved in the device store `storeName`. */
async function reloadWithStore(page, storeName, state) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`device:store:${storeName}`, JSON.stringify({ version: 1, state })],
  );
  await page.reload();
}

export const scenarios = [
  {
    name: 'chat-attach',
    expectedText: 'Elegir un video',
    act: (page) => clickButton(page, 'Adjuntar'),
  },
  { name: 'chat-attach-photo', isMain: true, expectedText: 'de tus datos', act: pickPhoto },
  {
    name: 'chat-attach-video',
    expectedText: 'de tus datos',
    act: (page) => pickVideo(page, VIDEO_BYTES),
  },
  {
    name: 'chat-attach-photos',
    expectedText: 'Enviar 3 fotos',
    act: (page) => pickPhotos(page, ['droplet', 'bucket', 'potable-water']),
  },
  {
    name: 'chat-attach-discard',
    expectedText: 'Sí, descartar',
    async act(page) {
      await pickPhoto(page);
      await clickButton(page, 'Cerrar');
    },
  },
  {
    name: 'chat-attach-video-queued',
    hasFailedRequests: true,
    expectedText: 'En espera ·',
    async act(page) {
      await pickVideo(page, VIDEO_BYTES);
      await page.getByText('de tus datos').waitFor();
      await goOffline(page);
      await clickButton(page, 'Enviar video');
    },
  },
  {
    name: 'chat-attach-too-large',
    expectedText: 'pesa más de 50 MB',
    async act(page) {
      await page.evaluate(
        (size) => void Object.defineProperty(File.prototype, 'size', { value: size }),
        80 * MEGABYTE,
      );
      await pickVideo(page, VIDEO_BYTES);
    },
  },
  {
    name: 'chat-attach-unavailable',
    stalledServices: ['functions'],
    expectedText: 'todavía no están disponibles',
    async act(page) {
      await reloadWithStore(page, 'capabilities', { mediaStore: false });
      await clickButton(page, 'Adjuntar');
    },
  },
  {
    name: 'chat-attach-uploading',
    expectedText: 'Subiendo ·',
    async act(page) {
      await pickPhoto(page);
      await stallService(page, 'media');
      await clickButton(page, 'Enviar foto');
    },
  },
  {
    name: 'chat-photo-data-saver',
    login: 'neighbour',
    peerName: 'María Rodríguez',
    ...KEEPS_MESSAGES_UNREAD,
    expectedText: 'Descargar foto',
    act: (page) => reloadWithStore(page, 'settings', { isDataSaverOn: true }),
  },
  {
    name: 'chat-photo-viewer',
    expectedText: 'Mira quién llegó',
    act: (page) => clickButton(page, 'Ver foto'),
  },
  {
    name: 'chat-video-viewer',
    peerName: 'Carmen Rodríguez',
    expectedText: 'La torta de tu sobrina',
    async act(page) {
      await clickButton(page, 'Ver video');
      await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0.5);
    },
  },
  {
    name: 'chat-voice-playing',
    expectedText: /^0:0[4-9]$/,
    async act(page) {
      await clickButton(page, 'Velocidad');
      await clickButton(page, 'Escuchar nota de voz');
    },
  },
  { name: 'chat-voice-recording', expectedText: RECORDED_TIME_PATTERN, act: recordVoiceNote },
  {
    name: 'chat-voice-review',
    isMain: true,
    expectedText: 'Mira quién llegó',
    async act(page) {
      await recordVoiceNote(page);
      await clickButton(page, 'Terminar grabación');
      await page.getByLabel('Enviar nota de voz').waitFor();
    },
  },
  {
    name: 'chat-voice-leave',
    expectedText: 'Sí, descartar',
    async act(page) {
      await recordVoiceNote(page);
      await clickButton(page, 'Volver');
    },
  },
  {
    name: 'chat-voice-permission-denied',
    expectedText: 'Abrir Ajustes',
    act: (page) => clickButton(page, 'Grabar nota de voz'),
  },
].map(defineConversationScenario);
