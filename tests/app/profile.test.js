import { waitFor } from '@testing-library/react-native';
import { enterCode, requestCode, setUpApp } from '../support/app';
import { fillWaterReport } from '../support/reportForm';
import { createCitizen, createPhoneNumber, INDIGENOUS_PROFILE } from '../support/users';

const { server, launchPhone, launchSignedInPhone } = setUpApp();

async function openProfile(profileOverrides) {
  const citizen = await createCitizen(server, profileOverrides);
  const phone = await launchSignedInPhone(citizen);
  await phone.press('Perfil');
  return { citizen, phone };
}

test('the privacy text opens before sign-in', async () => {
  const phone = launchPhone();
  await phone.press('Cómo cuidamos tus datos');
  expect(await phone.findText('Quién ve qué')).toBeOnTheScreen();
});

test('a changed name survives a cancelled exit and shows on the profile once saved', async () => {
  const { phone } = await openProfile();
  await phone.press('Datos personales');
  await phone.type('Nombre y apellido', 'maría josé pérez');
  await phone.press('Volver');
  await phone.press('Seguir editando');
  await phone.press('Guardar cambios');
  expect(await phone.findText('María José Pérez')).toBeOnTheScreen();
});

test('an e-mail address shows on the profile once its code is verified', async () => {
  const { phone } = await openProfile();
  await phone.press('Correo');
  await phone.type('Correo', ' Maria@Correo.com');
  await phone.press('Enviar código');
  await phone.findText('Escribe el código');
  await enterCode(phone, 'maria@correo.com');

  expect(await phone.screen.findByRole('button', { name: 'maria@correo.com' })).toBeOnTheScreen();
});

test('a user who adds an indigenous profile can file a third-party report at once', async () => {
  const { phone } = await openProfile();
  await phone.press('Perfil indígena');
  await phone.press(/^Pueblo:/);
  await phone.press('Warao');
  await phone.type('Comunidad', 'Nabasanuka');
  await phone.press('Agregar perfil indígena');
  await phone.findText('Warao · Nabasanuka');

  await phone.press('Inicio');
  await fillWaterReport(phone);
  await phone.press('Para otra persona');
  await phone.type('Nombre de la persona afectada', 'Eusebio Rivero');
  await phone.press('Enviar reporte');

  expect(await phone.findText('Reporte enviado')).toBeOnTheScreen();
});

test('a user who removes the indigenous profile is no longer offered its modes', async () => {
  const { phone } = await openProfile(INDIGENOUS_PROFILE);
  await phone.press('Perfil indígena');
  await phone.press('Quitar perfil indígena');
  await phone.press('Sí, quitarlo');
  await phone.findText('Opcional');

  await phone.press('Inicio');
  await phone.press('Reportar falla de agua');
  await phone.findText('Sin agua');
  expect(phone.screen.queryByText('Para otra persona')).toBeNull();
});

test('settings changed offline reach the server on reconnect', async () => {
  const { citizen, phone } = await openProfile();
  await phone.findLabel('Que me encuentren');
  await phone.goOffline();
  await phone.press('Que me encuentren');
  await phone.press('Notificaciones');
  await phone.press('Pedidos');
  await phone.press('Cuotas');
  await phone.press('Horas de silencio');
  await phone.findLabel('Desde');
  await phone.goOnline();

  await waitFor(async () =>
    expect(await server.getDocument(`userSettings/${citizen.uid}`)).toMatchObject({
      isDiscoverable: false,
      mutedGroups: ['orders', 'instalments'],
      hasQuietHours: true,
    }),
  );
});

test('the theme and the data saver survive a restart', async () => {
  const { phone } = await openProfile();
  await phone.press('Oscuro');
  await phone.press('Ahorro de datos');
  await phone.restartApp();
  await phone.press('Perfil');

  expect(await phone.findLabel('Oscuro')).toBeChecked();
  expect(await phone.findLabel('Ahorro de datos')).toBeChecked();
});

test('feedback typed before a restart and sent offline arrives with the app version', async () => {
  const text = 'Quisiera un recordatorio para pagar la luz.';
  const { citizen, phone } = await openProfile();
  await phone.goOffline();
  await phone.press('Danos tu opinión');
  await phone.press('Una idea');
  await phone.type('¿Cuál es tu idea?', text);

  await phone.restartApp();
  await phone.press('Perfil');
  await phone.press('Danos tu opinión');
  await phone.press('Enviar comentario');
  await phone.findText(/Guardamos tu comentario/);
  await phone.goOnline();
  await phone.findText(/ya recibió tu comentario/);

  expect(await server.listDocuments('feedback')).toMatchObject([
    { userId: citizen.uid, type: 'idea', text, appVersion: expect.stringMatching(/^\d+\.\d+/) },
  ]);
});

test('a new user whose cédula is taken can dispute it', async () => {
  await createCitizen(server, { nationalId: 'V12345678' });
  const contact = createPhoneNumber();
  const phone = launchPhone();
  await requestCode(phone, contact);
  await enterCode(phone, contact);
  await phone.type('Nombre y apellido', 'Omaira Bastidas');
  await phone.type('Cédula', '12.345.678');
  await phone.press(/^Estado donde vives/);
  await phone.press('Amazonas');
  await phone.press('Crear mi cuenta');
  await phone.press('Esa cédula es mía');
  await phone.findText(/Te contactaremos/);

  expect(await server.listDocuments('nationalIdDisputes')).toMatchObject([
    { nationalId: 'V12345678', fullName: 'Omaira Bastidas', contact },
  ]);
});
