import { Avatar, Badge, Group, Text } from '@mantine/core';
import {
  calculateUsdPrice,
  getAvailability,
  getThumbnailUrl,
  isStockLow,
  PRODUCT_CATEGORY_LABELS,
} from '@mapire/domain/catalogue';
import { formatInteger } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { IoImageOutline } from 'react-icons/io5';
import { TitleCell } from '../../../components/TitleCell.jsx';

const AVAILABILITY_TONES = { available: 'success', sold_out: 'error', unavailable: 'neutral' };

function NameCell({ product }) {
  return (
    <TitleCell
      title={product.name}
      subtitle={PRODUCT_CATEGORY_LABELS[product.category]}
      leading={
        <Avatar src={getThumbnailUrl(product)} alt="" size={44} radius="md">
          <IoImageOutline aria-hidden size={20} />
        </Avatar>
      }
    />
  );
}

function PriceCell({ product }) {
  const { t } = useTranslation();
  const { discountPct, priceUsdCents } = product;
  return (
    <>
      <Text size="sm" fw={600}>
        {formatUsd(calculateUsdPrice(product))}
      </Text>
      {discountPct > 0 && (
        <Text size="xs" c="dimmed">
          {t('catalogue.products.discountDetail', {
            discountPct,
            listPrice: formatUsd(priceUsdCents),
          })}
        </Text>
      )}
    </>
  );
}

function StockCell({ product }) {
  const { t } = useTranslation();
  return (
    <>
      <Text size="sm">{formatInteger(product.stock)}</Text>
      {getAvailability(product) === 'available' && isStockLow(product) && (
        <Text size="xs" fw={600} c="var(--mapire-warning)">
          {t('catalogue.products.lowStock')}
        </Text>
      )}
    </>
  );
}

function StatusCell({ product }) {
  const { t } = useTranslation();
  const availability = getAvailability(product);
  return (
    <Group gap={6}>
      <Badge color={AVAILABILITY_TONES[availability]}>
        {t(`catalogue.products.availability.${availability}`)}
      </Badge>
      {product.financingEligible && (
        <Badge color="primary">{t('catalogue.products.financingMark')}</Badge>
      )}
      {product.stadiumEligible && <Badge color="info">{t('catalogue.products.stadiumMark')}</Badge>}
    </Group>
  );
}

export function buildProductColumns(t, merchants) {
  return [
    {
      accessor: 'name',
      title: t('catalogue.products.columns.product'),
      render: (product) => <NameCell product={product} />,
    },
    {
      accessor: 'merchantId',
      title: t('catalogue.products.fields.merchantId'),
      render: ({ merchantId }) => merchants.find(({ id }) => id === merchantId)?.name,
    },
    {
      accessor: 'priceUsdCents',
      title: t('catalogue.products.columns.price'),
      textAlign: 'right',
      noWrap: true,
      render: (product) => <PriceCell product={product} />,
    },
    {
      accessor: 'stock',
      title: t('catalogue.products.fields.stock'),
      textAlign: 'right',
      noWrap: true,
      render: (product) => <StockCell product={product} />,
    },
    {
      accessor: 'active',
      title: t('catalogue.status'),
      render: (product) => <StatusCell product={product} />,
    },
  ];
}
