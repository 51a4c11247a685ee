import { clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { setUpReportFixture } from '../support/reportFixture.js';
import { COLLECTIVE_MODE, copyReport, WATER_OUTAGE_ID } from '../support/reports.js';

const { server, openBackOffice } = setUpBackOffice();
const { fixture, callAsCitizen, createReport, getReport, resolveReport } =
  setUpReportFixture(server);

let report;
beforeEach(async () => {
  report = await createReport();
});

async function openCountedPage(path) {
  await server.runJob('recountReports');
  return openBackOffice(fixture.operator, path);
}

async function fillResolution(page) {
  await page.getByRole('radiogroup').getByText('Resuelto').click();
  await page.getByLabel('Nota para quienes reportaron').fill('Ya llegó el agua.');
}

test('outages are listed by people affected', async () => {
  await createReport();
  await createReport({ ...COLLECTIVE_MODE, problemType: 'turbid_water' });
  const page = await openCountedPage('/outages');

  await expect(page.getByText('1–2 de 2')).toAppear();
  expect(await page.getByText(/^(Sin agua|Agua turbia)$/).allTextContents()).toEqual([
    'Agua turbia',
    'Sin agua',
  ]);
});

test('an operator publishes a notice and withdraws it', async () => {
  const page = await openCountedPage('/outages');
  await page.getByRole('row', { name: 'Sin agua' }).click();
  await page.getByLabel('Nuevo aviso para la zona').fill('El agua vuelve esta noche.');
  await clickButton(page, 'Publicar aviso');
  await expect(page.getByRole('note').getByText('El agua vuelve esta noche.')).toAppear();

  await clickButton(page, 'Retirar aviso');
  await clickButton(page.getByRole('dialog'), 'Retirar aviso');
  await expect(page.getByRole('row', { name: 'Sin aviso' })).toAppear();
});

test('an unpublished notice survives a reload', async () => {
  const page = await openCountedPage(`/outages?outageId=${WATER_OUTAGE_ID}`);
  const noticeField = page.getByLabel('Nuevo aviso para la zona');
  await noticeField.fill('El agua vuelve');
  await page.getByText('14/280').waitFor();

  await page.reload();

  expect(await noticeField.inputValue()).toBe('El agua vuelve');
});

test('a change to a whole outage resumes after a lost reply', async () => {
  await copyReport(server, report, 59);
  const page = await openCountedPage(`/outages?outageId=${WATER_OUTAGE_ID}`);
  let requestCount = 0;
  await page.route('**/updateReportStatuses', async (route) => {
    const response = await route.fetch();
    requestCount += 1;
    await (requestCount === 2 ? route.abort() : route.fulfill({ response }));
  });
  await clickButton(page, 'Cambiar el estatus de 60 reportes');
  await fillResolution(page);

  await clickButton(page, 'Cambiar 60 reportes');
  await expect(page.getByText('50 de 60 reportes')).toAppear();
  await clickButton(page, 'Reintentar');

  await expect(page.getByText('60 reportes pasaron a «Resuelto»')).toAppear();
  const notifications = await server.listDocuments('notifications');
  expect(notifications.filter(({ body }) => body.includes('Resuelto'))).toHaveLength(60);
});

test("a change from a report's panel covers its outage, except a report filed meanwhile", async () => {
  const otherReport = await createReport();
  const page = await openCountedPage(`/reports?reportId=${report.id}`);
  await page.getByLabel('Nota para quien reportó').fill('Vamos en camino.');
  await page.getByLabel('Aplicar a los 2 reportes de esta zona').check();
  await clickButton(page, 'Pasar a revisión');
  await expect(page.getByText('2 reportes pasarán a «En revisión»')).toAppear();
  const lateReport = await createReport();

  await clickButton(page, 'Cambiar 2 reportes');
  await clickButton(page, 'Listo');

  expect(await getReport(otherReport)).toMatchObject({
    status: 'in_review',
    lastNote: 'Vamos en camino.',
  });
  expect(await getReport(lateReport)).toMatchObject({ status: 'submitted' });
});

test('a change to a selection leaves the other reports open', async () => {
  const selectedReports = [await createReport(), await createReport()];
  const page = await openCountedPage('/reports');
  for (const { number } of selectedReports) await page.getByLabel(`Seleccionar ${number}`).click();
  await clickButton(page, 'Cambiar estatus');
  await fillResolution(page);

  await clickButton(page, 'Cambiar 2 reportes');
  await clickButton(page, 'Listo');

  const reports = await Promise.all([...selectedReports, report].map(getReport));
  expect(reports.map(({ status }) => status)).toEqual(['resolved', 'resolved', 'submitted']);
});

test('the dashboard shows the figures of the period', async () => {
  await resolveReport(report);
  await callAsCitizen('answerReportResolution', { reportId: report.id, isFixed: true });
  const page = await openCountedPage('/dashboard');

  await expect(
    page.getByRole('group', { name: 'Arreglo confirmado' }).getByText('100%'),
  ).toAppear();
  await expect(page.getByRole('region', { name: 'Por estado' }).getByText('Miranda')).toAppear();
});
