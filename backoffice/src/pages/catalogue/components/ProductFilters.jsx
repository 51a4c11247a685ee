import { Group, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { defineProductsQuery, PRODUCT_STATUS_FILTERS } from '../../../api/catalogue.js';
import { FilterSelect } from '../../../components/FilterSelect.jsx';
import { StatCard } from '../../../components/StatCard.jsx';
import { useCount } from '../../../hooks/useCount.js';
import { buildMerchantOptions, CATEGORY_OPTIONS } from '../selectOptions.js';

const STATUSES = Object.keys(PRODUCT_STATUS_FILTERS);

function StatusCount({ status }) {
  const { t } = useTranslation();
  const count = useCount(defineProductsQuery({ status }));
  return <StatCard label={t(`catalogue.products.filters.${status}`)} value={count} />;
}

export function ProductCounts() {
  return (
    <SimpleGrid cols={STATUSES.length} spacing="sm">
      {STATUSES.map((status) => (
        <StatusCount key={status} status={status} />
      ))}
    </SimpleGrid>
  );
}

export function ProductFilters({ filters, merchants, onChange }) {
  const { t } = useTranslation();
  return (
    <Group gap="xs">
      <FilterSelect
        label={t('catalogue.status')}
        data={STATUSES.map((value) => ({ value, label: t(`catalogue.products.filters.${value}`) }))}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterSelect
        label={t('catalogue.products.fields.category')}
        data={CATEGORY_OPTIONS}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterSelect
        label={t('catalogue.products.fields.merchantId')}
        data={buildMerchantOptions(merchants)}
        value={filters.merchantId}
        onChange={(merchantId) => onChange({ merchantId })}
      />
    </Group>
  );
}
