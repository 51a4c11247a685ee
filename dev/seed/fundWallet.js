import { randomUUID } from 'node:crypto';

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
