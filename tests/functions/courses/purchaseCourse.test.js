import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mapire/domain/time';
import { enrolUser, getEnrolment, saveCourse } from '../../support/content.js';
import {
  buildCardChoice,
  buildWalletChoice,
  fundWallet,
  getNetChargedVesCents,
  getVerifiedWallet,
  seedRate,
} from '../../support/money.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

const PRICE_USD_CENTS = 300;
const PRICE_VES_CENTS = 12_000;

let citizen;
let editor;

beforeEach(async () => {
  [citizen, editor] = await Promise.all([
    createCitizen(server),
    createStaff(server, 'content_admin'),
  ]);
  await seedRate(server, '40.00');
  await saveCourse(server, editor, { priceUsdCents: PRICE_USD_CENTS });
});

function purchaseCourse(paymentChoice, requestId = randomUUID()) {
  return server.call('purchaseCourse', citizen, { requestId, courseId: 'baking', paymentChoice });
}

const payByCard = (behaviour, requestId) =>
  purchaseCourse(buildCardChoice(PRICE_VES_CENTS, behaviour), requestId);
const payByWallet = () => purchaseCourse(buildWalletChoice(PRICE_USD_CENTS));
const reconcilePayments = () =>
  server.runJob('reconcilePayments', { now: Date.now() + 10 * MINUTE_MS });

test('an approved card is charged in bolívares and enrols the user', async () => {
  const { paymentId } = await payByCard('approved');
  expect(await getEnrolment(server, citizen)).toMatchObject({ paymentId, status: 'active' });
  expect(await getNetChargedVesCents(server)).toBe(PRICE_VES_CENTS);
});

test('a wallet is debited in dollars and enrols the user', async () => {
  await fundWallet(server, citizen, { balanceUsdCents: 1000 });
  const { paymentId } = await payByWallet();
  expect(await getEnrolment(server, citizen)).toMatchObject({ paymentId });
  expect((await getVerifiedWallet(server, citizen)).balanceUsdCents).toBe(700);
});

test('refuses a wallet that is one cent short', async () => {
  await fundWallet(server, citizen, { balanceUsdCents: PRICE_USD_CENTS - 1 });
  await expect(payByWallet()).toBeRefusedWith('wallet_balance_insufficient');
});

test.each(['declined', 'timeout', 'lostReply'])('outcome %s enrols nobody', async (behaviour) => {
  await payByCard(behaviour);
  expect(await getEnrolment(server, citizen)).toBeNull();
});

test('accepts another card after a decline', async () => {
  await payByCard('declined');
  expect((await payByCard('approved')).payment.status).toBe('approved');
});

test.each(['timeout', 'lostReply'])('reconciling %s enrols for one charge', async (behaviour) => {
  const { paymentId } = await payByCard(behaviour);
  await reconcilePayments();
  expect(await getEnrolment(server, citizen)).toMatchObject({ paymentId });
  expect(await getNetChargedVesCents(server)).toBe(PRICE_VES_CENTS);
});

test('a late approval sends a push that opens the course', async () => {
  await payByCard('timeout');
  await reconcilePayments();
  expect(server.providers.pushGateway.listMessages(citizen.uid)).toMatchObject([
    { title: 'Pago confirmado', deepLink: '/courses/baking' },
  ]);
});

test('refuses a second attempt while the first is pending', async () => {
  await payByCard('timeout');
  await expect(payByCard('approved')).toBeRefusedWith('payment_pending');
});

test('refuses a second purchase', async () => {
  await payByCard('approved');
  await expect(payByCard('approved')).toBeRefusedWith('course_already_enrolled');
});

test('a repeated request returns the first payment', async () => {
  const { paymentId } = await payByCard('approved', 'request');
  expect(await payByCard('approved', 'request')).toMatchObject({ paymentId });
});

test('two purchases at once make one charge', async () => {
  await Promise.allSettled([payByCard('approved'), payByCard('approved')]);
  expect(await server.providers.paymentGateway.listCharges()).toHaveLength(1);
});

test('refunds an approval that arrives after the user enrolled for free', async () => {
  const { paymentId } = await payByCard('lostReply');
  await saveCourse(server, editor, { priceUsdCents: 0 });
  await enrolUser(server, citizen, 'baking');
  await reconcilePayments();
  expect((await server.getDocument(`payments/${paymentId}`)).status).toBe('refunded');
  expect(await getNetChargedVesCents(server)).toBe(0);
});

test.each([
  [{ priceUsdCents: 400 }, 'price_changed'],
  [{ priceUsdCents: 0 }, 'course_is_free'],
  [{ priceUsdCents: PRICE_USD_CENTS, isPublished: false }, 'course_not_found'],
])('after the course changes to %j, refuses with %s', async (changes, expectedReason) => {
  await saveCourse(server, editor, changes);
  await expect(payByCard('approved')).toBeRefusedWith(expectedReason);
});
