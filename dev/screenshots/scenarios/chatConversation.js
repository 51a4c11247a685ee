import { clickButton, goOffline } from '../../browser/pageActions.js';
import {
  defineConversationScenario,
  KEEPS_MESSAGES_UNREAD,
  openChatWith,
  searchContact,
  sendText,
  typeMessage,
} from '../chatSteps.js';

async function openChatByContact(page, contact) {
  await searchContact(page, contact);
  await clickButton(page, 'Abrir chat');
}

const openMessageMenu = (page, text) => page.getByText(text).last().click();

// Uses touch events, because a mouse drag also ends in a click, which opens the message's menu.
async function swipeRight(page, text) {
  const { x, y } = await page.getByText(text).boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + offset, y: y + 10 })),
    });

  await sendTouch('touchStart', 10);
  for (const offset of [40, 70, 100, 130]) await sendTouch('touchMove', offset);
  await sendTouch('touchEnd');
}

const SEEDED_CHAT_SCENARIOS = [
  {
    name: 'chat-conversation-kinds',
    peerName: 'Carmen Rodríguez',
    isMain: true,
    expectedText: 'Mensaje eliminado',
  },
  {
    name: 'chat-conversation-history',
    peerName: 'Carmen Rodríguez',
    expectedText: 'Dios te bendiga',
    async act(page) {
      await page.getByText('Gracias, mi amor').hover();
      await page.mouse.wheel(0, -900);
      await page.getByLabel('Ir al último mensaje').waitFor();
    },
  },
  {
    name: 'chat-conversation-unread',
    peerName: 'Yelitza Moraleda',
    ...KEEPS_MESSAGES_UNREAD,
    expectedText: 'Mensajes nuevos',
  },
  {
    name: 'chat-conversation-offline',
    isMain: true,
    hasFailedRequests: true,
    expectedText: 'Te aviso apenas vengan',
    async act(page) {
      await page
        .getByLabel('Ver foto')
        .locator('img[src^="http"]')
        .evaluate((image) => image.decode());
      await goOffline(page);
      await sendText(page, 'Te aviso apenas vengan');
      await page.getByLabel('Grabar nota de voz').waitFor();
    },
  },
  { name: 'chat-conversation-blocked', peerName: 'Wilmer Acosta', expectedText: 'Desbloquear' },
  {
    name: 'chat-conversation-deleted-account',
    peerName: 'Cuenta eliminada',
    expectedText: 'eliminó su cuenta',
  },
  {
    name: 'chat-conversation-menu',
    expectedText: 'Denunciar su último mensaje',
    act: (page) => clickButton(page, 'Opciones del chat'),
  },
  {
    name: 'chat-conversation-block',
    expectedText: 'Sí, bloquear',
    async act(page) {
      await clickButton(page, 'Opciones del chat');
      await clickButton(page, 'Bloquear');
    },
  },
  {
    name: 'chat-message-menu',
    expectedText: 'Eliminar para los dos',
    act: (page) => openMessageMenu(page, 'Todavía no, pero'),
  },
  {
    name: 'chat-message-delete',
    expectedText: 'Sí, eliminar',
    async act(page) {
      await openMessageMenu(page, 'Todavía no, pero');
      await clickButton(page, 'Eliminar para los dos');
    },
  },
  {
    name: 'chat-message-reply',
    expectedText: 'Sí, hace un ratico',
    async act(page) {
      await swipeRight(page, '¿Ya les llegó el agua?');
      await page.getByLabel('Cancelar respuesta').waitFor();
      await typeMessage(page, 'Sí, hace un ratico');
    },
  },
  {
    name: 'chat-message-abuse-report',
    isMain: true,
    expectedText: 'Enviar denuncia',
    async act(page) {
      await openMessageMenu(page, '¿Ya les llegó el agua?');
      await clickButton(page, 'Denunciar');
      await page.getByRole('radio', { name: 'Estafa' }).click();
    },
  },
];

export const scenarios = [
  {
    name: 'chat-conversation',
    login: 'citizen',
    path: '/new-chat',
    isMain: true,
    expectedText: 'Mira quién llegó',
    prepare: ({ page, users }) => openChatByContact(page, users.neighbour.contact),
  },
  ...SEEDED_CHAT_SCENARIOS.map(defineConversationScenario),
  {
    name: 'chat-conversation-empty',
    login: 'neighbour',
    path: '/new-chat',
    expectedText: 'Empieza la conversación',
    prepare: ({ page, users }) => openChatByContact(page, users.newcomer.contact),
  },
  {
    name: 'chat-conversation-refused',
    login: 'neighbour',
    path: '/chat',
    ...KEEPS_MESSAGES_UNREAD,
    expectedText: 'no puede recibir tus mensajes',
    async prepare({ page, server, users }) {
      const blockRef = server.db.doc(`users/${users.citizen.uid}/blocks/${users.neighbour.uid}`);
      await openChatWith(page, 'María Rodríguez');
      await blockRef.set({});
      await sendText(page, '¡Qué belleza!');
      await page.getByText('No se envió').waitFor();
      await blockRef.delete();
    },
  },
  {
    name: 'chat-conversation-not-saved',
    login: 'citizen',
    path: '/chat',
    hasFailedRequests: true,
    expectedText: 'aún no se ha descargado',
    async prepare({ page }) {
      await page.getByText('Luis Paredes').waitFor();
      await goOffline(page);
      await openChatWith(page, 'Luis Paredes');
    },
  },
  {
    name: 'chat-conversation-loading',
    login: 'citizen',
    path: '/chat/unknown',
    stalledServices: ['firestore'],
    isLoading: true,
    expectedText: 'Chat',
  },
  {
    name: 'chat-conversation-not-found',
    login: 'citizen',
    path: '/chat/unknown',
    expectedText: 'No encontramos ese chat',
  },
];
