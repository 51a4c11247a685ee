import { randomUUID } from 'node:crypto';
import { EMPTY_WALLET } from '@mapire/domain/wallet';

export { buildCardChoice } from '../../dev/fakes/cardTokenizer.js';
export { seedRate } from '../../dev/seed/rates.js';

function sumField(items, fieldName) {
  return items.reduce((total, item) => total + item[fieldName], 0);
}

/** Credits cashback through the wallet module, without the order that would have earned it. */
export function fundWallet(server, user, { balanceUsdCents = 0, points = 0, now }) {
  const entry = {
    id: randomUUID(),
    type: 'cashback',
    refId: null,
    title: 'Cashback',
    subtitle: 'Compras anteriores',
    deepLink: '/orders',
    amountUsdCents: balanceUsdCents,
    pointsDelta: points,
  };
  return server.addWalletEntry(user, entry, { now });
}

export function buildWalletChoice(amountUsdCents) {
  return { method: 'wallet', amountUsdCents };
}

export async function listWalletEntries(server, user) {
  return (await server.listDocuments('walletTxns')).filter(({ userId }) => userId === user.uid);
}

/** Returns `{ balanceUsdCents, points }`, after asserting that both equal the sum of the entries. */
export async function getVerifiedWallet(server, user) {
  const { balanceUsdCents, points } =
    (await server.getDocument(`wallets/${user.uid}`)) ?? EMPTY_WALLET;
  const entries = await listWalletEntries(server, user);
  expect({ balanceUsdCents, points }).toEqual({
    balanceUsdCents: sumField(entries, 'amountUsdCents'),
    points: sumField(entries, 'pointsDelta'),
  });
  return { balanceUsdCents, points };
}

/** Returns what the fake gateway has charged to all cards, less what it has refunded. */
export async function getNetChargedVesCents({ providers: { paymentGateway } }) {
  return (
    sumField(await paymentGateway.listCharges(), 'amountVesCents') -
    sumField(await paymentGateway.listRefunds(), 'amountVesCents')
  );
}
