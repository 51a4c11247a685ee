import { enterCode, requestCode, setUpApp } from '../support/app';
import { createPhoneNumber } from '../support/users';

const { launchPhone } = setUpApp();

let phone;

beforeEach(async () => {
  const contact = createPhoneNumber();
  phone = launchPhone();
  await requestCode(phone, contact);
  await enterCode(phone, contact);
  await phone.type('Nombre y apellido', 'Luis Paredes');
  await phone.type('Cédula', 'V-17.654.321');
  await phone.press(/^Estado donde vives/);
  await phone.press('Miranda');
  await phone.press('Crear mi cuenta');
  await phone.press('Reportes');
  await phone.press('Nuevo reporte');
});

test('a new user without an indigenous profile is not shown the indigenous category', async () => {
  expect(await phone.findText('Desastres naturales')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Pueblos indígenas')).toBeNull();
});

test('a new user without an indigenous profile is not shown the third-party and collective modes', async () => {
  await phone.press('Servicios');
  await phone.press('Agua');

  expect(await phone.findText('¿Qué está pasando?')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Para otra persona')).toBeNull();
  expect(phone.screen.queryByText('Para mi comunidad')).toBeNull();
});
