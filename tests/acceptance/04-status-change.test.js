import { waitFor } from '@testing-library/react-native';
import { fetchPushes, fetchPushTokens } from '../../dev/controlClient';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { setUpApp } from '../support/app';
import { callEmulatedFunction } from '../support/emulatedFunctions';
import { DEVICE_PUSH_TOKEN } from '../support/phone/mocks/notifications';
import { fillWaterReport } from '../support/reportForm';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

test('when an operator moves a report to in_progress, the user gets a push and sees the note', async () => {
  const citizen = await createCitizen(server);
  const phone = await launchSignedInPhone(citizen);
  await fillWaterReport(phone);
  await phone.press('Enviar reporte');
  await phone.press('Activar avisos');
  await phone.press('Ver mi reporte');
  await waitFor(async () =>
    expect(await fetchPushTokens(TEST_ENVIRONMENT, citizen.uid)).toEqual([DEVICE_PUSH_TOKEN]),
  );
  const [report] = await server.listDocuments('reports');

  await callEmulatedFunction(server, 'updateReportStatus', await createStaff(server, 'operator'), {
    requestId: 'request-1',
    reportId: report.id,
    expectedStatus: 'submitted',
    status: 'in_progress',
    note: 'La cuadrilla llega hoy en la tarde.',
  });

  expect(await phone.findText('La cuadrilla llega hoy en la tarde.')).toBeOnTheScreen();
  expect(await fetchPushes(TEST_ENVIRONMENT, citizen.uid)).toMatchObject([
    { body: 'Nuevo estatus: Enviado.' },
    {
      title: `Reporte ${report.number}`,
      body: 'Nuevo estatus: En proceso.',
      deepLink: `/reports/${report.id}`,
    },
  ]);
});
