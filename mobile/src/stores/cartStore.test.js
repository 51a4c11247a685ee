import {
  acceptCartPrices,
  addOrderItems,
  cartStore,
  putCartItem,
  refreshCartProducts,
} from './cartStore';

const COFFEE = { id: 'coffee', priceUsdCents: 650, discountPct: 0, active: true };
const CHEESE = { id: 'cheese', priceUsdCents: 720, discountPct: 0, active: true };
const CART = putCartItem(putCartItem(cartStore.initialState, COFFEE, 2), CHEESE, 1);
const PRODUCT_IDS = ['coffee', 'cheese'];

const raiseCoffeePrice = () =>
  refreshCartProducts(CART, PRODUCT_IDS, [{ ...COFFEE, priceUsdCents: 700 }, { ...CHEESE }]);

test('putting the same units in twice leaves them once', () => {
  expect(putCartItem(CART, COFFEE, 2)).toEqual(CART);
});

test('a refresh keeps the price that the user accepted', () => {
  expect(raiseCoffeePrice().items[0]).toMatchObject({
    product: { priceUsdCents: 700 },
    acceptedPriceUsdCents: 650,
  });
});

test('a refresh keeps the identity of an unchanged product', () => {
  expect(raiseCoffeePrice().items[1].product).toBe(CHEESE);
});

test('a refresh marks a product that the server no longer has as inactive', () => {
  expect(refreshCartProducts(CART, PRODUCT_IDS, [CHEESE]).items[0].product.active).toBe(false);
});

test('a refresh leaves alone a product that its query did not ask for', () => {
  expect(refreshCartProducts(CART, ['cheese'], [CHEESE])).toEqual(CART);
});

describe("adding an order's items", () => {
  const ORDER_ITEMS = [{ productId: 'coffee', qty: 5, unitPriceUsdCents: 600 }];

  test('takes the quantity and the accepted price from the order', () => {
    expect(addOrderItems(cartStore.initialState, ORDER_ITEMS, [COFFEE]).items).toEqual([
      { product: COFFEE, qty: 5, acceptedPriceUsdCents: 600 },
    ]);
  });

  test('leaves alone a product that is already in the cart', () => {
    expect(addOrderItems(CART, ORDER_ITEMS, [COFFEE])).toEqual(CART);
  });
});

test('accepting the prices takes the current price of each line', () => {
  expect(acceptCartPrices(raiseCoffeePrice()).items[0].acceptedPriceUsdCents).toBe(700);
});
