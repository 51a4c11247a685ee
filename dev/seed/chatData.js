import { readFileSync } from 'node:fs';
import { renderPicture } from './pictures.js';

const MINUTES_PER_DAY = 24 * 60;
const PHOTO_SIZE = { width: 640, height: 534 };
const PHOTO_THUMBNAIL_SIZE = { width: 48, height: 40 };

const readMedia = (fileName) => readFileSync(new URL(`media/${fileName}`, import.meta.url));
const buildDataUri = (jpegBytes) => `data:image/jpeg;base64,${jpegBytes.toString('base64')}`;

/** People who exist only in the chats. Each can sign in with `contact`. */
export const CHAT_PEERS = {
  mother: { contact: '+584125550244', fullName: 'Carmen Rodríguez', nationalId: 'V5444210' },
  plumber: { contact: '+584265550251', fullName: 'José Gregorio Salazar', nationalId: 'V14807251' },
  scammer: { contact: '+584145550266', fullName: 'Wilmer Acosta', nationalId: 'V24310266' },
  formerUser: { contact: '+584245550273', fullName: 'Daniela Rojas', nationalId: 'V22905273' },
};

function buildDailyGreetings() {
  const exchanges = [
    ['Bendición, mamá', 'Dios te bendiga, hija'],
    ['¿Cómo amaneciste?', 'Bien, gracias a Dios. Ya me tomé la pastilla'],
    ['¿Tienen luz?', 'Se fue un rato, pero ya volvió'],
    ['Ya llegué a la casa', 'Qué bueno. Descansa'],
  ];
  return Array.from({ length: 30 }, (_, dayIndex) => {
    const [greeting, answer] = exchanges[dayIndex % exchanges.length];
    const minutesAgo = (32 - dayIndex) * MINUTES_PER_DAY + (dayIndex % 5) * 37;
    return [
      { from: 'citizen', minutesAgo, body: greeting },
      { from: 'mother', minutesAgo: minutesAgo - 4, body: answer },
    ];
  }).flat();
}

/**
 * Returns the conversations of the `citizen` login by peer. Messages are oldest first, and
 * `isUnread` marks those that their recipient has not read.
 */
export async function buildConversations() {
  const voiceNote = {
    kind: 'audio',
    bytes: readMedia('birdsong.m4a'),
    durationMs: 14_000,
    waveform: '7931582269416921483158216941',
  };
  const video = {
    kind: 'video',
    bytes: readMedia('birthday.mp4'),
    durationMs: 8000,
    thumbnail: buildDataUri(readMedia('birthday.jpg')),
    width: 240,
    height: 136,
  };
  const renderPhoto = async (emojiName, tone) => ({
    kind: 'image',
    bytes: await renderPicture(emojiName, tone, PHOTO_SIZE),
    thumbnail: buildDataUri(await renderPicture(emojiName, tone, PHOTO_THUMBNAIL_SIZE)),
    ...PHOTO_SIZE,
  });

  return {
    neighbour: [
      { from: 'neighbour', minutesAgo: 29, body: '¿Ya les llegó el agua?' },
      { from: 'citizen', minutesAgo: 20, body: 'Todavía no, pero la cuadrilla viene en la tarde' },
      { from: 'neighbour', minutesAgo: 17, attachment: voiceNote },
      {
        from: 'citizen',
        minutesAgo: 3,
        body: 'Mira quién llegó',
        attachment: await renderPhoto('parrot', 'warning'),
        isUnread: true,
      },
    ],
    indigenous: [
      { from: 'citizen', minutesAgo: 190, body: 'Yelitza, ¿te quedan mapires de los grandes?' },
      {
        from: 'indigenous',
        minutesAgo: 48,
        body: 'Me quedan tres. Te aparto uno',
        isUnread: true,
      },
      {
        from: 'indigenous',
        minutesAgo: 46,
        body: 'Salimos mañana para Tucupita',
        attachment: await renderPhoto('canoe', 'info'),
        isUnread: true,
      },
    ],
    mother: [
      ...buildDailyGreetings(),
      { from: 'mother', minutesAgo: 1500, body: 'La torta de tu sobrina', attachment: video },
      { from: 'mother', minutesAgo: 1496, id: 'rate-question', body: '¿A cómo está el dólar hoy?' },
      { from: 'citizen', minutesAgo: 1490, isDeleted: true },
      {
        from: 'citizen',
        minutesAgo: 1489,
        replyToId: 'rate-question',
        body: 'Sale en el inicio de Mapire y en www.bcv.org.ve',
      },
      { from: 'mother', minutesAgo: 1480, body: 'Gracias, mi amor' },
      { from: 'citizen', minutesAgo: 1475, body: 'Guárdame un pedazo' },
    ],
    plumber: [
      { from: 'citizen', minutesAgo: 4400, body: 'Señor José, ¿puede revisar el tanque el lunes?' },
      { from: 'plumber', minutesAgo: 4310, attachment: voiceNote },
    ],
    scammer: [
      {
        from: 'scammer',
        minutesAgo: 7300,
        id: 'prize-scam',
        body: '¡Felicidades! Ganaste un bono de $100. Envíame el código de 6 dígitos que te llegó para depositártelo.',
      },
    ],
    formerUser: [
      { from: 'formerUser', minutesAgo: 21_000, body: '¿Todavía vendes la licuadora?' },
      { from: 'citizen', minutesAgo: 20_950, body: 'Hola, ya vendí la licuadora. ¡Gracias!' },
    ],
  };
}
