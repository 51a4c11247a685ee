import { getTokenBehaviour } from './cardTokenizer.js';
import { createLedger } from './ledger.js';

const DECLINE_REASONS = { declined: 'card_declined', insufficientFunds: 'card_insufficient_funds' };

export function createFakePaymentGateway(db) {
  const charges = createLedger(db, 'fakeCharges');
  const refunds = createLedger(db, 'fakeRefunds');

  return {
    charge(request) {
      const behaviour = getTokenBehaviour(request.cardToken);
      const declineReason = DECLINE_REASONS[behaviour];
      const outcome = declineReason
        ? { status: 'declined', declineReason }
        : { status: 'approved' };
      return charges.recordOperation(request, outcome, behaviour);
    },
    getCharge: charges.getOutcome,
    async refund(request) {
      const [charge] = await charges.listOperations('outcome.reference', request.chargeReference);
      if (charge?.outcome.status !== 'approved' || request.amountVesCents > charge.amountVesCents) {
        return { status: 'declined' };
      }
      const isFirstRequestLost = getTokenBehaviour(charge.cardToken) === 'refundTimeout';
      return refunds.recordOperation(
        { ...request, userId: charge.userId },
        { status: 'approved' },
        isFirstRequestLost ? 'timeout' : 'approved',
      );
    },
    listCharges: () => charges.listOperations('outcome.status', 'approved'),
    listRefunds: () => refunds.listOperations('outcome.status', 'approved'),
  };
}
