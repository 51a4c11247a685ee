import { readFileSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { fillCardForm, payWithNewCard } from '../support/cardForm';
import { buildLessons, buildVideo, enrolUser, getEnrolment, saveCourse } from '../support/content';
import { seedRate } from '../support/money';
import { takeSharedFile } from '../support/phone/mocks/sharing';
import { findPlayingVideo } from '../support/phone/mocks/video';
import { stallRequests } from '../support/phone/network';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

const PAID_COURSE = { courseId: 'repair', title: 'Reparación de celulares', priceUsdCents: 300 };

let citizen;
let editor;

beforeEach(async () => {
  [citizen, editor] = await Promise.all([
    createCitizen(server),
    createStaff(server, 'content_admin'),
  ]);
  await seedRate(server, '40.00');
  await saveCourse(server, editor);
  await saveCourse(server, editor, PAID_COURSE);
});

async function openCatalogue(dependencyOverrides) {
  const phone = await launchSignedInPhone(citizen, dependencyOverrides);
  await phone.press('Aprende');
  return phone;
}

async function openPendingLesson(completedCount) {
  await enrolUser(server, citizen, 'baking', { completedCount });
  const phone = await openCatalogue();
  await phone.press(/Sigue donde quedaste/);
  return { phone, player: await findPlayingVideo() };
}

async function openPaymentSheet() {
  const phone = await openCatalogue();
  await phone.press(/Reparación de celulares/);
  await phone.press('Inscribirme');
  await phone.press('Continuar al pago');
  return phone;
}

async function downloadCertificate(dependencyOverrides) {
  await enrolUser(server, citizen, 'baking', { completedCount: 2 });
  const phone = await openCatalogue(dependencyOverrides);
  await phone.press('Mis certificados');
  await phone.press('Descargar certificado');
  return takeSharedFile();
}

test('the paid filter lists only paid courses, priced in bolívares', async () => {
  const phone = await openCatalogue();
  await phone.press('De pago');
  await waitFor(() => {
    expect(phone.screen.queryByText('Bs. 120,00')).toBeOnTheScreen();
    expect(phone.screen.queryByText('Panadería desde casa')).not.toBeOnTheScreen();
  });
});

test('a free course is in Mis cursos after enrolment', async () => {
  const phone = await openCatalogue();
  await phone.press(/Panadería desde casa/);
  await phone.press('Inscribirme gratis');
  await phone.findText('Empezar el curso');
  await phone.press('Volver');
  await phone.press('Mis cursos');
  await waitFor(() => {
    expect(phone.screen.queryByText('0 de 2 completadas')).toBeOnTheScreen();
    expect(phone.screen.queryByText(PAID_COURSE.title)).not.toBeOnTheScreen();
  });
});

test('the next lesson plays at the speed that the user chose', async () => {
  const { phone } = await openPendingLesson(0);
  await phone.press('1,5×');
  await phone.press('Marcar como completada');
  await phone.press('Siguiente lección');
  await phone.findText('Lección 2 de 2');
  expect(await findPlayingVideo()).toMatchObject({
    uri: buildVideo('lesson-2').url,
    playbackRate: 1.5,
  });
});

test('a lesson opens in full screen', async () => {
  const { phone, player } = await openPendingLesson(0);
  await phone.press('Pantalla completa');
  expect(player.isFullscreen).toBe(true);
});

test('a lesson leaves full screen when it ends', async () => {
  const { phone, player } = await openPendingLesson(0);
  await phone.press('Pantalla completa');
  await player.simulateEnd();
  await phone.findLabel('Siguiente lección');
  expect(player.isFullscreen).toBe(false);
});

test('a lesson resumes after the app is killed', async () => {
  const { phone, player } = await openPendingLesson(0);
  await player.simulateProgress(95);
  await phone.restartApp();
  await phone.press('Aprende');
  await phone.press(/Sigue donde quedaste/);
  expect((await findPlayingVideo()).currentTime).toBe(95);
});

test('the last lesson completed offline earns the certificate after a restart and a reconnect', async () => {
  const { phone } = await openPendingLesson(1);
  await phone.goOffline();
  await phone.press('Marcar como completada');
  await phone.findText(/Tendrás tu certificado cuando vuelva la señal/);
  await phone.restartApp();
  await phone.goOnline();
  await phone.press('Aprende');
  expect(await phone.findText('Certificado listo')).toBeOnTheScreen();
});

test('the certificate can be requested when staff removed the pending lesson', async () => {
  const { phone } = await openPendingLesson(1);
  await saveCourse(server, editor, { lessons: buildLessons(1) });
  await phone.press('Pedir mi certificado');
  expect(await phone.findText('Descargar certificado')).toBeOnTheScreen();
});

test('a downloaded certificate is saved in the MediaStore', async () => {
  const { path } = await downloadCertificate();
  await waitFor(async () =>
    expect((await getEnrolment(server, citizen)).certificateUrl).not.toBeNull(),
  );
  const response = await fetch((await getEnrolment(server, citizen)).certificateUrl);
  expect(readFileSync(path).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a certificate opens without a MediaStore', async () => {
  const { path } = await downloadCertificate({ mediaStore: undefined });
  expect(path).toMatch(/Certificado-MAP-[\w-]+\.pdf$/);
});

test('a paid course plays after a declined card is replaced by an approved one', async () => {
  const phone = await openPaymentSheet();
  await payWithNewCard(phone, 'declined');
  await phone.findText(/Tu banco rechazó la tarjeta/);
  await payWithNewCard(phone, 'approved');
  await phone.findText('¡El curso ya es tuyo!');
  await phone.press('Empezar el curso');
  expect((await findPlayingVideo()).uri).toBe(buildVideo('lesson-1').url);
});

test('an approved purchase is confirmed while Firestore is unreachable', async () => {
  const phone = await openPaymentSheet();
  await fillCardForm(phone);
  phone.network.intercept(stallRequests('/Listen/channel'));
  await phone.goOffline();
  await phone.goOnline();

  await phone.press('Confirmar pago');

  expect(await phone.findText('¡El curso ya es tuyo!')).toBeOnTheScreen();
});

test('a payment without an outcome is shown as confirming, with no way to pay again', async () => {
  const phone = await openPaymentSheet();
  await payWithNewCard(phone, 'slow');
  expect(await phone.findText('Estamos confirmando tu pago')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Continuar al pago')).toBeNull();
});
