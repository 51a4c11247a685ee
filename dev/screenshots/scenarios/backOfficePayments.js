import { clickButton } from '../../browser/pageActions.js';
import { removeRates } from '../paymentSteps.js';

const STAFF = { client: 'backOffice', login: 'catalogueAdmin' };
const RATE = { ...STAFF, path: '/rate' };
const SERVICES = { ...STAFF, path: '/services' };

export const scenarios = [
  { ...RATE, name: 'backoffice-rate', expectedText: 'Automática' },
  { ...RATE, ...removeRates(), name: 'backoffice-rate-none', expectedText: 'nadie puede pagar' },
  {
    ...RATE,
    name: 'backoffice-rate-large-change',
    hasFailedRequests: true,
    expectedText: 'Sí, publicar',
    async prepare({ page }) {
      await clickButton(page, 'Registrar tasa');
      await page.getByLabel('Bolívares por dólar').fill('1.095,07');
      await clickButton(page, 'Publicar tasa');
    },
  },
  { ...SERVICES, name: 'backoffice-services', expectedText: 'Corpoelec' },
  {
    ...SERVICES,
    name: 'backoffice-services-biller',
    expectedText: 'Visible en la app',
    prepare: ({ page }) => clickButton(page, 'Corpoelec'),
  },
  {
    ...SERVICES,
    name: 'backoffice-services-amounts',
    expectedText: 'Agregar monto',
    prepare: ({ page }) => clickButton(page, 'Editar'),
  },
];
