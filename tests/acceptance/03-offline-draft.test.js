import { setUpApp } from '../support/app';
import { fillWaterReport } from '../support/reportForm';
import { createCitizen } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

test('a report filed in airplane mode is kept as a draft and submitted on reconnect', async () => {
  const phone = await launchSignedInPhone(await createCitizen(server));
  await phone.goOffline();

  await fillWaterReport(phone);
  await phone.press('Enviar reporte');
  await phone.press('Ver mis reportes');

  expect(await phone.findText('Borrador')).toBeOnTheScreen();
  expect(await server.listDocuments('reports')).toHaveLength(0);

  await phone.goOnline();

  expect(await phone.findText('Enviado')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Borrador')).toBeNull();
  expect(await server.listDocuments('reports')).toMatchObject([{ status: 'submitted' }]);
});
