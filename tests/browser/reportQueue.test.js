import { DAY_MS, getCaracasDate, MINUTE_MS } from '@mapire/domain/time';
import { clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { changeReportStatus, seedReport, WATER_REPORT } from '../support/reports.js';
import { createCitizen, createStaff } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

let citizen;
let operator;
let report;
beforeEach(async () => {
  citizen = await createCitizen(server);
  operator = await createStaff(server, 'operator');
  report = await seedReport(server, citizen);
});

const getRow = (page, { number }) => page.getByRole('row', { name: number });

async function selectFilter(page, label, option) {
  await page.getByPlaceholder(label, { exact: true }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

test('an account without a role is told so', async () => {
  const page = await openBackOffice(citizen);
  await expect(page.getByText('Tu cuenta no tiene un rol')).toAppear();
});

test('an operator opens a report and changes its status with a note', async () => {
  const page = await openBackOffice(operator, '/reports');
  await getRow(page, report).click();
  await expect(page.getByText(WATER_REPORT.description)).toAppear();

  await page.getByRole('radiogroup').getByText('En proceso').click();
  await page.getByLabel('Nota para quien reportó').fill('La cuadrilla llega hoy.');
  await clickButton(page, 'Marcar en proceso');

  await expect(
    page.getByRole('list', { name: 'Historial' }).getByText('La cuadrilla llega hoy.'),
  ).toAppear();
  expect(await server.getDocument(`reports/${report.id}`)).toMatchObject({
    status: 'in_progress',
    lastNote: 'La cuadrilla llega hoy.',
  });
});

test("an operator whose change comes second is told, and the first operator's change stays", async () => {
  const page = await openBackOffice(operator, `/reports?reportId=${report.id}`);
  await page.getByRole('radiogroup').getByText('Rechazado').click();
  await page.getByLabel('Nota para quien reportó').fill('Está repetido.');
  await changeReportStatus(server, await createStaff(server, 'admin'), report.id, {
    status: 'in_progress',
    note: 'Vamos en camino.',
  });

  await clickButton(page, 'Rechazar reporte');

  await expect(page.getByText('Otra persona cambió este reporte')).toAppear();
  expect(await server.getDocument(`reports/${report.id}`)).toMatchObject({
    status: 'in_progress',
    lastNote: 'Vamos en camino.',
  });
});

test('each filter narrows the queue', async () => {
  const socialReport = await seedReport(server, citizen, {
    category: 'social',
    subcategory: 'school',
  });
  const laraReport = await seedReport(server, citizen, { parishId: 'VE-K_iribarren_catedral' });
  const chacaoReport = await seedReport(server, citizen, { parishId: 'VE-M_chacao_chacao' });
  const reviewedReport = await seedReport(server, citizen);
  await changeReportStatus(server, operator, reviewedReport.id, { status: 'in_review' });
  const page = await openBackOffice(operator, '/reports');

  for (const [label, option, excludedReport] of [
    ['Categoría', 'Servicios', socialReport],
    ['Estado', 'Miranda', laraReport],
    ['Municipio', 'Sucre', chacaoReport],
    ['Estatus', 'Enviado', reviewedReport],
  ]) {
    await expect(getRow(page, excludedReport)).toAppear();
    await selectFilter(page, label, option);
    await expect(getRow(page, excludedReport)).toDisappear();
    await expect(getRow(page, report)).toAppear();
  }
});

test('the date filter keeps the reports of the chosen Caracas days', async () => {
  const oldReport = await seedReport(server, citizen, {}, { now: Date.now() - 3 * DAY_MS });
  const date = getCaracasDate(oldReport.createdAt);
  const page = await openBackOffice(operator, `/reports?fromDate=${date}&toDate=${date}`);
  await expect(getRow(page, oldReport)).toAppear();
  expect(await getRow(page, report).count()).toBe(0);
});

test('the search finds a closed report by the digits of its number', async () => {
  await changeReportStatus(server, operator, report.id, { status: 'resolved', note: 'Listo.' });
  const page = await openBackOffice(operator, '/reports');
  await page.getByLabel('Buscar por número').fill(report.number.replace(/^L58-0*/, ''));
  await expect(getRow(page, report)).toAppear();
});

test('the newest of 21 reports is on the second page', async () => {
  for (let ageMinutes = 1; ageMinutes <= 20; ageMinutes += 1) {
    await seedReport(server, citizen, {}, { now: Date.now() - ageMinutes * MINUTE_MS });
  }
  const page = await openBackOffice(operator, '/reports');
  await clickButton(page, 'Siguiente');
  await expect(page.getByText('21–21 de 21')).toAppear();
  await expect(getRow(page, report)).toAppear();
});
