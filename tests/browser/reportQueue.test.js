import { readFile } from 'node:fs/promises';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { changeReportStatus, copyReport, GAS_LEAK, seedReport } from '../support/reports.js';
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

async function selectFilter(page, label, option) {
  await page.getByPlaceholder(label, { exact: true }).click();
  await page.getByRole('option', { name: option, exact: true }).click();
}

test('an account without a role is told so', async () => {
  const page = await openBackOffice(citizen);
  await expect(page.getByText('Tu cuenta no tiene un rol')).toAppear();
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

test('a filter survives a reload until it is cleared', async () => {
  const page = await openBackOffice(operator, '/reports');
  await selectFilter(page, 'Estado', 'Lara');
  await page.waitForURL(/stateId=/);
  await page.reload();
  await expect(page.getByText('No hay reportes que coincidan')).toAppear();

  await clickButton(page, 'Quitar filtro: Estado');
  await expect(getRow(page, report)).toAppear();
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
