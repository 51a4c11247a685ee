import { readFile } from 'node:fs/promises';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import {
  changeReportStatus,
  copyReport,
  GAS_LEAK,
  seedReport,
  WATER_REPORT,
} from '../support/reports.js';
import { createCitizen, createStaff } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

let citizen;
let operator;
let report;
beforeEach(async () => {
  citizen = await createCitizen(server, { nationalId: 'V12345678' });
  operator = await createStaff(server, 'operator');
  report = await seedReport(server, citizen);
});

const getRow = (page, { number }) => page.getByRole('row', { name: number });
const getNoteField = (page) => page.getByLabel('Nota para quien reportó');
const openReportPanel = ({ id }) => openBackOffice(operator, `/reports?reportId=${id}`);

async function selectMenuAction(page, name) {
  await clickButton(page, 'Más acciones');
  await page.getByRole('menuitem', { name }).click();
}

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

  await getNoteField(page).fill('La cuadrilla llega hoy.');
  await selectMenuAction(page, 'Marcar en proceso');

  await expect(
    page.getByRole('list', { name: 'Historial' }).getByText('La cuadrilla llega hoy.'),
  ).toAppear();
  expect(await server.getDocument(`reports/${report.id}`)).toMatchObject({
    status: 'in_progress',
    lastNote: 'La cuadrilla llega hoy.',
  });
});

test("an operator whose change comes second is told, and the first operator's change stays", async () => {
  const page = await openReportPanel(report);
  await getNoteField(page).fill('Está repetido.');
  await clickButton(page, 'Rechazar');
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

  for (const [label, option, excludedReport, expectedRange] of [
    ['Categoría', 'Servicios', socialReport, '1–4 de 4'],
    ['Estado', 'Miranda', laraReport, '1–3 de 3'],
    ['Municipio', 'Sucre', chacaoReport, '1–2 de 2'],
    ['Estatus', 'Enviado', reviewedReport, '1–1 de 1'],
  ]) {
    await selectFilter(page, label, option);
    await expect(page.getByText(expectedRange)).toAppear();
    expect(await getRow(page, excludedReport).count()).toBe(0);
  }
});

test('Enter applies the first match of a typed filter', async () => {
  const page = await openBackOffice(operator, '/reports');
  await page.getByPlaceholder('Estado', { exact: true }).fill('tachi');
  await expect(page.getByRole('option', { name: 'Táchira' })).toAppear();

  await page.keyboard.press('Enter');

  await expect(page.getByText('No hay reportes que coincidan')).toAppear();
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

test('leaving a search without results empties the search field', async () => {
  const page = await openBackOffice(operator, '/reports?number=L58-999999');
  await page.getByRole('link', { name: 'Ver todos los abiertos' }).click();

  await expect(getRow(page, report)).toAppear();
  expect(await page.getByLabel('Buscar por número').inputValue()).toBe('');
});

describe('the second page of 21 reports', () => {
  let page;
  beforeEach(async () => {
    const oldReport = await seedReport(server, citizen, {}, { now: Date.now() - DAY_MS });
    await copyReport(server, oldReport, 19);
    page = await openBackOffice(operator, '/reports');
    await clickButton(page, 'Siguiente');
    await page.getByText('21–21 de 21').waitFor();
  });

  test('holds the newest report', async () => {
    await expect(getRow(page, report)).toAppear();
  });

  test('returns to the first page when its only report closes', async () => {
    await changeReportStatus(server, operator, report.id, { status: 'resolved', note: 'Listo.' });
    await expect(page.getByText('1–20 de 20')).toAppear();
  });
});

test('the queue lists urgent reports first, then the oldest with its age badge', async () => {
  const oldReport = await seedReport(server, citizen, {}, { now: Date.now() - 4 * DAY_MS });
  const urgentReport = await seedReport(server, citizen, GAS_LEAK);
  const page = await openBackOffice(operator, '/reports');

  await expect(getRow(page, oldReport).getByTitle('Atrasado')).toAppear();
  expect(await page.getByText(/^L58-/).allTextContents()).toEqual(
    [urgentReport, oldReport, report].map(({ number }) => number),
  );
});

test('a note from a template answers a reply and takes the report out of that filter', async () => {
  await seedReport(server, citizen);
  await server.call('addReportComment', citizen, {
    requestId: 'comment',
    reportId: report.id,
    note: '¿Cuándo vienen?',
  });
  const page = await openReportPanel(report);
  await clickButton(page, 'Con respuesta');
  await expect(page.getByText('1–1 de 1')).toAppear();
  await expect(getRow(page, report)).toAppear();

  await clickButton(page, 'Plantillas');
  await clickButton(page, 'Hay una cuadrilla');
  await selectMenuAction(page, 'Enviar la nota sin cambiar el estatus');

  await expect(getRow(page, report)).toDisappear();
  expect(await server.getDocument(`reports/${report.id}`)).toMatchObject({
    status: 'submitted',
    lastNote: 'Hay una cuadrilla trabajando en el sitio.',
  });
});

test('a filter survives a reload until it is cleared', async () => {
  const page = await openBackOffice(operator, '/reports');
  await selectFilter(page, 'Estado', 'Lara');
  await page.waitForURL(/stateId=/);
  await page.reload();
  await expect(page.getByText('No hay reportes que coincidan')).toAppear();

  await clickButton(page, 'Quitar filtro: Estado');
  await expect(getRow(page, report)).toAppear();
});

test('an operator saves a note as a template and deletes it', async () => {
  const page = await openReportPanel(report);
  const template = page.getByRole('button', { name: 'La cisterna pasa hoy.' });
  await getNoteField(page).fill('La cisterna pasa hoy.');
  await clickButton(page, 'Plantillas');
  await clickButton(page, 'Guardar mi nota como plantilla');
  await expect(template).toAppear();

  await clickButton(page, 'Eliminar plantilla');
  await clickButton(page, 'Eliminar para todo el equipo');
  await expect(template).toDisappear();
});

test('an unsent note survives a look at the report that a follow-up contests', async () => {
  await changeReportStatus(server, operator, report.id, { status: 'resolved', note: 'Listo.' });
  const followUp = await seedReport(server, citizen, {}, { originalReportId: report.id });
  const page = await openBackOffice(operator, '/reports');
  await getRow(page, followUp).getByText('Seguimiento').click();
  await getNoteField(page).fill('Volvemos mañana.');

  await clickButton(page, `Ver ${report.number}`);
  await clickButton(page, `Ver ${followUp.number}`);

  expect(await getNoteField(page).inputValue()).toBe('Volvemos mañana.');
});

test('a change that fails after its panel closed is announced', async () => {
  const page = await openReportPanel(report);
  await page.route('**/updateReportStatus', async (route) => {
    await getNoteField(page).waitFor({ state: 'detached' });
    await route.abort();
  });

  await clickButton(page, 'Pasar a revisión');
  await clickButton(page, /^Cerrar$/);

  await expect(page.getByText(`No pudimos confirmar tu respuesta a ${report.number}`)).toAppear();
});

test('the cédula is masked until the operator reveals it', async () => {
  const page = await openReportPanel(report);
  await expect(page.getByText('V-••.•••.678')).toAppear();
  await clickButton(page, 'Mostrar: Cédula');
  await expect(page.getByText('V-12.345.678')).toAppear();
});

test('the export downloads the filtered queue', async () => {
  await seedReport(server, citizen, { parishId: 'VE-K_iribarren_catedral' });
  const page = await openBackOffice(operator, '/reports?stateId=VE-M');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Exportar'),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toMatch(/^reportes-[\d-]+\.csv$/);
  expect(csv.match(/^[^;\r\n]+/gm)).toEqual(['\ufeffNúmero', report.number]);
});
