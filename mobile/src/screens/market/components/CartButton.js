import { countUnits } from '@mapire/domain/catalogue';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useStoreValue } from '../../../context/StoreContext';
import { cartStore } from '../../../stores/cartStore';
import { useMarketNavigation } from '../hooks/useMarketNavigation';

export function CartButton({ fill }) {
  const { t } = useTranslation();
  const { openCart } = useMarketNavigation();
  const count = useStoreValue(cartStore, (cart) => countUnits(cart.items));
  return (
    <IconButton
      icon="cart-outline"
      label={t('cart.open', { count })}
      badgeCount={count}
      fill={fill}
      onPress={openCart}
    />
  );
}
