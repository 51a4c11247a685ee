import { notifications } from '@mantine/notifications';
import { formatInteger } from '@mapire/domain/formats';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { buildProductFormValues, productFormSchema } from '../forms/productForm.js';
import { ProductFields } from './ProductFields.jsx';

/** `product` is null for a new one. */
export function ProductForm({ product, merchantsQuery, onClose }) {
  const { t } = useTranslation();
  const [productId] = useState(() => product?.id ?? crypto.randomUUID());
  const form = useSchemaForm(productFormSchema, buildProductFormValues(product));
  const save = useCallable('saveProduct', {
    onSuccess({ stock }, { name }) {
      notifications.show({
        message: t('catalogue.products.saved', { name, stock: formatInteger(stock) }),
      });
      onClose();
    },
  });

  function saveProduct({ stock, ...fields }) {
    save.mutate({
      ...fields,
      productId,
      expectedRevision: product?.revision ?? 0,
      stockDelta: stock - (product?.stock ?? 0),
    });
  }

  return (
    <FormDrawer
      title={t(product ? 'catalogue.products.edit' : 'catalogue.products.create')}
      width={600}
      form={form}
      mutation={save}
      onSubmit={saveProduct}
      onClose={onClose}
    >
      <QueryContent query={merchantsQuery}>
        {(merchants) => (
          <ProductFields control={form.control} merchants={merchants} isNew={!product} />
        )}
      </QueryContent>
    </FormDrawer>
  );
}
