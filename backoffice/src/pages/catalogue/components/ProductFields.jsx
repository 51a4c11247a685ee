import { Select, SimpleGrid, Text, Textarea, Title } from '@mantine/core';
import { calculateUsdPrice, isService } from '@mapire/domain/catalogue';
import { formatUsd } from '@mapire/domain/money';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { filterOptions } from '../../../components/FilterSelect.jsx';
import { FormField } from '../../../components/FormField.jsx';
import { SwitchField } from '../../../components/SwitchField.jsx';
import { productFormSchema } from '../forms/productForm.js';
import { buildMerchantOptions, CATEGORY_OPTIONS } from '../selectOptions.js';
import { ProductPhotosField } from './ProductPhotosField.jsx';

const { priceUsdCents, discountPct } = productFormSchema.shape;
const pricingSchema = z.object({ priceUsdCents, discountPct });

function Hint({ children }) {
  return (
    <Text size="xs" c="dimmed" mt="-xs">
      {children}
    </Text>
  );
}

export function ProductFields({ control, merchants, isNew }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.products' });
  const values = useWatch({ control });
  const pricing = pricingSchema.safeParse(values);
  const getFieldProps = (name) => ({ control, name, label: t(`fields.${name}`) });
  const canServeSeats =
    merchants.find(({ id }) => id === values.merchantId)?.stadiumPartner && !isService(values);

  return (
    <>
      <FormField {...getFieldProps('name')} data-autofocus />
      <SimpleGrid cols={{ xs: 2 }}>
        <FormField
          {...getFieldProps('merchantId')}
          component={Select}
          data={buildMerchantOptions(merchants)}
          allowDeselect={false}
          searchable
          filter={filterOptions}
          nothingFoundMessage={t('noMerchantMatches')}
        />
        <FormField
          {...getFieldProps('category')}
          component={Select}
          data={CATEGORY_OPTIONS}
          allowDeselect={false}
        />
      </SimpleGrid>
      {isService(values) && <Hint>{t('serviceHint')}</Hint>}
      <FormField {...getFieldProps('description')} component={Textarea} autosize minRows={2} />
      <FormField {...getFieldProps('keywords')} placeholder={t('keywordsPlaceholder')} />
      <ProductPhotosField control={control} />

      <Title order={3} mt="xs">
        {t('sections.pricing')}
      </Title>
      <SimpleGrid cols={{ base: 2, xs: 4 }}>
        <FormField {...getFieldProps('priceUsdCents')} inputMode="decimal" leftSection="$" />
        <FormField {...getFieldProps('discountPct')} inputMode="numeric" rightSection="%" />
        <FormField {...getFieldProps('cashbackPct')} inputMode="numeric" rightSection="%" />
        <FormField {...getFieldProps('pointsEarned')} inputMode="numeric" />
      </SimpleGrid>
      {pricing.success && (
        <Hint>{t('finalPrice', { price: formatUsd(calculateUsdPrice(pricing.data)) })}</Hint>
      )}

      <Title order={3} mt="xs">
        {t('sections.sale')}
      </Title>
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
      <SwitchField {...getFieldProps('active')} />
    </>
  );
}
