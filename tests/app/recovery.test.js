import { setUpApp } from '../support/app';
import { seedReport } from '../support/reports';
import { createCitizen } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('a render error is reported, and the recovery screen leads back to Home', async () => {
  const citizen = await createCitizen(server);
  const { id } = await seedReport(server, citizen);
  const phone = await launchSignedInPhone(citizen);

  await server.db.doc(`reports/${id}`).update({ status: 'unknown' });
  await phone.findText('Algo salió mal');
  await server.db.doc(`reports/${id}`).update({ status: 'submitted' });
  await phone.press('Volver a empezar');

  expect(await phone.findText('Enviado')).toBeOnTheScreen();
  expect(phone.reportedErrors).toHaveLength(1);
});
