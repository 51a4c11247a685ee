import { clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { changeReportStatus, seedReport, WATER_REPORT } from '../support/reports.js';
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
