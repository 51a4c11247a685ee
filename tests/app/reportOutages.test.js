import { randomUUID } from 'node:crypto';
import { getOutageId } from '@mapire/domain/outages';
import { setUpApp } from '../support/app';
import { fillWaterReport } from '../support/reportForm';
import { seedReport, WATER_REPORT } from '../support/reports';
import { createCitizen, createStaff, INDIGENOUS_PROFILE } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server, INDIGENOUS_PROFILE);
});

describe('an outage with three reports of neighbours and a notice', () => {
  const NOTICE = 'El bombeo se reanuda esta noche.';

  beforeEach(async () => {
    await Promise.all([1, 2, 3].map(async () => seedReport(server, await createCitizen(server))));
    await server.call('publishOutageNotice', await createStaff(server, 'operator'), {
      requestId: randomUUID(),
      outageId: getOutageId(WATER_REPORT),
      text: NOTICE,
    });
  });

  test('shows on the form and then on the detail', async () => {
    const phone = await launchSignedInPhone(citizen);
    await fillWaterReport(phone);
    await phone.findText('Ya hay 3 reportes de esta falla en Petare.');
    await phone.findText(NOTICE);
    await phone.press('Enviar reporte');
    await phone.press('Ver mi reporte');

    expect(await phone.findText('Hay 3 reportes más de esta falla en Petare.')).toBeOnTheScreen();
    expect(phone.screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('shows on Home for a user who has reported in that parish from another phone', async () => {
    await seedReport(server, citizen, { problemType: 'sewage' });
    const phone = await launchSignedInPhone(citizen);
    expect(await phone.findText(NOTICE)).toBeOnTheScreen();
  });

  test('shows on Home once a user without reports chooses the parish', async () => {
    const phone = await launchSignedInPhone(citizen);
    await phone.press(/Entérate de las fallas/);
    await phone.type('Parroquia, zona o ciudad', 'petare');
    await phone.press('Petare');
    expect(await phone.findText(NOTICE)).toBeOnTheScreen();
  });
});

describe('an open report of the same problem', () => {
  let report;
  let phone;
  beforeEach(async () => {
    report = await seedReport(server, citizen, { description: 'Es el primer reporte sin agua.' });
    phone = await launchSignedInPhone(citizen);
    await phone.findText(new RegExp(report.number));
  });

  async function sendDuplicate() {
    await fillWaterReport(phone);
    await phone.press('Enviar reporte');
    await phone.findText(/Repetirlo no lo adelanta/);
  }

  test('is offered instead of filing another, offline too', async () => {
    await phone.goOffline();
    await sendDuplicate();
    await phone.press('Ver mi reporte');
    expect(await phone.findText(report.description)).toBeOnTheScreen();
  });

  test('does not stop a user who says that it is another case', async () => {
    await sendDuplicate();
    await phone.press('Es otro caso, enviarlo');
    expect(await phone.findText('Reporte enviado')).toBeOnTheScreen();
  });

  test('is not offered for a collective report', async () => {
    await fillWaterReport(phone);
    await phone.press('Para mi comunidad');
    await phone.type('Personas afectadas', '15');
    await phone.press('Enviar reporte');
    expect(await phone.findText('Reporte enviado')).toBeOnTheScreen();
  });
});

test('a report of the same problem that is still queued is offered too', async () => {
  const phone = await launchSignedInPhone(citizen);
  await phone.goOffline();
  await fillWaterReport(phone);
  await phone.press('Enviar reporte');
  await phone.press('Ir al inicio');

  await phone.press('Reportar falla de agua');
  await phone.press('Sin agua');
  expect(await phone.findText(/Tu reporte está guardado y sale/)).toBeOnTheScreen();
});
