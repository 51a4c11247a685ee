import { act } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { system } from '../support/phone/mocks/system';
import { chooseParish, fillWaterReport } from '../support/reportForm';
import { WATER_REPORT } from '../support/reports';
import { createCitizen, INDIGENOUS_PROFILE } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

let phone;
beforeEach(async () => {
  phone = await launchSignedInPhone(await createCitizen(server, INDIGENOUS_PROFILE));
});

async function sendReport() {
  await phone.press('Enviar reporte');
  await phone.findText('Reporte enviado');
  const reports = await server.listDocuments('reports');
  return reports.sort((first, second) => second.createdAt - first.createdAt)[0];
}

test.each([
  ['a typed address', [], { address: WATER_REPORT.address, lat: null }],
  ['GPS', ['Usar mi ubicación'], { address: null, lat: 10.4762, lng: -66.8079 }],
])(
  'a returning user who used %s files from Home with three presses and one typed field',
  async (_description, locationButtons, expectedLocation) => {
    await fillWaterReport(phone);
    for (const name of locationButtons) await phone.press(name);
    await sendReport();
    await phone.press('Ir al inicio');

    await phone.press('Reportar falla de agua');
    await phone.press('Agua turbia');
    await phone.type('¿Qué está pasando?', 'El agua llega marrón desde ayer.');
    const report = await sendReport();

    expect(report).toMatchObject({
      problemType: 'turbid_water',
      parishId: WATER_REPORT.parishId,
      ...expectedLocation,
    });
    expect(phone.screen.getByText(report.number)).toBeOnTheScreen();
  },
);

test('the suggested sentence is enough for a Metro report', async () => {
  await phone.press('Otra falla');
  await phone.press('Metro');
  await phone.press('Retraso');
  await phone.press(/^Empezar con/);
  await phone.press(/^Estación:/);
  await phone.type('Buscar estación', 'chacaito');
  await phone.press('Chacaíto');

  expect(await sendReport()).toMatchObject({
    description: 'Los trenes tienen mucho retraso.',
    metroStation: 'Chacaíto',
  });
});

test('an urgent problem offers a call to 911', async () => {
  await phone.press('Reportar falla de gas');
  await phone.press('Fuga de gas');
  await phone.press('Llamar al 911');
  expect(system.openedUrls).toEqual(['tel:911']);
});

test('with the location permission denied, the form requires a typed address', async () => {
  system.permissions.location = 'denied';
  await phone.press('Reportar falla de agua');
  await chooseParish(phone, 'petare', 'Petare');
  await phone.press('Usar mi ubicación');
  await phone.findText(/no tiene permiso para usar tu ubicación/);
  await phone.press('Enviar reporte');
  expect(await phone.findText('Escribe la dirección o un punto de referencia.')).toBeOnTheScreen();
});

test('a denied camera permission links to Settings', async () => {
  system.permissions.camera = 'denied';
  await phone.press('Reportar falla de agua');
  await phone.press('Tomar una foto');
  await phone.press('Abrir Ajustes');
  expect(system.openedUrls).toEqual(['app-settings:']);
});

test('changing the mode stops counting the errors of the fields that it hides', async () => {
  await fillWaterReport(phone, 'Corto');
  await phone.press('Para otra persona');
  await phone.press('Enviar reporte');
  await phone.findText(/Revisa los 2 datos/);
  await phone.press('Para mí');
  expect(await phone.findText(/Revisa el dato/)).toBeOnTheScreen();
});

test('a form left with Back can be continued', async () => {
  await fillWaterReport(phone);
  await phone.press('Volver');
  await phone.press('Continuar');
  expect(await sendReport()).toMatchObject(WATER_REPORT);
});

test('leaving while Send waits for the GPS keeps the form as a draft', async () => {
  const position = await system.getPosition();
  let resolvePosition;
  const pendingPosition = new Promise((resolve) => (resolvePosition = resolve));
  system.getPosition = () => pendingPosition;
  await fillWaterReport(phone);
  await phone.press('Usar mi ubicación');
  await phone.press('Enviar reporte');
  await phone.press('Volver');

  await act(async () => resolvePosition(position));

  await phone.press('Continuar');
  expect(await phone.screen.findByDisplayValue(WATER_REPORT.description)).toBeOnTheScreen();
});

test('with the storage full, the form stays open and says so', async () => {
  await fillWaterReport(phone);
  phone.storage.exhaustCapacity();
  await phone.press('Enviar reporte');
  expect(await phone.findText(/Libera espacio/)).toBeOnTheScreen();
  expect(phone.screen.getByDisplayValue(WATER_REPORT.description)).toBeOnTheScreen();
});

test('a form in the indigenous category cannot be sent once that profile is removed', async () => {
  await phone.press('Otra falla');
  await phone.press('Pueblos indígenas');
  await phone.press('Transporte fluvial');
  const [profile] = await server.listDocuments('users');

  await server.db.doc(`users/${profile.id}`).update({ isIndigenous: false });

  await phone.findText(/^Esta categoría es del perfil indígena/);
  expect(phone.screen.getByRole('button', { name: 'Enviar reporte' })).toBeDisabled();
});
