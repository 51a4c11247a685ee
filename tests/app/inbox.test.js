import { act, waitFor } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { listUnreadIds, seedNotification } from '../support/notifications';
import { stallRequests } from '../support/phone/network';
import { seedReport, WATER_REPORT } from '../support/reports';
import { createCitizen } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

let citizen;
let phone;
beforeEach(async () => {
  citizen = await createCitizen(server);
  await seedReport(server, citizen);
  await seedNotification(server, citizen, { id: 'payment', title: 'Pago aprobado' });
  await seedNotification(server, citizen, { id: 'chat', group: 'chat', title: 'Mensaje nuevo' });
  phone = await launchSignedInPhone(citizen);
});

const openInbox = () => phone.press('Avisos, 2 sin leer');
const listQueueKeys = async () =>
  (await phone.storage.getAllKeys()).filter((key) => key.includes(':queue:'));

test('the bell counts a notification as it arrives', async () => {
  await phone.findLabel('Avisos, 2 sin leer');
  await seedNotification(server, citizen, { group: 'instalments' });
  expect(await phone.findLabel('Avisos, 3 sin leer')).toBeOnTheScreen();
});

test('a notification opens its screen and becomes read', async () => {
  await openInbox();
  await phone.press(/^Sin leer, Reporte L58/);
  await phone.findText(WATER_REPORT.description);
  await phone.press('Volver');
  await phone.findLabel(/^Reporte L58/);
  await phone.press('Volver');
  expect(await phone.findLabel('Avisos, 1 sin leer')).toBeOnTheScreen();
});

test('opening a report from Home marks only its notification as read', async () => {
  await phone.press(/^Sin agua, L58/);
  await waitFor(async () => expect(await listUnreadIds(server)).toEqual(['chat', 'payment']));
});

test('an open report queues one read marker while its notification changes', async () => {
  const [report] = await server.listDocuments('reports');
  phone.network.intercept(stallRequests('markNotificationsRead'));
  await phone.press(/^Sin agua, L58/);
  await waitFor(async () => expect(await listQueueKeys()).not.toEqual([]));

  await server.db.doc(`notifications/${report.id}_submitted`).update({ pushDueAt: new Date() });
  await server.db.doc(`reports/${report.id}`).update({ description: 'Descripción posterior' });

  await phone.findText('Descripción posterior');
  expect(await listQueueKeys()).toHaveLength(1);
});

test('an open report queues its read marker only once the app is in the foreground', async () => {
  const [report] = await server.listDocuments('reports');
  phone.network.intercept(stallRequests('markNotificationsRead'));
  await act(async () => phone.network.setForeground(false));
  await phone.press(/^Sin agua, L58/);
  await phone.findText(WATER_REPORT.description);

  await server.db.doc(`reports/${report.id}`).update({ description: 'Descripción posterior' });

  await phone.findText('Descripción posterior');
  expect(await listQueueKeys()).toEqual([]);
  await act(async () => phone.network.setForeground(true));
  await waitFor(async () => expect(await listQueueKeys()).toHaveLength(1));
});

test('a filter lists only its group', async () => {
  await openInbox();
  await phone.press('Pagos');
  await phone.findText('Pago aprobado');
  expect(phone.screen.queryByText(/Reporte L58|Mensaje nuevo/)).toBeNull();
});

test('marking all read offline is sent later, and spares what arrived meanwhile', async () => {
  await openInbox();
  await phone.findText('Pago aprobado');
  await phone.goOffline();
  await phone.press('Marcar leídos todos los avisos');
  await phone.findLabel(/^Pago aprobado/);
  await seedNotification(server, citizen, { id: 'later' });
  await phone.goOnline();

  await waitFor(async () => expect(await listUnreadIds(server)).toEqual(['chat', 'later']));
});

test('a link to a screen that this version lacks asks for an update', async () => {
  await openInbox();
  await seedNotification(server, citizen, { title: 'Novedad', deepLink: '/future-screen' });
  await phone.press(/Novedad/);
  expect(await phone.findText(/Actualiza Mapire/)).toBeOnTheScreen();
});
