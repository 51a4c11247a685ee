import { calculateUsdPrice } from '@mapire/domain/catalogue';
import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { useCartActions } from '../../../../hooks/useCart';

export function PriceChangeNotice({ product, previousPriceUsdCents }) {
  const { t } = useTranslation();
  const priceUsdCents = calculateUsdPrice(product);
  const prices = {
    previousPrice: formatUsd(previousPriceUsdCents),
    price: formatUsd(priceUsdCents),
  };

  return priceUsdCents > previousPriceUsdCents ? (
    <Banner tone="warning" icon="trending-up" message={t('cart.priceRose', prices)} />
  ) : (
    <Banner tone="success" icon="trending-down" message={t('cart.priceFell', prices)} />
  );
}

/** Says why a line cannot be bought, and offers the change that resolves it. */
export function StockNotice({ product, availability }) {
  const { t } = useTranslation();
  const { setQty, removeItems } = useCartActions();
  const { id, stock } = product;
  if (availability === 'available') return null;

  const action =
    availability === 'insufficient_stock'
      ? { label: t('cart.reduceQty', { qty: stock }), onPress: () => setQty(id, stock) }
      : { label: t('cart.remove.confirm'), onPress: () => removeItems([id]) };

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t(`cart.availability.${availability}`, { count: stock })}
      actions={[action]}
    />
  );
}
