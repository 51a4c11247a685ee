import fc from 'fast-check';
import { buildCardChoice, buildWalletChoice } from '../../../support/money.js';

// A payment source is "wallet" or the behaviour of a test card.
export const cardSourceArbitrary = fc.constantFrom('approved', 'approved', 'declined');
export const sourceArbitrary = fc.oneof(cardSourceArbitrary, fc.constantFrom('wallet', 'approved'));

export function buildPaymentChoice({ source, amountUsdCents, amountVesCents }) {
  return source === 'wallet'
    ? buildWalletChoice(amountUsdCents)
    : buildCardChoice(amountVesCents, source);
}

export function hasPendingPayment(model, lockKey) {
  return model.payments.some((payment) => payment.lockKey === lockKey && payment.steps.length > 0);
}

/** Returns whether each refusal that all paying functions share applies to `payment`. */
export function getPaymentRefusals(model, { customer, lockKey, source, amountUsdCents }) {
  return {
    payment_pending: hasPendingPayment(model, lockKey),
    wallet_balance_insufficient: source === 'wallet' && amountUsdCents > customer.balanceUsdCents,
  };
}

/** Adds a pending payment. `onApproved` and `onFulfilled` run when their step settles. */
export function addPayment(model, payment, { onApproved, onFulfilled }) {
  const { customer, lockKey, source, amountUsdCents, amountVesCents } = payment;
  const method = source === 'wallet' ? 'wallet' : 'card';
  const isApproved = source !== 'declined';
  const summary = { method, amountUsdCents, amountVesCents, rateUsed: model.usdToVes };

  if (method === 'wallet') customer.balanceUsdCents -= amountUsdCents;
  else if (isApproved) customer.chargedVesCents += amountVesCents;

  const steps = [{ name: method, settle: () => isApproved && onApproved?.(summary) }];
  if (isApproved && onFulfilled) steps.push({ name: 'fulfil', settle: () => onFulfilled(summary) });
  model.payments.push({ lockKey, steps });
  return model.payments.at(-1);
}

export function settlePayment({ steps }, { blockedSteps }) {
  while (steps.length > 0 && !blockedSteps.includes(steps[0].name)) steps.shift().settle();
}
