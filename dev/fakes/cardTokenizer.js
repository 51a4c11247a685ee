import { findBehaviour, TEST_CARD_NUMBERS } from './testNumbers.js';

// The token carries the behaviour, because the fake gateway runs in another process.
function createToken(cardNumber) {
  const behaviour = findBehaviour(TEST_CARD_NUMBERS, cardNumber) ?? 'approved';
  return `token_${behaviour}_${cardNumber.slice(-4)}`;
}

export function getTokenBehaviour(token) {
  return token.split('_')[1];
}

export function createFakeCardTokenizer() {
  return { tokenize: async ({ number }) => createToken(number) };
}

/** Returns the `paymentChoice` of a test card. `behaviour` is a key of TEST_CARD_NUMBERS. */
export function buildCardChoice(amountVesCents, behaviour = 'approved') {
  const number = TEST_CARD_NUMBERS[behaviour];
  const card = {
    token: createToken(number),
    brand: 'visa',
    last4: number.slice(-4),
    type: 'credit',
    origin: 'international',
  };
  return { method: 'card', amountVesCents, card, shouldSaveCard: false };
}
