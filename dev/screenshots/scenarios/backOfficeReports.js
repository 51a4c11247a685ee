import { clickButton, requestCode } from '../../browser/pageActions.js';
import { changeReportStatus } from '../../seed/fileReport.js';

const QUEUE = { client: 'backOffice', login: 'operator', path: '/reports' };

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
  {
    ...QUEUE,
    name: 'backoffice-reports-detail',
    path: '/reports?reportId=no-water',
    expectedText: 'Equipo de atención',
  },
  {
    ...QUEUE,
    name: 'backoffice-reports-empty',
    path: '/reports?category=social&stateId=VE-Z',
    expectedText: 'No hay reportes',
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
