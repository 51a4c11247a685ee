import { setUpApp } from '../support/app';
import { fillWaterReport } from '../support/reportForm';
import { createCitizen, INDIGENOUS_PROFILE } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

test('a collective water report for 15 people appears as submitted with a number', async () => {
  const phone = await launchSignedInPhone(await createCitizen(server, INDIGENOUS_PROFILE));

  await fillWaterReport(phone);
  await phone.press('Para mi comunidad');
  await phone.type('Personas afectadas', '15');
  await phone.press('Enviar reporte');
  await phone.press('Ver mi reporte');

  const [report] = await server.listDocuments('reports');
  expect(report).toMatchObject({
    status: 'submitted',
    number: expect.stringMatching(/^L58-\d{6}$/),
    category: 'services',
    subcategory: 'water',
    mode: 'collective',
    affectedCount: 15,
  });
  expect(await phone.findText(report.number)).toBeOnTheScreen();
  expect(await phone.findLabel('Enviado, paso actual')).toBeOnTheScreen();
  expect(await phone.findText('Nabasanuka · 15 personas afectadas')).toBeOnTheScreen();
});
