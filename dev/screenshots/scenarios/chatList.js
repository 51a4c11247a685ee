import { clickButton, goOffline } from '../../browser/pageActions.js';
import { openChatWith, searchContact, sendText, typeMessage } from '../chatSteps.js';
import { UNREACHABLE } from '../networkSteps.js';

const LIST = { login: 'citizen', path: '/chat' };
const SEARCH = { login: 'citizen', path: '/new-chat' };
const BLOCKED = { login: 'citizen', path: '/blocked-users' };
const LOAD_FAILURE = {
  ...UNREACHABLE,
  expectedText: 'Reintentar',
  prepare: ({ page }) => goOffline(page),
};

export const scenarios = [
  { ...LIST, name: 'chat-list', isMain: true, expectedText: 'Mira quién llegó' },
  { ...LIST, name: 'chat-list-empty', login: 'newcomer', expectedText: 'Aún no tienes chats' },
  { ...LIST, ...UNREACHABLE, name: 'chat-list-loading', isLoading: true, expectedText: 'Chat' },
  { ...LIST, ...LOAD_FAILURE, name: 'chat-list-error' },
  {
    ...LIST,
    name: 'chat-list-offline',
    hasFailedRequests: true,
    expectedText: 'Borrador:',
    async prepare({ page }) {
      await openChatWith(page, 'Carmen Rodríguez');
      await typeMessage(page, 'Mamá, ¿necesitas algo de la farmacia?');
      await clickButton(page, 'Volver');
      await openChatWith(page, 'Luis Paredes');
      await goOffline(page);
      await sendText(page, 'Te aviso apenas vengan');
      await clickButton(page, 'Volver');
    },
  },
  { ...SEARCH, name: 'chat-search', expectedText: 'Mapire no lee tus contactos' },
  {
    ...SEARCH,
    name: 'chat-search-found',
    isMain: true,
    expectedText: 'Abrir chat',
    prepare: ({ page }) => searchContact(page, '412 555.01.99'),
  },
  {
    ...SEARCH,
    name: 'chat-search-not-found',
    hasFailedRequests: true,
    expectedText: 'No encontramos a nadie',
    prepare: ({ page }) => searchContact(page, '0414-000 11 22'),
  },
  { ...BLOCKED, name: 'chat-blocked-users', isMain: true, expectedText: 'Wilmer Acosta' },
  {
    ...BLOCKED,
    name: 'chat-blocked-users-empty',
    login: 'newcomer',
    expectedText: 'No has bloqueado a nadie',
  },
  { ...BLOCKED, ...LOAD_FAILURE, name: 'chat-blocked-users-error' },
];
