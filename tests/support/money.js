import { EMPTY_WALLET } from '@mapire/domain/wallet';

export { buildCardChoice } from '../../dev/fakes/cardTokenizer.js';
export { fundWallet } from '../../dev/seed/fundWallet.js';
export { seedRate } from '../../dev/seed/rates.js';

function sumField(items, fieldName) {
  return items.reduce((total, item) => total + item[fieldName], 0);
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
