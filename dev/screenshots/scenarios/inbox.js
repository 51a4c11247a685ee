import { goOffline } from '../../browser/pageActions.js';

const INBOX = { login: 'citizen', path: '/inbox' };
const UNREACHABLE_INBOX = { ...INBOX, stalledServices: ['firestore'] };

export const scenarios = [
  { ...INBOX, name: 'inbox', isMain: true, expectedText: 'Marcar leídos' },
  { ...INBOX, name: 'inbox-empty', login: 'newcomer', expectedText: 'Aún no tienes avisos' },
  { ...UNREACHABLE_INBOX, name: 'inbox-loading', isLoading: true, expectedText: 'Pedidos' },
  {
    ...UNREACHABLE_INBOX,
    name: 'inbox-error',
    expectedText: 'Esto no cargó',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...INBOX,
    name: 'inbox-offline',
    hasFailedRequests: true,
    expectedText: 'Solo verás lo ya guardado',
    async prepare({ page }) {
      await page.getByRole('radio', { name: 'Reportes' }).click();
      await page.getByText('Nuevo estatus').first().waitFor();
      await goOffline(page);
    },
  },
];
