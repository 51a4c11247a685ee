import { idSchema } from '@mapire/domain/schemas';
import { useTranslation } from 'react-i18next';
import { IoPricetagsOutline } from 'react-icons/io5';
import { z } from 'zod';
import {
  defineProductsQuery,
  MERCHANT_OPTIONS_QUERY,
  PRODUCT_STATUS_FILTERS,
} from '../../api/catalogue.js';
import { RecordsPage } from '../../components/RecordsPage.jsx';
import { SearchInput } from '../../components/SearchInput.jsx';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useUrlState } from '../../hooks/useUrlState.js';
import { buildProductColumns } from './components/productColumns.jsx';
import { ProductCounts, ProductFilters } from './components/ProductFilters.jsx';
import { ProductForm } from './components/ProductForm.jsx';

const urlSchema = z.object({
  search: z.string().catch(''),
  status: z.enum(Object.keys(PRODUCT_STATUS_FILTERS)).catch(null),
  category: idSchema.catch(null),
  merchantId: idSchema.catch(null),
});

export function ProductsPage() {
  const { t } = useTranslation();
  const [filters, updateFilters] = useUrlState(urlSchema);
  const merchantsQuery = useLiveQuery(MERCHANT_OPTIONS_QUERY);
  const merchants = merchantsQuery.data ?? [];

  return (
    <RecordsPage
      keyPrefix="catalogue.products"
      icon={IoPricetagsOutline}
      definition={defineProductsQuery(filters)}
      isFiltered={Object.values(filters).some(Boolean)}
      columns={buildProductColumns(t, merchants)}
      actions={
        <SearchInput
          label={t('catalogue.products.search')}
          value={filters.search}
          onChange={(search) => updateFilters({ search })}
        />
      }
      renderForm={(formProps) => <ProductForm {...formProps} merchantsQuery={merchantsQuery} />}
    >
      <ProductCounts />
      <ProductFilters filters={filters} merchants={merchants} onChange={updateFilters} />
    </RecordsPage>
  );
}
