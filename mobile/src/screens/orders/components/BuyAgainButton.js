import { CART_MAX_LINE_COUNT } from '@mapire/domain/catalogue';
import { translateError } from '@mapire/domain/errors';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { fetchProducts } from '../../../api/catalogue';
import { Button } from '../../../components/Button';
import { useDependencies } from '../../../context/DependenciesContext';
import { usePersistedStore, useSaveState } from '../../../context/StoreContext';
import { useShowToast } from '../../../context/ToastContext';
import { useAction } from '../../../hooks/useAction';
import { addOrderItems, cartStore } from '../../../stores/cartStore';

/** Adds the order's products to the cart, and opens it. */
export function BuyAgainButton({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backend } = useDependencies();
  const store = usePersistedStore(cartStore);
  const saveCart = useSaveState(cartStore);
  const showToast = useShowToast();
  const showError = (message) => showToast({ message, isError: true });

  async function refillCart() {
    const productIds = order.items.map(({ productId }) => productId);
    const products = await fetchProducts(backend, productIds);
    const cart = addOrderItems(store.getState(), order.items, products);
    if (cart.items.length > CART_MAX_LINE_COUNT) {
      showError(t('cart.full', { maxCount: CART_MAX_LINE_COUNT }));
      return;
    }
    saveCart(cart);
    if (navigation.isFocused()) navigation.navigate('Cart', undefined, { pop: true });
  }

  const refill = useAction(refillCart, { onError: (error) => showError(translateError(t, error)) });
  return (
    <Button
      variant="secondary"
      icon="cart-outline"
      label={t('orders.buyAgain')}
      isBusy={refill.isPending}
      onPress={refill.run}
    />
  );
}
