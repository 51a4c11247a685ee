import { CART_MAX_LINE_COUNT, getAvailability, getMaxQty } from '@mapire/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { SPACING } from '../../../../constants/theme';
import { useStoreValue } from '../../../../context/StoreContext';
import { useShowToast } from '../../../../context/ToastContext';
import { useCartActions } from '../../../../hooks/useCart';
import { cartStore, findCartItem, isCartFull } from '../../../../stores/cartStore';
import { useMarketNavigation } from '../../hooks/useMarketNavigation';
import { QuantityStepper } from '../QuantityStepper';

function getCartActionName(cartQty, qty) {
  if (cartQty === undefined) return 'addToCart';
  return cartQty === qty ? 'showInCart' : 'updateCart';
}

export function PurchaseBar({ product, isRateMissing }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { openMarket, openCart, openCheckout } = useMarketNavigation();
  const { putItem } = useCartActions();
  const cartQty = useStoreValue(cartStore, (cart) => findCartItem(cart, product.id)?.qty);
  const isFull = useStoreValue(cartStore, isCartFull);
  // Null until the user steps it, so that it follows changes made in the cart.
  const [chosenQty, setChosenQty] = useState(null);
  const maxQty = getMaxQty(product);
  const qty = Math.min(chosenQty ?? cartQty ?? 1, maxQty);

  function putInCart() {
    if (isFull && cartQty === undefined) {
      showToast({ message: t('cart.full', { maxCount: CART_MAX_LINE_COUNT }), isError: true });
      return;
    }
    putItem(product, qty);
    setChosenQty(null);
    openCart();
  }

  if (maxQty === 0) {
    return (
      <>
        <AppText weight="semibold" isCentered aria-live="polite">
          {t(`market.product.${getAvailability(product)}`)}
        </AppText>
        <Button variant="secondary" label={t('market.product.browseOthers')} onPress={openMarket} />
      </>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <QuantityStepper name={product.name} qty={qty} maxQty={maxQty} onChange={setChosenQty} />
        <Button
          label={t(`market.product.${getCartActionName(cartQty, qty)}`)}
          onPress={putInCart}
          style={styles.cartButton}
        />
      </View>
      <Button
        variant="secondary"
        label={t('market.product.buyNow')}
        isDisabled={isRateMissing}
        onPress={() => openCheckout({ productId: product.id, qty })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  cartButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
