import { randomUUID } from 'node:crypto';
import { buildSortName } from '@mapire/domain/text';
import { TEST_CONTRACT_NUMBERS, TEST_TOPUP_NUMBERS } from '../../dev/fakes/testNumbers.js';
import { BILLERS, TOPUP_AMOUNTS_BY_OPERATOR } from '../../dev/seed/servicePaymentData.js';
import { buildCardChoice, fundWallet, seedRate } from './money.js';
import { createCitizen } from './users.js';

export const USD_TO_VES = '950.7704';
export const INITIAL_BALANCE_USD_CENTS = 1000;
export const BILL_VES_CENTS = 608_493;

// At USD_TO_VES it is $2.1035…, so its debit and its credit differ by one cent.
export const TOPUP = { vesCents: 200_000, debitUsdCents: 211, creditUsdCents: 210 };

export function seedBiller(server, { billerId, ...biller }) {
  return server.db
    .doc(`billers/${billerId}`)
    .set({ ...biller, sortName: buildSortName(biller.name), revision: 1 });
}

/** Seeds the rate, Corpoelec and the top-up amounts, and returns a citizen with a funded wallet. */
export async function seedServicePayer(server, balanceUsdCents = INITIAL_BALANCE_USD_CENTS) {
  const [citizen] = await Promise.all([
    createCitizen(server),
    seedRate(server, USD_TO_VES),
    seedBiller(server, BILLERS[0]),
    ...Object.entries(TOPUP_AMOUNTS_BY_OPERATOR).map(([operatorId, amountsVesCents]) =>
      server.db.doc(`topupOperators/${operatorId}`).set({ amountsVesCents }),
    ),
  ]);
  if (balanceUsdCents > 0) await fundWallet(server, citizen, { balanceUsdCents });
  return citizen;
}

export function buildTopupRequest(overrides) {
  return {
    requestId: randomUUID(),
    phoneNumber: TEST_TOPUP_NUMBERS.confirmed,
    operatorId: 'digitel',
    amountVesCents: TOPUP.vesCents,
    paymentChoice: buildCardChoice(TOPUP.vesCents),
    ...overrides,
  };
}

export function buildBillRequest(overrides) {
  return {
    requestId: randomUUID(),
    billerId: 'corpoelec',
    contractNumber: TEST_CONTRACT_NUMBERS.confirmed,
    amountVesCents: BILL_VES_CENTS,
    paymentChoice: buildCardChoice(overrides?.amountVesCents ?? BILL_VES_CENTS),
    ...overrides,
  };
}
