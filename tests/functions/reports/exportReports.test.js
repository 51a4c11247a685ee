import { setUpReportFixture } from '../../support/reportFixture.js';
import { copyReport, THIRD_PARTY_MODE } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();
const { callAsOperator, createReport } = setUpReportFixture(server);

const exportPage = (filters, afterReportId) =>
  callAsOperator('exportReports', { filters: { status: 'open', ...filters }, afterReportId });

/** Files one report and returns the CSV after its header. */
async function exportSingleReport(overrides, options) {
  await createReport(overrides, options);
  const { csv } = await exportPage();
  return csv.split('\r\n')[1];
}

test('writes Spanish labels, semicolons and the Caracas time', async () => {
  const row = await exportSingleReport({}, { now: Date.parse('2027-01-09T01:05:00Z') });
  expect(row).toContain(
    ';08/01/2027 21:05;Enviado;No;Servicios;Agua;Sin agua;Miranda;Sucre;Petare;',
  );
});

test.each(['=', '+', '-', '@'])('keeps a description that starts with %s as text', async (sign) => {
  const description = `${sign}SUMA(A1:A9) no hay agua en casa`;
  expect((await exportSingleReport({ description })).split(';').at(-1)).toBe(`'${description}`);
});

test.each([
  ['Sin agua; "nada" desde el lunes', '"Sin agua; ""nada"" desde el lunes"'],
  ['Sin agua desde el lunes\n=1+1', '"Sin agua desde el lunes\n=1+1"'],
])('keeps %j in one cell', async (description, expectedCell) => {
  expect(await exportSingleReport({ description })).toContain(`;${expectedCell}`);
});

test('holds no name, cédula, phone or address, even from the description', async () => {
  const row = await exportSingleReport({
    ...THIRD_PARTY_MODE,
    description: 'Eusebio, V-4.111.222, no tiene agua. Soy maria rodriguez, 0414-5550123.',
  });
  expect(row).not.toMatch(/Eusebio|Rivero|mar[ií]a|rodr[ií]guez|111\.?222|5550123|El Carmen/i);
});

test('continues after 1,000 reports without a second header', async () => {
  await copyReport(server, await createReport(), 1001);
  const firstPage = await exportPage();
  const lastPage = await exportPage({}, firstPage.afterReportId);

  expect(lastPage).toEqual({
    csv: expect.stringMatching(/^L58-/),
    rowCount: 2,
    afterReportId: null,
  });
  expect(new Set((firstPage.csv + lastPage.csv).match(/L58-\d+/g)).size).toBe(1002);
});

test('records the filters in the audit log', async () => {
  await createReport();
  await exportPage({ stateId: 'VE-M' });
  expect(await server.listDocuments('auditLog')).toMatchObject([
    { details: { stateId: 'VE-M', rowCount: 1 } },
  ]);
});

test('refuses an unknown afterReportId', async () => {
  await expect(exportPage({}, 'unknown')).toBeRefusedWith('report_not_found');
});
