import { HOUR_MS } from '@mapire/domain/time';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { createFakeCardTokenizer } from '../../dev/fakes/cardTokenizer';
import { TEST_CARD_NUMBERS, TEST_TOPUP_NUMBERS } from '../../dev/fakes/testNumbers';
import { setUpApp } from '../support/app';
import { fillCardForm, payWithNewCard } from '../support/cardForm';
import { buildCardChoice, getNetChargedVesCents } from '../support/money';
import { dropReplies, stallRequests } from '../support/phone/network';
import { buildTopupRequest, seedServicePayer, TOPUP } from '../support/servicePayments';
import { openTopupSheet } from '../support/topupForm';

const { server, launchSignedInPhone } = setUpApp();

let citizen;
let cardTokenizer;
let phone;
beforeEach(async () => {
  citizen = await seedServicePayer(server);
  cardTokenizer = createFakeCardTokenizer();
  phone = await launchSignedInPhone(citizen, { cardTokenizer });
});

async function openCardForm() {
  await openTopupSheet(phone);
  await phone.press('Tarjeta');
}

async function findSavedRequestsEntry() {
  const entries = await phone.storage.multiGet(await phone.storage.getAllKeys());
  return entries.find(([key]) => key.endsWith('paymentRequests'));
}

test('sends the card number to no server and no storage', async () => {
  const requestBodies = [];
  phone.network.intercept(({ body, forwardRequest }) => {
    requestBodies.push(body);
    return forwardRequest();
  });
  await openCardForm();
  await phone.press('Guardar esta tarjeta');
  await payWithNewCard(phone);
  await phone.findText('Recarga lista');

  const storedEntries = await phone.storage.multiGet(await phone.storage.getAllKeys());
  const outputText = String([requestBodies, storedEntries]).replaceAll(' ', '');
  expect(outputText).toContain('"last4":"4242"');
  expect(outputText).not.toContain(TEST_CARD_NUMBERS.approved);
});

test('accepts another card after a decline', async () => {
  await openCardForm();
  await payWithNewCard(phone, 'declined');
  await phone.findText(/Tu banco rechazó la tarjeta/);
  await payWithNewCard(phone);
  await phone.findText('Recarga lista');
  expect(await getNetChargedVesCents(server)).toBe(TOPUP.vesCents);
});

test('charges once for a double tap', async () => {
  await openCardForm();
  await fillCardForm(phone);
  const confirmButton = await phone.findLabel('Confirmar pago');
  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await phone.findText('Recarga lista');
  expect(await server.listDocuments('payments')).toHaveLength(1);
});

test('pays for the confirmed number when the form changes during tokenisation', async () => {
  const { tokenize } = cardTokenizer;
  let finishTokenizing;
  cardTokenizer.tokenize = (card) =>
    new Promise((resolve) => (finishTokenizing = () => resolve(tokenize(card))));
  await openCardForm();
  await payWithNewCard(phone);
  await waitFor(() => expect(finishTokenizing).toBeDefined());

  await phone.press('Cerrar');
  await phone.type('Número', '0412-555 09 09');
  finishTokenizing();

  await phone.findText('Recarga lista');
  expect(await server.listDocuments('payments')).toMatchObject([
    { details: { accountNumber: TEST_TOPUP_NUMBERS.confirmed } },
  ]);
});

test('deletes a saved card', async () => {
  const paymentChoice = { ...buildCardChoice(TOPUP.vesCents), shouldSaveCard: true };
  await server.call('sendTopup', citizen, buildTopupRequest({ paymentChoice }));
  await openCardForm();
  await phone.press('Quitar Visa •••• 4242');
  await phone.press('Quitar tarjeta');
  await phone.findLabel('Número de la tarjeta');
  expect(await server.listDocuments('savedCards')).toEqual([]);
});

test('cannot be confirmed offline', async () => {
  await openTopupSheet(phone);
  await phone.goOffline();
  expect(await phone.findLabel('Confirmar pago')).toBeDisabled();
});

test('sends nothing when the request ID cannot be saved', async () => {
  await openTopupSheet(phone);
  phone.storage.exhaustCapacity();
  await phone.press('Confirmar pago');
  await phone.findText(/No pudimos guardar en tu teléfono/);
  expect(await server.listDocuments('payments')).toEqual([]);
});

test('pays once when the reply is lost and the app restarts', async () => {
  await openTopupSheet(phone);
  phone.network.intercept(dropReplies('sendTopup'));
  await phone.press('Confirmar pago');
  await phone.findText(/Estamos confirmando tu pago/);
  await phone.killApp();
  phone.network.intercept(null);
  phone.launchApp();

  await phone.press('Recargas');

  await phone.findText(/^Este es tu pago anterior/);
  await phone.findText('Recarga lista');
  expect(await server.listDocuments('payments')).toHaveLength(1);
});

test('does not pay an hour later for a request that never arrived', async () => {
  await openTopupSheet(phone);
  phone.network.intercept(stallRequests('sendTopup'));
  await phone.press('Confirmar pago');
  await waitFor(async () => expect(await findSavedRequestsEntry()).toBeDefined());
  await phone.killApp();
  const [key, json] = await findSavedRequestsEntry();
  const agedJson = json.replace(/"createdAt":\d+/, `"createdAt":${Date.now() - HOUR_MS}`);
  await phone.storage.setItem(key, agedJson);
  phone.network.intercept(null);
  phone.launchApp();

  await phone.press('Recargas');

  await phone.findText(/no llegó a enviarse/);
  expect(await server.listDocuments('payments')).toEqual([]);
});
