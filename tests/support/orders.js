import { randomUUID } from 'node:crypto';
import {
  buildOrderInput,
  changeOrderStatus,
  payInstalment,
  placeOrder,
} from '../../dev/seed/placeOrder.js';
import { seedProduct } from './catalogue.js';
import { getNetChargedVesCents, getVerifiedWallet, seedRate } from './money.js';
import { createCitizen, createStaff } from './users.js';

export const LAPTOP_FIELDS = {
  name: 'Laptop',
  priceUsdCents: 30000,
  cashbackPct: 5,
  pointsEarned: 300,
  financingEligible: true,
};

/** $90 down and six instalments of $35, for a product with LAPTOP_FIELDS. */
export const FINANCING = { downPaymentUsdCents: 9000, instalmentCount: 6 };

/**
 * Seeds a rate of 40.00, a citizen, a catalogue admin and a product (by default $10, with a stock
 * of 10). Returns them with the operations on that citizen's orders of one unit of that product.
 */
export async function seedShop(server, productOverrides) {
  const [citizen, staff, product] = await Promise.all([
    createCitizen(server),
    createStaff(server, 'catalogue_admin'),
    seedProduct(server, productOverrides),
    seedRate(server, '40.00'),
  ]);
  const items = [{ productId: product.id, qty: 1 }];

  return {
    citizen,
    staff,
    product,
    buildOrderInput: (options) => buildOrderInput(server, { items, ...options }),
    placeOrder: (options) => placeOrder(server, citizen, { items, ...options }),
    payInstalment: ({ id }, options) => payInstalment(server, citizen, id, options),
    cancelOrder: ({ id }) => server.call('cancelOrder', citizen, { orderId: id }),
    changeStatus: ({ id }, status) => changeOrderStatus(server, staff, id, { status }),
    refundOrder: ({ id }, requestId = randomUUID()) =>
      server.call('refundOrder', staff, { requestId, orderId: id, note: 'Llegó dañado.' }),
    getOrder: ({ id }) => server.getDocument(`orders/${id}`),
    listInstalments: ({ id }) => server.listDocuments(`orders/${id}/instalments`),
    listPushes: () => server.providers.pushGateway.listMessages(citizen.uid),
    /** Returns everything that an order can take and give back. */
    async getBalances() {
      const [wallet, { stock }, chargedVesCents] = await Promise.all([
        getVerifiedWallet(server, citizen),
        server.getDocument(`products/${product.id}`),
        getNetChargedVesCents(server),
      ]);
      return { ...wallet, stock, chargedVesCents };
    },
  };
}
