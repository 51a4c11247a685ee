import { useNavigation } from '@react-navigation/native';

// A product and the cart open each other, so each returns to its copy in the stack if there is one.
const REUSE_SCREEN = { pop: true };

export function useMarketNavigation() {
  const navigation = useNavigation();
  return {
    openMarket: () => navigation.navigate('Tabs', { screen: 'Market' }, REUSE_SCREEN),
    openProduct: (productId) => navigation.navigate('Product', { productId }, REUSE_SCREEN),
    openCart: () => navigation.navigate('Cart', undefined, REUSE_SCREEN),
    /** `directPurchase` is `{ productId, qty }`. Without it, the checkout buys the cart. */
    openCheckout: (directPurchase) => navigation.navigate('Checkout', directPurchase),
  };
}
