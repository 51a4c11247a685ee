import { waitFor } from '@testing-library/react-native';
import { fetchPushes } from '../../dev/controlClient';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { setUpApp, signIn } from '../support/app';
import { purgeCache } from '../support/phone/mocks/fileSystem';
import { system } from '../support/phone/mocks/system';
import { dropReplies, stallRequests } from '../support/phone/network';
import { createPhotoAsset, fetchPhotoMetadata } from '../support/phone/photos';
import { waitForEmptyQueue } from '../support/phone/waitForEmptyQueue';
import { fillWaterReport, queueReportOffline } from '../support/reportForm';
import { WATER_REPORT } from '../support/reports';
import { createCitizen } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

let citizen;
let phone;
beforeEach(async () => {
  citizen = await createCitizen(server);
  phone = await launchSignedInPhone(citizen);
});

async function sendWithPhotos(...assets) {
  system.openPicker = async () => ({ assets });
  await fillWaterReport(phone);
  await phone.press('Elegir de la galería');
  await phone.findLabel(`Quitar foto ${assets.length}`);
  await phone.press('Enviar reporte');
}

function waitForPhotoUrls(expectedCount) {
  return waitFor(async () => {
    const [report] = await server.listDocuments('reports');
    expect(report.photoUrls).toHaveLength(expectedCount);
    return report.photoUrls;
  });
}

async function signOut() {
  await phone.press('Perfil');
  await phone.press('Cerrar sesión');
  await phone.press('Sí, cerrar sesión');
  await phone.findText('Entra o crea tu cuenta');
}

test('a lost reply and three restarts give one report, one number and one push', async () => {
  const onDrop = jest.fn();
  phone.network.intercept(dropReplies('submitReport', onDrop));
  await fillWaterReport(phone);
  await phone.press('Enviar reporte');

  for (let restartCount = 1; restartCount <= 3; restartCount += 1) {
    await waitFor(() => expect(onDrop.mock.calls.length).toBeGreaterThanOrEqual(restartCount));
    await phone.restartApp();
  }
  phone.network.intercept(null);
  await waitForEmptyQueue(phone);

  const reports = await server.listDocuments('reports');
  expect(reports).toHaveLength(1);
  expect(await fetchPushes(TEST_ENVIRONMENT, citizen.uid)).toMatchObject([
    { title: `Reporte ${reports[0].number}` },
  ]);
});

test('a server that never answers ends in the saved state, not a spinner', async () => {
  await fillWaterReport(phone);
  phone.network.intercept(stallRequests());
  await phone.press('Enviar reporte');

  expect(await phone.findText('Guardamos tu reporte')).toBeOnTheScreen();
  expect(phone.screen.queryByLabelText('Cargando')).toBeNull();
});

test("two photos attached offline arrive after a restart that clears the picker's cache", async () => {
  await phone.goOffline();
  await sendWithPhotos(
    await createPhotoAsset({ width: 100 }),
    await createPhotoAsset({ width: 200 }),
  );
  await phone.findText('Guardamos tu reporte');

  await phone.restartApp();
  purgeCache();
  await phone.goOnline();

  const photos = await Promise.all((await waitForPhotoUrls(2)).map(fetchPhotoMetadata));
  expect(photos.map(({ width }) => width).sort()).toEqual([100, 200]);
});

test('the form and the photo come back after the process is killed behind the camera', async () => {
  const description = 'Sin agua. '.repeat(20);
  system.openPicker = jest.fn(() => new Promise(() => {}));
  await fillWaterReport(phone, description);
  await phone.press('Tomar una foto');
  await waitFor(() => expect(system.openPicker).toHaveBeenCalled());

  system.pendingPickerResult = { assets: [await createPhotoAsset()] };
  await phone.restartApp();

  expect(await phone.screen.findByDisplayValue(description)).toBeOnTheScreen();
  expect(await phone.findLabel('Foto 1 de 1')).toBeOnTheScreen();
});

test('a small geotagged JPEG with orientation 6 arrives upright and without tags', async () => {
  await sendWithPhotos(await createPhotoAsset({ width: 64, height: 48, orientation: 6 }));
  const { width, height, exif } = await fetchPhotoMetadata((await waitForPhotoUrls(1))[0]);
  expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
});

test('a 12-megapixel portrait photo arrives 1280 px high', async () => {
  await sendWithPhotos(await createPhotoAsset({ width: 4000, height: 3000, orientation: 6 }));
  expect(await fetchPhotoMetadata((await waitForPhotoUrls(1))[0])).toMatchObject({
    width: 960,
    height: 1280,
  });
});

test("one user's queued report is neither shown nor sent when another signs in", async () => {
  await queueReportOffline(phone);
  await signOut();
  await phone.goOnline();
  await signIn(phone, await createCitizen(server));
  await phone.press('Reportes');

  expect(await phone.findText('Aún no tienes reportes')).toBeOnTheScreen();
  expect(await server.listDocuments('reports')).toEqual([]);
});

test('a queued report is sent when its owner signs in again', async () => {
  await queueReportOffline(phone);
  await signOut();
  await phone.goOnline();
  await server.db.recursiveDelete(server.db.collection('otpChallenges'));
  await signIn(phone, citizen);
  expect(await phone.findText('Enviado')).toBeOnTheScreen();
});

test('an edited draft is sent once, with the new text', async () => {
  await queueReportOffline(phone);
  await phone.press('Editar');
  await phone.type('¿Qué está pasando?', 'Ya son cinco días sin agua en el edificio.');
  await phone.press('Enviar reporte');
  await phone.goOnline();
  await phone.findText('Reporte enviado');
  expect(await server.listDocuments('reports')).toMatchObject([
    { description: 'Ya son cinco días sin agua en el edificio.' },
  ]);
});

test('a draft that is opened and left unchanged is sent as it was queued', async () => {
  await queueReportOffline(phone);
  const openedAt = Date.now();
  await phone.press('Editar');
  await phone.press('Volver');
  await phone.goOnline();
  await phone.findText('Enviado');

  const [report] = await server.listDocuments('reports');
  expect(report).toMatchObject(WATER_REPORT);
  expect(report.capturedAt).toBeLessThan(openedAt);
});

test('a discarded draft is not sent', async () => {
  await queueReportOffline(phone);
  await phone.press('Descartar borrador');
  await phone.press('Sí, descartar');
  await waitFor(() => expect(phone.screen.queryByText('Borrador')).toBeNull());
  await phone.goOnline();
  await waitForEmptyQueue(phone);
  expect(await server.listDocuments('reports')).toEqual([]);
});
