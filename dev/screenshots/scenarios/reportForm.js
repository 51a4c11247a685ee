import { clickButton, goOffline, stallService } from '../../browser/pageActions.js';
import { refuseCalls } from '../networkSteps.js';
import { attachPhotos, chooseSubject, fillWaterReport, searchParish } from '../reportSteps.js';

const FORM = { login: 'citizen', path: '/new-report' };
const WATER_FORM = { login: 'citizen', path: '/new-report?category=services&subcategory=water' };

/** Withdraws what an earlier scenario sent, so that the form does not offer it as a duplicate. */
async function withdrawPipeReports(server, user) {
  const reports = await server.db
    .collection('reports')
    .where('userId', '==', user.uid)
    .where('outageId', '==', 'VE-M_sucre_petare_broken_pipe')
    .where('status', '==', 'submitted')
    .get();
  for (const { id } of reports.docs) await server.call('withdrawReport', user, { reportId: id });
}

async function sendReportWithPhotos({ page, server, users }) {
  await withdrawPipeReports(server, users.neighbour);
  await fillWaterReport(page);
  await attachPhotos(page);
  await clickButton(page, 'Enviar reporte');
  await clickButton(page, 'Ver mi reporte');
}

export const scenarios = [
  {
    name: 'new-report',
    login: 'citizen',
    isMain: true,
    expectedText: 'Tu ubicación actual',
    prepare: ({ page }) => fillWaterReport(page),
  },
  {
    ...FORM,
    name: 'new-report-categories',
    login: 'indigenous',
    isMain: true,
    expectedText: 'Pueblos indígenas',
  },
  {
    ...FORM,
    name: 'new-report-subcategories',
    expectedText: 'Telecomunicaciones',
    prepare: ({ page }) => clickButton(page, 'Servicios'),
  },
  {
    ...FORM,
    name: 'new-report-indigenous-subcategories',
    login: 'indigenous',
    expectedText: 'Alimentación',
    async prepare({ page }) {
      await clickButton(page, 'Pueblos indígenas');
      await page.getByText('Alimentación').scrollIntoViewIfNeeded();
    },
  },
  {
    ...FORM,
    name: 'new-report-metro-stations',
    expectedText: 'Gato Negro',
    async prepare({ page }) {
      await chooseSubject(page, 'Metro', 'Retraso');
      await clickButton(page, 'Estación:');
    },
  },
  {
    ...FORM,
    name: 'new-report-change-subject',
    expectedText: 'Incendio forestal',
    async prepare({ page }) {
      await chooseSubject(page, 'Desastres naturales', 'Inundación');
      await clickButton(page, 'Cambiar categoría');
    },
  },
  {
    ...FORM,
    name: 'new-report-urgent',
    expectedText: 'Llamar al 911',
    prepare: ({ page }) => chooseSubject(page, 'Desastres naturales', 'Inundación'),
  },
  {
    ...FORM,
    name: 'new-report-metro',
    expectedText: 'Elige la estación',
    prepare: ({ page }) => chooseSubject(page, 'Metro', 'Retraso'),
  },
  {
    ...WATER_FORM,
    name: 'new-report-invalid',
    expectedText: 'Elige cuál es el problema',
    prepare: ({ page }) => clickButton(page, 'Enviar reporte'),
  },
  {
    ...WATER_FORM,
    name: 'new-report-parish-search',
    expectedText: 'Libertador, Distrito Capital',
    prepare: ({ page }) => searchParish(page, 'sucre'),
  },
  {
    ...WATER_FORM,
    name: 'new-report-parish-no-match',
    expectedText: 'No encontramos',
    prepare: ({ page }) => searchParish(page, 'bogota'),
  },
  {
    ...WATER_FORM,
    name: 'new-report-location-denied',
    expectedText: 'Abrir Ajustes',
    prepare: ({ page }) => clickButton(page, 'Usar mi ubicación'),
  },
  {
    ...WATER_FORM,
    name: 'new-report-collective',
    login: 'indigenous',
    expectedText: 'Personas afectadas',
    prepare: ({ page }) => page.getByLabel('Para mi comunidad').click(),
  },
  {
    ...WATER_FORM,
    name: 'new-report-third-party',
    login: 'indigenous',
    expectedText: 'Su cédula',
    prepare: ({ page }) => page.getByLabel('Para otra persona').click(),
  },
  {
    name: 'new-report-photos',
    login: 'citizen',
    expectedText: 'Guardado',
    async prepare({ page }) {
      await fillWaterReport(page);
      await attachPhotos(page);
    },
  },
  {
    name: 'report-confirmation',
    login: 'neighbour',
    isMain: true,
    expectedText: 'Tu número de reporte',
    async prepare({ page, server, users }) {
      await withdrawPipeReports(server, users.neighbour);
      await fillWaterReport(page);
      await clickButton(page, 'Enviar reporte');
    },
  },
  {
    name: 'report-confirmation-sending',
    login: 'neighbour',
    stalledServices: ['functions'],
    isLoading: true,
    expectedText: 'Enviando tu reporte',
    async prepare({ page, server, users }) {
      await withdrawPipeReports(server, users.neighbour);
      await fillWaterReport(page);
      await clickButton(page, 'Enviar reporte');
    },
  },
  {
    name: 'report-confirmation-offline',
    login: 'neighbour',
    hasFailedRequests: true,
    expectedText: 'Guardamos tu reporte',
    async prepare({ page, server, users }) {
      await withdrawPipeReports(server, users.neighbour);
      await fillWaterReport(page);
      await goOffline(page);
      await clickButton(page, 'Enviar reporte');
    },
  },
  {
    name: 'report-detail-uploading',
    login: 'neighbour',
    expectedText: 'Falta subir 2 fotos',
    async prepare(runContext) {
      await stallService(runContext.page, 'media');
      await sendReportWithPhotos(runContext);
    },
  },
  {
    name: 'report-detail-refused-photo',
    login: 'neighbour',
    hasFailedRequests: true,
    expectedText: 'Una foto no se envió',
    async prepare(runContext) {
      await refuseCalls(runContext.page, 'attachReportPhoto', 'report_photo_limit');
      await sendReportWithPhotos(runContext);
    },
  },
];
