import { clickButton, goOffline, requestCode } from '../../browser/pageActions.js';
import { changeReportStatus } from '../../seed/fileReport.js';

const QUEUE = { client: 'backOffice', login: 'operator', path: '/reports' };
const DETAIL = { ...QUEUE, path: '/reports?reportId=no-water' };

export const scenarios = [
  { name: 'backoffice-sign-in', client: 'backOffice', expectedText: 'Enviar código' },
  {
    name: 'backoffice-verify-code',
    client: 'backOffice',
    expectedText: 'Escribe el código',
    prepare: ({ page }) => requestCode(page, 'nuevo@mapire.test'),
  },
  {
    name: 'backoffice-no-role',
    client: 'backOffice',
    login: 'newcomer',
    expectedText: 'no tiene un rol',
  },
  { ...QUEUE, name: 'backoffice-reports', expectedText: 'Fuga de gas' },
  { ...DETAIL, name: 'backoffice-reports-detail', expectedText: 'Equipo de atención' },
  {
    ...DETAIL,
    name: 'backoffice-reports-revealed',
    expectedText: 'Consulta registrada',
    prepare: ({ page }) => clickButton(page, 'Mostrar: Teléfono'),
  },
  {
    ...DETAIL,
    name: 'backoffice-reports-photo',
    expectedText: 'Foto 2 de 2',
    async prepare({ page }) {
      await clickButton(page, 'Foto 1 de 2');
      await clickButton(page, 'Foto siguiente');
    },
  },
  {
    ...DETAIL,
    name: 'backoffice-reports-templates',
    expectedText: 'Del equipo',
    prepare: ({ page }) => clickButton(page, 'Plantillas'),
  },
  {
    ...DETAIL,
    name: 'backoffice-reports-rejection',
    expectedText: 'No se puede deshacer',
    async prepare({ page }) {
      await page.getByLabel('Nota para quien reportó').fill('La falla es interna del edificio.');
      await clickButton(page, 'Rechazar');
    },
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-follow-up',
    path: '/reports?hasOwnerReply=true&stateId=VE-A&reportId=follow-up',
    expectedText: 'sin cambiar el estatus',
    prepare: ({ page }) => clickButton(page, 'Más acciones'),
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-not-fixed',
    path: '/reports?status=closed&reportId=resolved-78',
    expectedText: 'dice que no se resolvió',
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-selection',
    path: '/reports?outageId=VE-K_iribarren_catedral_blackout',
    expectedText: 'seleccionados',
    prepare: ({ page }) => page.getByLabel('Seleccionar toda la página').click(),
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-date-filter',
    path: '/reports?fromDate=2026-03-02&toDate=2026-03-08',
    expectedText: 'marzo 2026',
    prepare: ({ page }) => clickButton(page, /^Fecha$/),
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-exported',
    expectedText: 'Exportamos',
    prepare: ({ page }) => clickButton(page, 'Exportar'),
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-empty',
    path: '/reports?category=social&stateId=VE-Z',
    expectedText: 'No hay reportes',
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-unknown-number',
    path: '/reports?number=L58-999999',
    expectedText: 'No existe el reporte',
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-offline',
    hasFailedRequests: true,
    expectedText: 'No pudimos exportar',
    async prepare({ page }) {
      await page.locator('.mantine-Skeleton-root').first().waitFor({ state: 'detached' });
      await goOffline(page);
      await clickButton(page, 'Exportar');
    },
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-conflict',
    path: '/reports?reportId=no-internet',
    hasFailedRequests: true,
    expectedText: 'Otra persona cambió',
    async prepare({ page, server, users }) {
      await page.getByLabel('Nota para quien reportó').fill('Ya lo estamos revisando.');
      await changeReportStatus(server, users.admin, 'no-internet', { status: 'in_review' });
      await clickButton(page, 'Pasar a revisión');
    },
  },
];
