import { waitFor } from '@testing-library/react-native';
import { fetchPushTokens } from '../../dev/controlClient';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment';
import { callAccountAction } from '../../dev/seed/adminActions';
import { placeOrder } from '../../dev/seed/placeOrder';
import { setUpApp, signIn } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { FINANCING, LAPTOP_FIELDS, seedShop } from '../support/orders';
import {
  DEVICE_PUSH_TOKEN,
  dismissAllNotificationsAsync,
  unregisterForNotificationsAsync,
} from '../support/phone/mocks/notifications';
import { system } from '../support/phone/mocks/system';
import { fillWaterReport, queueReportOffline } from '../support/reportForm';
import { WATER_REPORT } from '../support/reports';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

const NATIONAL_ID = 'V12345678';

let citizen;
let phone;
beforeEach(async () => {
  jest.clearAllMocks();
  system.permissions.notifications = 'granted';
  citizen = await createCitizen(server, { nationalId: NATIONAL_ID });
  phone = await launchSignedInPhone(citizen);
  // The listeners are running once Home shows this.
  await phone.findText('Aún no has reportado nada');
});

async function readStorageText() {
  return JSON.stringify(await phone.storage.multiGet(await phone.storage.getAllKeys()));
}

function waitUntilStored(text) {
  return waitFor(async () => expect(await readStorageText()).toContain(text));
}

async function signOut() {
  await phone.press('Perfil');
  await phone.press('Cerrar sesión');
  await phone.press('Sí, cerrar sesión');
  await phone.findText('Entra o crea tu cuenta');
}

async function callAsAdmin(functionName, input) {
  await callAccountAction(server, await createStaff(server, 'admin'), functionName, citizen, input);
}

describe('sign-out', () => {
  test('warns about unsent items', async () => {
    await queueReportOffline(phone);
    await phone.press('Perfil');
    await phone.press('Cerrar sesión');
    expect(await phone.findText(/Tienes 1 envío pendiente/)).toBeOnTheScreen();
  });

  test('leaves no profile, token, report, address or notification on the phone', async () => {
    await fillWaterReport(phone);
    await phone.press('Enviar reporte');
    await phone.findText('Reporte enviado');
    await phone.press('Volver');
    await waitUntilStored('L58-');

    await signOut();

    const accountData = /María|V12345678|refreshToken|L58-|Calle El Carmen|cuatro días/;
    await waitFor(async () => expect(await readStorageText()).not.toMatch(accountData));
    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  test('removes the push token from the gateway', async () => {
    await waitUntilStored(DEVICE_PUSH_TOKEN);
    await signOut();
    await waitFor(async () =>
      expect(await fetchPushTokens(TEST_ENVIRONMENT, citizen.uid)).toEqual([]),
    );
  });

  test('without a connection invalidates the push token on reconnect', async () => {
    await waitUntilStored(DEVICE_PUSH_TOKEN);
    await phone.goOffline();
    unregisterForNotificationsAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await signOut();
    await phone.goOnline();
    await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(2));
  });
});

test('signing out everywhere ends the session of another phone, which keeps its unsent report', async () => {
  const clearOtpChallenges = () => server.db.recursiveDelete(server.db.collection('otpChallenges'));
  await queueReportOffline(phone);
  await clearOtpChallenges();
  const otherPhone = await launchSignedInPhone(citizen);
  await otherPhone.press('Perfil');
  await otherPhone.press('Salir de todos los equipos');
  await otherPhone.press('Sí, salir de todos');
  await otherPhone.findText(/Tu sesión se cerró/);

  await phone.restartApp();
  await phone.goOnline();
  await phone.findText(/Tu sesión se cerró/);
  const { minAuthTimeSeconds } = await server.getDocument(`accounts/${citizen.uid}`);
  await waitFor(() => expect(Date.now() / 1000).toBeGreaterThan(minAuthTimeSeconds));
  await clearOtpChallenges();
  await signIn(phone, citizen);

  expect(await phone.findText('Enviado')).toBeOnTheScreen();
});

describe('a suspended user', () => {
  test('has the queued report sent on reactivation', async () => {
    await queueReportOffline(phone);
    await callAsAdmin('suspendAccount');
    await phone.goOnline();
    await phone.findText('Tu cuenta está suspendida');

    await callAsAdmin('reactivateAccount');

    await phone.findText('Enviado');
    expect(await server.listDocuments('reports')).toMatchObject([WATER_REPORT]);
  });

  test("appeals and reads the admin's reply", async () => {
    await callAsAdmin('suspendAccount');
    await phone.press('Pedir una revisión');
    await phone.type('¿Por qué debemos reactivar tu cuenta?', 'Me robaron el teléfono.');
    await phone.press('Enviar solicitud');
    await phone.findText(/Verás la respuesta aquí/);

    await callAsAdmin('rejectAppeal', { note: 'Hay más denuncias.' });

    expect(await phone.findText(/Hay más denuncias/)).toBeOnTheScreen();
  });

  test('is not offered another card for a declined order', async () => {
    const { product } = await seedShop(server, LAPTOP_FIELDS);
    const items = [{ productId: product.id, qty: 1 }];
    const order = await placeOrder(server, citizen, { items, cardBehaviour: 'declined' });
    await callAsAdmin('suspendAccount');

    await phone.press('Mis pedidos y cuotas');
    await phone.press(new RegExp(order.number));

    await phone.findText('Tiempo para pagar');
    expect(phone.screen.queryByText('Pagar con otra tarjeta')).toBeNull();
  });

  test('pays an instalment', async () => {
    const { product } = await seedShop(server, LAPTOP_FIELDS);
    const items = [{ productId: product.id, qty: 1 }];
    await placeOrder(server, citizen, { items, financing: FINANCING });
    await callAsAdmin('suspendAccount');
    await phone.findText('Tu cuenta está suspendida');

    await phone.press(/^Cuota 1 de 6/);
    await phone.press(/^Pagar/);
    await payWithNewCard(phone);

    expect(await phone.findText('Llevas 1 de 6 cuotas')).toBeOnTheScreen();
  });
});

test('a user whose cédula is released is asked for their data again', async () => {
  await callAsAdmin('releaseNationalId', { nationalId: NATIONAL_ID });
  expect(await phone.findText(/La cédula que tenías registrada/)).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function openDeletionScreen() {
    await phone.press('Perfil');
    await phone.press('Eliminar mi cuenta');
    await phone.findText('Qué pasa con tus datos');
  }

  test('on another phone ends the open session', async () => {
    await server.call('deleteAccount', citizen, { forfeitedUsdCents: 0 });
    expect(await phone.findText(/Eliminamos tu cuenta/)).toBeOnTheScreen();
  });

  test('is not offered while an order is open, and says why', async () => {
    await server.db.doc('orders/order').set({ userId: citizen.uid, isOpen: true });
    await openDeletionScreen();

    expect(await phone.findText('Tienes un pedido en curso')).toBeOnTheScreen();
    expect(phone.screen.getByRole('button', { name: 'Eliminar mi cuenta' })).toBeDisabled();
  });

  test('warns about the wallet, and then leaves nothing of the user on the phone', async () => {
    await server.db
      .doc(`wallets/${citizen.uid}`)
      .set({ userId: citizen.uid, balanceUsdCents: 1850, points: 1240 });
    await fillWaterReport(phone);
    await waitUntilStored(WATER_REPORT.address);
    await phone.press('Volver');
    await openDeletionScreen();
    await phone.findText(/Perderás \$18,50 y 1\.240 puntos/);

    await phone.press('Eliminar mi cuenta');
    await phone.press('Sí, eliminarla para siempre');

    await phone.findText(/Eliminamos tu cuenta/);
    await waitFor(async () => expect(await readStorageText()).not.toContain(citizen.uid));
  });
});
