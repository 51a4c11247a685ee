import { randomUUID } from 'node:crypto';
import { calculateWalletDebit } from '@mapire/domain/money';
import { getRecipientId } from '@mapire/domain/payments';
import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { detectOperator } from '@mapire/domain/topups';
import { requireCurrentRate } from '@mapire/functions/src/rates/currentRate.js';
import { buildCardChoice } from '../fakes/cardTokenizer.js';
import { TEST_CONTRACT_NUMBERS, TEST_TOPUP_NUMBERS } from '../fakes/testNumbers.js';
import { BILLERS, TOPUP_AMOUNTS_BY_OPERATOR } from './servicePaymentData.js';

const WATER_CONTRACT = { billerId: 'hidrocapital', contractNumber: '70412260' };

async function seedBillersAndTopupAmounts(server, catalogueAdmin) {
  const saveAsStaff = (name, input) =>
    server.call(name, catalogueAdmin, { ...input, expectedRevision: 0, requestId: randomUUID() });
  await Promise.all([
    ...BILLERS.map((biller) => saveAsStaff('saveBiller', biller)),
    ...Object.entries(TOPUP_AMOUNTS_BY_OPERATOR).map(([operatorId, amountsVesCents]) =>
      saveAsStaff('saveTopupAmounts', { operatorId, amountsVesCents }),
    ),
  ]);
}

function seedRecipients(server, { citizen, neighbour }) {
  const recipients = [
    ['topup', 'Mamá', 'digitel', TEST_TOPUP_NUMBERS.confirmed],
    ['topup', 'Luis', 'movistar', neighbour.contact],
    ['bill', 'Luz de la casa', 'corpoelec', TEST_CONTRACT_NUMBERS.confirmed],
    ['bill', 'Agua de mamá', WATER_CONTRACT.billerId, WATER_CONTRACT.contractNumber],
  ];
  return Promise.all(
    recipients.map(([kind, nickname, providerId, accountNumber]) => {
      const recipient = { userId: citizen.uid, kind, nickname, providerId, accountNumber };
      return server.db.doc(`savedRecipients/${getRecipientId(recipient)}`).set(recipient);
    }),
  );
}

/** The wallet payments spend the cashback of the seeded orders. */
async function seedPaymentHistory(server, { citizen, neighbour }) {
  async function payService(functionName, method, ageMs, input) {
    const now = Date.now() - ageMs;
    const usdToVes = await requireCurrentRate(server.buildContext({ now }));
    const paymentChoice =
      method === 'wallet'
        ? { method, amountUsdCents: calculateWalletDebit(input.amountVesCents, usdToVes) }
        : { ...buildCardChoice(input.amountVesCents), shouldSaveCard: true };
    const request = { ...input, paymentChoice, requestId: randomUUID() };
    await server.call(functionName, citizen, request, { now });
  }

  const sendTopup = (method, ageMs, phoneNumber, amountVesCents) =>
    payService('sendTopup', method, ageMs, {
      phoneNumber,
      operatorId: detectOperator(phoneNumber),
      amountVesCents,
    });

  await sendTopup('card', 9 * DAY_MS, neighbour.contact, 100_000);
  await sendTopup('card', 4 * DAY_MS, TEST_TOPUP_NUMBERS.failed, 300_000);
  const { amountVesCents } = await server.call('getBill', citizen, WATER_CONTRACT);
  await payService('payBill', 'wallet', 3 * DAY_MS, { ...WATER_CONTRACT, amountVesCents });
  await sendTopup('wallet', HOUR_MS, TEST_TOPUP_NUMBERS.confirmed, 200_000);
}

export async function seedServicePayments(server, users) {
  await seedBillersAndTopupAmounts(server, users.catalogueAdmin);
  await seedRecipients(server, users);
  await seedPaymentHistory(server, users);
}
