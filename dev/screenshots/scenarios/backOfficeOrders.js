import { clickButton, goOffline, waitForImages } from '../../browser/pageActions.js';

const BOARD = { client: 'backOffice', login: 'catalogueAdmin', path: '/orders' };

export const scenarios = [
  { ...BOARD, name: 'backoffice-orders', expectedText: 'Sector A3' },
  {
    ...BOARD,
    name: 'backoffice-orders-detail',
    expectedText: 'Historial',
    prepare: ({ page }) => clickButton(page, 'Café molido'),
  },
  {
    ...BOARD,
    name: 'backoffice-orders-refund',
    expectedText: 'Sí, reembolsar',
    async prepare({ page }) {
      await clickButton(page, 'Laptop');
      await clickButton(page, 'Reembolsar');
    },
  },
  {
    ...BOARD,
    name: 'backoffice-orders-refunded',
    path: '/orders?view=refunded',
    expectedText: 'mango roto',
    prepare: ({ page }) => clickButton(page, 'Sartén'),
  },
  {
    ...BOARD,
    name: 'backoffice-orders-empty',
    path: '/orders?number=2222-22',
    expectedText: 'No existe el pedido',
  },
  {
    ...BOARD,
    name: 'backoffice-orders-offline',
    hasFailedRequests: true,
    expectedText: 'No pudimos conectarnos',
    async prepare({ page }) {
      await page.getByRole('region', { name: 'Entregados' }).getByText('Laptop').waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await waitForImages(page);
      await goOffline(page);
      await clickButton(page, 'Despachar');
    },
  },
];
