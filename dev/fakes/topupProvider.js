import { createLedger } from './ledger.js';
import { findBehaviour, TEST_TOPUP_NUMBERS } from './testNumbers.js';

export function createFakeTopupProvider(db) {
  const topups = createLedger(db, 'fakeTopups');

  return {
    sendTopup(request) {
      const behaviour = findBehaviour(TEST_TOPUP_NUMBERS, request.phoneNumber);
      const status = behaviour === 'failed' ? 'failed' : 'confirmed';
      return topups.recordOperation(request, { status }, behaviour);
    },
    getTopup: topups.getOutcome,
    listTopups: () => topups.listOperations('outcome.status', 'confirmed'),
  };
}
