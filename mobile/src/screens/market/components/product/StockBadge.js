import { getAvailability, isStockLow } from '@mapire/domain/catalogue';
import { formatInteger } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/Badge';

export function StockBadge({ product }) {
  const { t } = useTranslation();
  const availability = getAvailability(product);
  const { stock } = product;

  if (availability !== 'available') return <Badge label={t(`market.marks.${availability}`)} />;
  if (isStockLow(product)) {
    return <Badge tone="warning" label={t('market.marks.lowStock', { count: stock })} />;
  }
  return (
    <Badge tone="success" label={t('market.marks.inStock', { stock: formatInteger(stock) })} />
  );
}
