import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import { DAY_MS } from '@mapire/domain/time';
import { seedDiscountCode, seedProduct, seedStadiumMerchant } from '../../support/catalogue.js';
import { buildWalletChoice, fundWallet, listWalletEntries, seedRate } from '../../support/money.js';
import { seedShop } from '../../support/orders.js';
import { setUpServer } from '../../support/server.js';

const server = setUpServer();

const INITIAL_BALANCES = { balanceUsdCents: 0, points: 0, stock: 10, chargedVesCents: 0 };
const STADIUM_CHOICES = {
  fulfilment: 'stadium',
  stadiumSeat: { sector: 'a3', row: '4', seat: '13' },
};

let shop;
beforeEach(async () => {
  shop = await seedShop(server);
});

const callPlaceOrder = (input, overrides) =>
  server.call('placeOrder', shop.citizen, input, overrides);
const updateProduct = (changes) => server.db.doc(`products/${shop.product.id}`).update(changes);
const buildLine = ({ id }, qty = 1) => ({ productId: id, qty });

describe('payment', () => {
  test('an approved card pays the order at the current rate', async () => {
    expect(await shop.placeOrder()).toMatchObject({
      status: 'paid',
      totalUsdCents: 1000,
      totalVesCents: 40000,
      rateUsed: '40.00',
      payments: [{ cardName: 'Visa •••• 4242', amountVesCents: 40000 }],
    });
  });

  test('takes the code, the points and the wallet share before the card', async () => {
    await fundWallet(server, shop.citizen, { balanceUsdCents: 500, points: 500 });
    await seedDiscountCode(server);
    await shop.placeOrder({
      discountCode: 'AHORRA10',
      pointsRedeemed: 200,
      walletUsedUsdCents: 300,
    });
    expect(await shop.getBalances()).toEqual({
      balanceUsdCents: 200,
      points: 300,
      stock: 9,
      chargedVesCents: 16000,
    });
  });

  test('an order that the wallet covers is paid without a gateway', async () => {
    await fundWallet(server, shop.citizen, { balanceUsdCents: 1000 });
    const input = await shop.buildOrderInput({ walletUsedUsdCents: 1000 });
    await callPlaceOrder(input, { providers: { paymentGateway: null } });
    expect(await server.listDocuments('orders')).toMatchObject([{ status: 'paid' }]);
    expect(shop.listPushes()).toHaveLength(1);
  });

  test('redeemed points are not listed as a second purchase', async () => {
    await fundWallet(server, shop.citizen, { points: 200 });
    await shop.placeOrder({ pointsRedeemed: 200 });
    const entries = await listWalletEntries(server, shop.citizen);
    expect(entries.find(({ pointsDelta }) => pointsDelta < 0).title).toBe('Canje de puntos');
  });

  test('a repeated request returns the first order, even after the price has changed', async () => {
    const input = await shop.buildOrderInput();
    const { orderId } = await callPlaceOrder(input);
    await updateProduct({ priceUsdCents: 2000 });
    expect(await callPlaceOrder(input)).toMatchObject({ orderId });
    expect(await shop.getBalances()).toMatchObject({ stock: 9, chargedVesCents: 40000 });
  });
});

test("an item keeps its product's thumbnail", async () => {
  await updateProduct({
    images: ['https://media.test/a.jpg'],
    thumbnails: ['https://media.test/a-small.jpg'],
  });
  const { items } = await shop.placeOrder();
  expect(items[0].imageUrl).toBe('https://media.test/a-small.jpg');
});

describe('a refusal changes nothing', () => {
  async function getState() {
    return { ...(await shop.getBalances()), orders: await server.listDocuments('orders') };
  }
  const INITIAL_STATE = { ...INITIAL_BALANCES, orders: [] };

  test.each([
    ['price_changed', 'the price has changed', () => updateProduct({ priceUsdCents: 1001 })],
    ['price_changed', 'the rate has changed', () => seedRate(server, '40.01')],
    [
      'order_product_unavailable',
      'the product is inactive',
      () => updateProduct({ active: false }),
    ],
    [
      'rate_unavailable',
      'there is no rate',
      () => server.db.recursiveDelete(server.db.collection('rates')),
    ],
    [
      'zone_not_covered',
      'the zone is not covered',
      () => server.db.doc(COVERAGE_PATH).set({ parishIds: [] }),
    ],
  ])('%s when %s', async (expectedReason, _description, changeServerData) => {
    const input = await shop.buildOrderInput();
    await changeServerData();
    await expect(callPlaceOrder(input)).toBeRefusedWith(expectedReason);
    expect(await getState()).toEqual(INITIAL_STATE);
  });

  test.each([
    ['wallet_balance_insufficient', { walletUsedUsdCents: 1 }],
    ['points_insufficient', { pointsRedeemed: 1 }],
    ['store_not_found', { fulfilment: 'pickup' }],
    ['stadium_not_eligible', STADIUM_CHOICES],
    ['financing_not_eligible', { financing: { downPaymentUsdCents: 300, instalmentCount: 2 } }],
  ])('%s for %j', async (expectedReason, choices) => {
    await expect(shop.placeOrder(choices)).toBeRefusedWith(expectedReason);
    expect(await getState()).toEqual(INITIAL_STATE);
  });

  test.each([
    ['points_over_limit', { pointsRedeemed: 501, confirmedTotalUsdCents: 499 }],
    ['price_changed', { paymentChoice: null }],
    ['invalid_input', { paymentChoice: buildWalletChoice(1000) }],
    ['invalid_input', { walletUsedUsdCents: -500 }],
  ])('%s for the edited input %j', async (expectedReason, changes) => {
    const input = { ...(await shop.buildOrderInput()), ...changes };
    await expect(callPlaceOrder(input)).toBeRefusedWith(expectedReason);
    expect(await getState()).toEqual(INITIAL_STATE);
  });

  test('order_stock_insufficient when duplicate lines together exceed the stock', async () => {
    const items = [buildLine(shop.product, 6), buildLine(shop.product, 5)];
    await expect(shop.placeOrder({ items })).toBeRefusedWith('order_stock_insufficient');
    expect(await getState()).toEqual(INITIAL_STATE);
  });

  test('provider_not_configured when a card is needed and there is no gateway', async () => {
    const call = callPlaceOrder(await shop.buildOrderInput(), {
      providers: { paymentGateway: null },
    });
    await expect(call).toBeRefusedWith('provider_not_configured');
    expect(await getState()).toEqual(INITIAL_STATE);
  });
});

describe('fulfilment', () => {
  const chooseStore = ({ merchantId }) => ({ merchantId, storeId: 'chacao' });

  async function seedStadiumLines() {
    const { id: merchantId } = await seedStadiumMerchant(server);
    return [buildLine(await seedProduct(server, { merchantId, stadiumEligible: true }))];
  }

  test('a pickup order keeps one store per merchant', async () => {
    const products = [shop.product, await seedProduct(server)];
    const order = await shop.placeOrder({
      items: products.map((product) => buildLine(product)),
      fulfilment: 'pickup',
      stores: products.map(chooseStore),
    });
    expect(order).toMatchObject({
      address: null,
      stores: products.map(({ merchantId }) => ({ merchantId, name: 'Tienda Chacao' })),
    });
  });

  test('a delivery that includes a service needs the store of that service', async () => {
    const service = await seedProduct(server, { category: 'services' });
    const items = [buildLine(shop.product), buildLine(service)];
    await expect(shop.placeOrder({ items })).toBeRefusedWith('store_not_found');
  });

  test('a seat order keeps the seat and the game', async () => {
    expect(
      await shop.placeOrder({ ...STADIUM_CHOICES, items: await seedStadiumLines() }),
    ).toMatchObject({
      isSeatOrder: true,
      stadiumSeat: { sector: 'A3', row: '4', seat: '13' },
      gameName: 'Guacamayas vs. Caimanes',
    });
  });

  test('a seat order is refused after the game', async () => {
    const options = {
      ...STADIUM_CHOICES,
      items: await seedStadiumLines(),
      now: Date.now() + DAY_MS,
    };
    await expect(shop.placeOrder(options)).toBeRefusedWith('stadium_no_game');
  });
});

describe('discount codes', () => {
  beforeEach(() => seedDiscountCode(server));

  const validateCode = (code, overrides) =>
    server.call('validateDiscountCode', shop.citizen, { code, subtotalUsdCents: 1000 }, overrides);

  test('validateDiscountCode ignores case and spaces, and returns only the discount', async () => {
    expect(await validateCode(' ahorra10 ')).toEqual({
      code: 'AHORRA10',
      pctOff: 10,
      amountOffUsdCents: null,
    });
  });

  test('validateDiscountCode refuses the 31st attempt of an hour', async () => {
    const now = Date.now();
    for (let count = 0; count < 30; count += 1) await validateCode('AHORRA10', { now });
    await expect(validateCode('AHORRA10', { now })).toBeRefusedWith('rate_limited');
  });

  test('placeOrder refuses a second use when perUserLimit is 1', async () => {
    await shop.placeOrder({ discountCode: 'AHORRA10' });
    await expect(shop.placeOrder({ discountCode: 'AHORRA10' })).toBeRefusedWith(
      'discount_code_user_limit',
    );
  });

  test('a cancellation returns the use', async () => {
    await shop.cancelOrder(await shop.placeOrder({ discountCode: 'AHORRA10' }));
    await shop.placeOrder({ discountCode: 'AHORRA10' });
    expect(await server.getDocument('discountCodes/AHORRA10')).toMatchObject({ usesCount: 1 });
  });
});
