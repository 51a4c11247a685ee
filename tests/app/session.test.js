import { waitFor } from '@testing-library/react-native';
import { fetchLatestOtp } from '../../dev/controlClient';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { enterCode, requestCode, setUpApp } from '../support/app';
import { stallRequests } from '../support/phone/network';
import { fillWaterReport } from '../support/reportForm';
import { seedReport } from '../support/reports';
import { createCitizen, createPhoneNumber } from '../support/users';

const { server, launchPhone, launchSignedInPhone } = setUpApp();

test('a landline number is refused beside the field', async () => {
  const phone = launchPhone();
  await phone.type('Teléfono o correo', '0212-555 01 23');
  await phone.press('Enviar código');
  expect(await phone.findText(/Usa un celular que empiece por/)).toBeOnTheScreen();
});

test('pasting the whole message signs in', async () => {
  const { contact } = await createCitizen(server);
  const phone = launchPhone();
  await requestCode(phone, contact);
  await phone.type(
    'Código de 6 dígitos',
    `Tu código de Mapire es ${await fetchLatestOtp(TEST_ENVIRONMENT, contact)}. Vence en 10 minutos.`,
  );
  expect(await phone.findText('¿Qué está fallando?')).toBeOnTheScreen();
});

test('the first code still works after going back and asking again within the resend delay', async () => {
  const { contact } = await createCitizen(server);
  const phone = launchPhone();
  await requestCode(phone, contact);
  await phone.press('Cambiar número');
  await phone.press('Enviar código');
  await enterCode(phone, contact);
  expect(await phone.findText('¿Qué está fallando?')).toBeOnTheScreen();
});

test('a user who signs up with an indigenous profile can file a third-party report at once', async () => {
  const contact = createPhoneNumber();
  const phone = launchPhone();
  await requestCode(phone, contact);
  await enterCode(phone, contact);
  await phone.type('Nombre y apellido', 'yelitza moraleda');
  await phone.type('Cédula', '20.111.222');
  await phone.press(/^Estado donde vives/);
  await phone.press('Delta Amacuro');
  await phone.press('Soy de un pueblo indígena');
  await phone.press(/^Pueblo:/);
  await phone.press('Warao');
  await phone.type('Comunidad', 'Nabasanuka');
  await phone.press('Crear mi cuenta');

  await fillWaterReport(phone);
  await phone.press('Para otra persona');
  await phone.type('Nombre de la persona afectada', 'Eusebio Rivero');
  await phone.press('Enviar reporte');

  expect(await phone.findText('Reporte enviado')).toBeOnTheScreen();
});

test.each([
  ['no network', (phone) => phone.goOffline()],
  ['a network that never answers', (phone) => phone.network.intercept(stallRequests())],
])('after a restart with %s, Home opens on the saved reports', async (_description, cutNetwork) => {
  const citizen = await createCitizen(server);
  const { number } = await seedReport(server, citizen);
  const phone = await launchSignedInPhone(citizen);
  await waitFor(async () =>
    expect(await phone.storage.getItem(`user:${citizen.uid}:queryCache`)).toContain(number),
  );

  await cutNetwork(phone);
  await phone.restartApp();

  expect(await phone.findText(new RegExp(number))).toBeOnTheScreen();
});
