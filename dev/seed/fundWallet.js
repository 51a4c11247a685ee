import { randomUUID } from 'node:crypto';
import { openWallet } from '@mapire/functions/src/wallet/wallet.js';

/** Credits cashback through the wallet module, without the order that would have earned it. */
export function fundWallet(server, user, { balanceUsdCents = 0, points = 0, now }) {
  return server.db.runTransaction(async (transaction) => {
    const wallet = await openWallet(transaction, server.buildContext({ now }), user.uid);
    wallet.addEntry({
      id: randomUUID(),
      type: 'cashback',
      refId: null,
      title: 'Cashback',
      subtitle: 'Compras anteriores',
      deepLink: '/orders',
      amountUsdCents: balanceUsdCents,
      pointsDelta: points,
    });
  });
}
