import { Group, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { defineProductsQuery, PRODUCT_STATUS_FILTERS } from '../../../api/catalogue.js';
import { CountCard } from '../../../components/CountCard.jsx';
import { FilterSelect } from '../../../components/FilterSelect.jsx';
import { buildMerchantOptions, CATEGORY_OPTIONS } from '../selectOptions.js';

const STATUSES = Object.keys(PRODUCT_STATUS_FILTERS);

export function ProductCounts() {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={STATUSES.length} spacing="sm">
      {STATUSES.map((status) => (
        <CountCard
          key={status}
          label={t(`catalogue.products.filters.${status}`)}
          definition={defineProductsQuery({ status })}
        />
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
