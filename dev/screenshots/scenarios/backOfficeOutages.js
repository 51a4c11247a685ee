import { clickButton, goOffline, stallService } from '../../browser/pageActions.js';
import { createUser } from '../../seed/createUser.js';
import { fileReport } from '../../seed/fileReport.js';

const OPERATOR = { client: 'backOffice', login: 'operator' };
const PETARE_OUTAGE = { ...OPERATOR, path: '/outages?outageId=VE-M_sucre_petare_no_water' };

async function fillBulkForm(page) {
  await clickButton(page, 'Cambiar el estatus');
  await page.getByRole('radiogroup').getByText('Resuelto').click();
  await page.getByLabel('Nota para quienes reportaron').fill('El servicio quedó restablecido.');
}

// An outage of its own, so that resolving it leaves the seeded ones as they are.
async function createDisposableOutage(server) {
  const owner = await createUser(server, {
    contact: '+584267309981',
    profile: {
      fullName: 'Ramón Guerra',
      nationalId: 'V9120448',
      state: 'VE-M',
      isIndigenous: false,
    },
  });
  for (const address of ['Calle Sucre', 'Calle Páez', 'Calle Urdaneta']) {
    await fileReport(server, owner, {
      category: 'services',
      subcategory: 'gas',
      problemType: 'piped_gas',
      parishId: 'VE-M_chacao_chacao',
      description: 'No está llegando el gas directo.',
      address,
    });
  }
  await server.runJob('recountReports');
}

export const scenarios = [
  { ...OPERATOR, name: 'backoffice-outages', path: '/outages', expectedText: 'Publicado' },
  {
    ...OPERATOR,
    name: 'backoffice-outages-empty',
    path: '/outages?stateId=VE-Z',
    expectedText: 'No hay fallas activas',
  },
  { ...PETARE_OUTAGE, name: 'backoffice-outages-detail', expectedText: 'Aviso publicado' },
  {
    ...PETARE_OUTAGE,
    name: 'backoffice-outages-notice-removal',
    expectedText: '¿Retirar el aviso?',
    prepare: ({ page }) => clickButton(page, 'Retirar aviso'),
  },
  {
    ...PETARE_OUTAGE,
    name: 'backoffice-outages-bulk-confirm',
    expectedText: 'No se puede deshacer',
    prepare: ({ page }) => fillBulkForm(page),
  },
  {
    ...PETARE_OUTAGE,
    name: 'backoffice-outages-bulk-progress',
    expectedText: 'Deja esta pestaña abierta',
    async prepare({ page }) {
      await fillBulkForm(page);
      await stallService(page, 'functions');
      await clickButton(page, /Cambiar \d+ reportes/);
    },
  },
  {
    ...PETARE_OUTAGE,
    name: 'backoffice-outages-bulk-failed',
    hasFailedRequests: true,
    expectedText: 'seguimos donde quedamos',
    async prepare({ page }) {
      await fillBulkForm(page);
      await goOffline(page);
      await clickButton(page, /Cambiar \d+ reportes/);
    },
  },
  {
    ...OPERATOR,
    name: 'backoffice-outages-bulk-done',
    path: '/outages?outageId=VE-M_chacao_chacao_piped_gas',
    expectedText: '3 reportes pasaron',
    async prepare({ page, server }) {
      await createDisposableOutage(server);
      await fillBulkForm(page);
      await clickButton(page, 'Cambiar 3 reportes');
    },
  },
];
