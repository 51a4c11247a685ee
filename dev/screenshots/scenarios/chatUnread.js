import { clickButton, goOffline } from '../../browser/pageActions.js';
import { openChat, sendChatMessage } from '../../seed/chatMessages.js';
import { createUser } from '../../seed/createUser.js';
import { openChatWith } from '../chatSteps.js';

const NEW_TEXTS = [
  'Vecino, ya hablé con la gente de Hidrocapital',
  'Dicen que el tubo roto es el de la avenida, frente a la panadería',
  'La cuadrilla viene mañana temprano, si consiguen la retroexcavadora',
  'Mientras tanto van a mandar una cisterna al edificio',
  'Son dos tobos por apartamento, y primero los abuelos',
  'La señora Gladys está haciendo la lista en planta baja',
  'Si no estás, déjame los tobos en la puerta y yo te los lleno',
  'Otra cosa: el sábado es la reunión del condominio',
  'Hay que decidir si compramos la bomba o reparamos la vieja',
  'El técnico pide $180 por la reparación, con repuestos',
  'Una nueva sale en $420, pero tiene un año de garantía',
  'Yo voto por la nueva, esa bomba ya no da para más',
  'Si no puedes ir, mándame una autorización firmada',
  'Es a las diez de la mañana, en el salón de fiestas',
  'Avísame si vas',
];

/** Opens a chat with a new peer and returns to the list, where NEW_TEXTS then arrive. */
async function receiveNewTexts({ page, server, users }, { contact, ...identity }) {
  const profile = { ...identity, state: 'VE-M', isIndigenous: false };
  const peer = await createUser(server, { contact, profile });
  const conversationId = await openChat(server, users.neighbour, peer);
  await sendChatMessage(server, users.neighbour, conversationId, {
    body: '¿Qué se sabe del agua?',
  });
  await openChatWith(page, identity.fullName);
  await clickButton(page, 'Volver');
  for (const body of NEW_TEXTS) await sendChatMessage(server, peer, conversationId, { body });
  await page.getByLabel(`${identity.fullName}, ${NEW_TEXTS.length} mensajes sin leer`).waitFor();
}

const LIST = { login: 'neighbour', path: '/chat' };

export const scenarios = [
  {
    ...LIST,
    name: 'chat-conversation-many-unread',
    expectedText: 'Mensajes nuevos',
    async prepare(context) {
      const peer = { contact: '+584145550281', fullName: 'Rosa Marcano', nationalId: 'V9310281' };
      await receiveNewTexts(context, peer);
      await openChatWith(context.page, peer.fullName);
      await context.page.getByLabel('Ir al último mensaje').waitFor();
    },
  },
  {
    ...LIST,
    name: 'chat-conversation-newer-not-saved',
    hasFailedRequests: true,
    expectedText: 'Hay mensajes sin descargar',
    async prepare(context) {
      const peer = { contact: '+584145550282', fullName: 'Iván Lugo', nationalId: 'V9310282' };
      await receiveNewTexts(context, peer);
      await goOffline(context.page);
      await openChatWith(context.page, peer.fullName);
    },
  },
];
