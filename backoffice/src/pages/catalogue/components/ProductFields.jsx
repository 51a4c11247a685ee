import { Select, SimpleGrid, Stack, Textarea } from '@mantine/core';
import { isService } from '@mapire/domain/catalogue';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField.jsx';
import { SearchableSelect } from '../../../components/SearchableSelect.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { buildMerchantOptions, CATEGORY_OPTIONS } from '../selectOptions.js';
import { ProductPhotosField } from './ProductPhotosField.jsx';

const KEY_PREFIX = 'catalogue.products';

export function ProductFields({ control, merchants }) {
  const { t } = useTranslation('translation', { keyPrefix: KEY_PREFIX });
  const category = useWatch({ control, name: 'category' });
  const getFieldProps = (name) => ({ control, name, label: t(`fields.${name}`) });

  return (
    <>
      <FormField {...getFieldProps('name')} data-autofocus />
      <SimpleGrid cols={{ xs: 2 }}>
        <FormField
          {...getFieldProps('merchantId')}
          component={SearchableSelect}
          data={buildMerchantOptions(merchants)}
          allowDeselect={false}
          nothingFoundMessage={t('noMerchantMatches')}
        />
        <FormField
          {...getFieldProps('category')}
          component={Select}
          data={CATEGORY_OPTIONS}
          allowDeselect={false}
          description={isService({ category }) && t('serviceHint')}
          inputWrapperOrder={['label', 'input', 'description', 'error']}
        />
        <FormField {...getFieldProps('priceUsdCents')} inputMode="decimal" leftSection="$" />
        <FormField {...getFieldProps('discountPct')} inputMode="numeric" rightSection="%" />
        <FormField {...getFieldProps('cashbackPct')} inputMode="numeric" rightSection="%" />
        <FormField {...getFieldProps('pointsEarned')} inputMode="numeric" />
      </SimpleGrid>
      <FormField {...getFieldProps('description')} component={Textarea} autosize minRows={2} />
      <FormField {...getFieldProps('keywords')} placeholder={t('keywordsPlaceholder')} />
      <ProductPhotosField control={control} />
    </>
  );
}

export function ProductSaleFields({ control, merchants, isNew }) {
  const { t } = useTranslation('translation', { keyPrefix: KEY_PREFIX });
  const values = useWatch({ control });
  const getFieldProps = (name) => ({ control, name, label: t(`fields.${name}`) });
  const canServeSeats =
    merchants.find(({ id }) => id === values.merchantId)?.stadiumPartner && !isService(values);

  return (
    <Stack>
      <SwitchField {...getFieldProps('active')} />
      <FormField
        {...getFieldProps('stock')}
        inputMode="numeric"
        description={!isNew && t('stockHint')}
      />
      <SwitchField {...getFieldProps('financingEligible')} />
      <SwitchField
        {...getFieldProps('stadiumEligible')}
        description={t('stadiumHint')}
        disabled={!canServeSeats && !values.stadiumEligible}
      />
    </Stack>
  );
}
