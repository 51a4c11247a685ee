import { createIfAbsent, createLedger } from './ledger.js';
import { findBehaviour, TEST_CONTRACT_NUMBERS } from './testNumbers.js';

const HOLDER_NAMES = ['María Rodríguez', 'Carmen Rodríguez', 'Luis Paredes'];
const BASE_CHARGE_VES_CENTS = 295_128;
const UNIT_PRICE_VES_CENTS = 65;
const LATE_FEE_VES_CENTS = 41_250;

/** A BillProvider that derives each contract's holder and debt from its last four digits. */
export function createFakeBillProvider(db) {
  const payments = createLedger(db, 'fakeBillPayments');

  async function getPaidVesCents({ billerId, contractNumber }) {
    const operations = await payments.listOperations('contractNumber', contractNumber);
    return operations
      .filter((operation) => operation.billerId === billerId)
      .filter(({ outcome }) => outcome.status === 'confirmed')
      .reduce((total, { amountVesCents }) => total + amountVesCents, 0);
  }

  async function getLateFeeVesCents({ billerId, contractNumber }) {
    const lookupRef = db.doc(`fakeBillLookups/${billerId}_${contractNumber}`);
    const isFirstLookup = await createIfAbsent(lookupRef);
    return isFirstLookup ? 0 : LATE_FEE_VES_CENTS;
  }

  return {
    async getBill(contract) {
      const behaviour = findBehaviour(TEST_CONTRACT_NUMBERS, contract.contractNumber);
      if (behaviour === 'unreachable') throw new Error(`biller ${contract.billerId} timed out`);
      if (behaviour === 'unknown') return { status: 'not_found' };

      const unitCount = Number(contract.contractNumber.replace(/\D/g, '').slice(-4));
      const bill = { status: 'found', holderName: HOLDER_NAMES[unitCount % HOLDER_NAMES.length] };
      if (behaviour === 'nothingOwed') return { ...bill, amountVesCents: 0 };

      const lateFeeVesCents =
        behaviour === 'amountChanges' ? await getLateFeeVesCents(contract) : 0;
      const billedVesCents =
        BASE_CHARGE_VES_CENTS + unitCount * UNIT_PRICE_VES_CENTS + lateFeeVesCents;
      const paidVesCents = await getPaidVesCents(contract);
      return { ...bill, amountVesCents: Math.max(0, billedVesCents - paidVesCents) };
    },
    payBill(request) {
      const behaviour = findBehaviour(TEST_CONTRACT_NUMBERS, request.contractNumber);
      const status = behaviour === 'failed' ? 'failed' : 'confirmed';
      return payments.recordOperation(request, { status }, behaviour);
    },
    getBillPayment: payments.getOutcome,
    listBillPayments: () => payments.listOperations('outcome.status', 'confirmed'),
  };
}
