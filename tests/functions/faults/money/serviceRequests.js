import { getEnrolmentId } from '@mapire/domain/courses';
import { calculateWalletCredit, calculateWalletDebit, convertUsdToVes } from '@mapire/domain/money';
import fc from 'fast-check';
import { TEST_CONTRACT_NUMBERS, TEST_TOPUP_NUMBERS } from '../../../../dev/fakes/testNumbers.js';
import { BILL_VES_CENTS, TOPUP } from '../../../support/servicePayments.js';
import {
  addPayment,
  buildPaymentChoice,
  getPaymentRefusals,
  sourceArbitrary,
} from './paymentModel.js';
import { COURSE_IDS, COURSE_PRICE_USD_CENTS, customerIndexArbitrary } from './seedModel.js';

// The fake biller derives each debt from the last four digits.
const DEBT_VES_CENTS_BY_CONTRACT = {
  [TEST_CONTRACT_NUMBERS.confirmed]: BILL_VES_CENTS,
  [TEST_CONTRACT_NUMBERS.failed]: 295_193,
  200002754821: BILL_VES_CENTS,
  300002754821: BILL_VES_CENTS,
};

const PAYER_PARAMETERS = { customerIndex: customerIndexArbitrary, source: sourceArbitrary };

/** A top-up or a bill payment. When the vendor fails it, the wallet receives the refund. */
function buildServiceRequest(model, { customerIndex, source }, service) {
  const { input, lockKey, refusals, isFailed, onConfirmed } = service;
  const customer = model.customers[customerIndex];
  const { amountVesCents } = input;
  const amountUsdCents = calculateWalletDebit(amountVesCents, model.usdToVes);
  const payment = { customer, lockKey, source, amountUsdCents, amountVesCents };

  function refundToWallet({ method, rateUsed }) {
    customer.balanceUsdCents +=
      method === 'wallet' ? amountUsdCents : calculateWalletCredit(amountVesCents, rateUsed);
  }

  return {
    user: customer,
    input: { ...input, paymentChoice: buildPaymentChoice(payment) },
    refusals: { ...refusals, ...getPaymentRefusals(model, payment) },
    updateModel: () =>
      addPayment(model, payment, { onFulfilled: isFailed ? refundToWallet : onConfirmed }),
  };
}

const sendTopup = {
  weight: 5,
  parameters: {
    ...PAYER_PARAMETERS,
    phoneNumber: fc.constantFrom(TEST_TOPUP_NUMBERS.confirmed, TEST_TOPUP_NUMBERS.failed),
  },
  buildRequest: (model, { phoneNumber, ...payer }) =>
    buildServiceRequest(model, payer, {
      input: { phoneNumber, operatorId: 'digitel', amountVesCents: TOPUP.vesCents },
      lockKey: `${payer.customerIndex}:${phoneNumber}`,
      isFailed: phoneNumber === TEST_TOPUP_NUMBERS.failed,
      onConfirmed: () => model.toppedUpNumbers.push(phoneNumber),
    }),
};

const payBill = {
  weight: 3,
  parameters: {
    ...PAYER_PARAMETERS,
    contractNumber: fc.constantFrom(...Object.keys(DEBT_VES_CENTS_BY_CONTRACT)),
  },
  buildRequest: (model, { contractNumber, ...payer }) =>
    buildServiceRequest(model, payer, {
      input: {
        billerId: 'corpoelec',
        contractNumber,
        amountVesCents: DEBT_VES_CENTS_BY_CONTRACT[contractNumber],
      },
      lockKey: contractNumber,
      refusals: { bill_already_paid: model.paidContractNumbers.includes(contractNumber) },
      isFailed: contractNumber === TEST_CONTRACT_NUMBERS.failed,
      onConfirmed: () => model.paidContractNumbers.push(contractNumber),
    }),
};

const purchaseCourse = {
  weight: 2,
  parameters: { ...PAYER_PARAMETERS, courseId: fc.constantFrom(...COURSE_IDS) },
  buildRequest(model, { customerIndex, source, courseId }) {
    const customer = model.customers[customerIndex];
    const enrolmentId = getEnrolmentId(customer.uid, courseId);
    const payment = {
      customer,
      lockKey: enrolmentId,
      source,
      amountUsdCents: COURSE_PRICE_USD_CENTS,
      amountVesCents: convertUsdToVes(COURSE_PRICE_USD_CENTS, model.usdToVes),
    };
    return {
      user: customer,
      input: { courseId, paymentChoice: buildPaymentChoice(payment) },
      refusals: {
        ...getPaymentRefusals(model, payment),
        course_already_enrolled: model.enrolmentIds.includes(enrolmentId),
      },
      updateModel: () =>
        addPayment(model, payment, { onApproved: () => model.enrolmentIds.push(enrolmentId) }),
    };
  },
};

export const SERVICE_REQUESTS = { sendTopup, payBill, purchaseCourse };
