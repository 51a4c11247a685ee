import { clickButton, goOffline } from '../../browser/pageActions.js';
import { getClientUrl } from '../../browser/servedClients.js';
import { fileReport } from '../../seed/fileReport.js';
import { refuseCalls, UNREACHABLE } from '../networkSteps.js';
import { attachPhotos, fillWaterReport } from '../reportSteps.js';

const LIST = { login: 'citizen', path: '/reports' };
const openDetail = (reportId) => ({ login: 'citizen', path: `/reports/${reportId}` });

/** Sends a collective report before the phone has learnt that its indigenous profile was removed. */
async function sendRefusedReport({ page }) {
  await fillWaterReport(page);
  await page.getByLabel('Para mi comunidad').click();
  await page.getByLabel('Personas afectadas').fill('15');
  await page.getByLabel('Dirección').fill('Muelle principal');
  await refuseCalls(page, 'submitReport', 'indigenous_profile_required');
  await clickButton(page, 'Enviar reporte');
  await page.getByText('No pudimos enviarlo').waitFor();
}

async function leaveUnfinishedReport({ page }) {
  await fillWaterReport(page);
  await clickButton(page, 'Volver');
  await clickButton(page, 'Ver todos');
}

async function openLongHistory({ page, server, users }) {
  const values = {
    category: 'metro',
    subcategory: 'delay',
    metroStation: 'Chacao',
    description: 'Los trenes pasan cada media hora.',
  };
  const { id: reportId } = await fileReport(server, users.neighbour, values);
  for (let day = 1; day <= 25; day += 1) {
    await server.call('addReportComment', users.neighbour, {
      reportId,
      requestId: `${reportId}-${day}`,
      note: `Día ${day}: sigue el retraso.`,
    });
  }
  await page.goto(getClientUrl('app', `/reports/${reportId}`));
}

export const scenarios = [
  {
    name: 'report-detail-long-history',
    login: 'neighbour',
    expectedText: 'Ver historial anterior',
    prepare: openLongHistory,
  },
  { ...LIST, name: 'report-list', isMain: true, expectedText: 'Escalera o ascensor' },
  {
    ...LIST,
    name: 'report-list-closed',
    expectedText: 'Retirado',
    prepare: ({ page }) => page.getByLabel('Cerrados').click(),
  },
  { ...LIST, name: 'report-list-empty', login: 'newcomer', expectedText: 'Aún no tienes reportes' },
  { ...LIST, ...UNREACHABLE, name: 'report-list-loading', isLoading: true, expectedText: 'Todos' },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'report-list-error',
    expectedText: 'Reintentar',
    prepare: ({ page }) => goOffline(page),
  },
  {
    name: 'report-list-offline',
    login: 'citizen',
    isMain: true,
    hasFailedRequests: true,
    expectedText: 'Se envía solo',
    async prepare({ page }) {
      await page.getByText('La cuadrilla llega').waitFor();
      await fillWaterReport(page);
      await attachPhotos(page);
      await goOffline(page);
      await clickButton(page, 'Enviar reporte');
      await clickButton(page, 'Ver mis reportes');
    },
  },
  {
    name: 'report-list-unfinished',
    login: 'citizen',
    expectedText: 'Sin terminar',
    prepare: leaveUnfinishedReport,
  },
  {
    name: 'report-list-discard',
    login: 'citizen',
    expectedText: 'Sí, descartar',
    async prepare({ page }) {
      await leaveUnfinishedReport({ page });
      await clickButton(page, 'Descartar borrador');
    },
  },
  {
    name: 'report-confirmation-refused',
    login: 'indigenous',
    hasFailedRequests: true,
    expectedText: 'No pudimos enviarlo',
    prepare: sendRefusedReport,
  },
  {
    name: 'report-list-refused',
    login: 'indigenous',
    hasFailedRequests: true,
    expectedText: 'No se envió',
    async prepare(context) {
      await sendRefusedReport(context);
      await clickButton(context.page, 'Ver mis reportes');
    },
  },
  {
    ...openDetail('no-water'),
    name: 'report-detail',
    isMain: true,
    expectedText: 'Equipo de atención',
  },
  {
    ...openDetail('street-lighting'),
    name: 'report-detail-submitted',
    expectedText: 'Retirar reporte',
  },
  {
    ...openDetail('street-lighting'),
    name: 'report-detail-withdraw',
    expectedText: 'Sí, retirar',
    prepare: ({ page }) => clickButton(page, 'Retirar reporte'),
  },
  {
    ...LIST,
    name: 'report-detail-offline',
    hasFailedRequests: true,
    expectedText: 'Verás el historial completo',
    async prepare({ page }) {
      await page.getByText('Escalera o ascensor').waitFor();
      await goOffline(page);
      await clickButton(page, /^Sin agua, L58/);
    },
  },
  { ...openDetail('escalator'), name: 'report-detail-in-review', expectedText: 'Podrás escribir' },
  {
    ...openDetail('no-dial-tone'),
    name: 'report-detail-rejected',
    expectedText: 'cableado interno',
  },
  {
    ...openDetail('river-ambulance'),
    name: 'report-detail-collective',
    login: 'indigenous',
    expectedText: '60 personas',
  },
  {
    ...openDetail('gas-leak'),
    name: 'report-detail-not-found',
    expectedText: 'No encontramos ese reporte',
  },
  {
    ...openDetail('no-water'),
    ...UNREACHABLE,
    name: 'report-detail-loading',
    isLoading: true,
    expectedText: 'Reporte',
  },
  {
    ...openDetail('no-water'),
    name: 'report-detail-photo',
    expectedText: 'Foto 2 de 2',
    prepare: ({ page }) => clickButton(page, 'Foto 2 de 2'),
  },
  {
    ...openDetail('no-water'),
    name: 'report-detail-offline-comment',
    hasFailedRequests: true,
    expectedText: 'Por enviar',
    async prepare({ page }) {
      await page.getByText('Equipo de atención').waitFor();
      await goOffline(page);
      await page
        .getByLabel('Responde al equipo')
        .fill('Gracias. El portón está abierto hasta las 6.');
      await clickButton(page, 'Enviar comentario');
    },
  },
  {
    ...openDetail('no-water'),
    name: 'report-detail-refused-comment',
    hasFailedRequests: true,
    expectedText: 'Tu comentario no se envió',
    async prepare({ page }) {
      await refuseCalls(page, 'addReportComment', 'report_closed');
      await page.getByLabel('Responde al equipo').fill('Todavía no ha llegado nadie.');
      await clickButton(page, 'Enviar comentario');
    },
  },
];
