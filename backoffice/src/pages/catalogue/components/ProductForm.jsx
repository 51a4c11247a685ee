import { notifications } from '@mantine/notifications';
import { formatInteger } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { FormDrawer } from '../../../components/FormDrawer.jsx';
import { PREVIEW_LAYOUT_WIDTH, PreviewLayout } from '../../../components/PreviewLayout.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { buildProductFormValues, productFormSchema } from '../forms/productForm.js';
import { ProductFields, ProductSaleFields } from './ProductFields.jsx';
import { ProductPreview } from './ProductPreview.jsx';

/** `savedDocument` is null for a new product. */
export function ProductForm({ id: productId, savedDocument: product, merchantsQuery, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(productFormSchema, buildProductFormValues(product));
  const { control } = form;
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
      width={PREVIEW_LAYOUT_WIDTH}
      form={form}
      mutation={save}
      onSubmit={saveProduct}
      onClose={onClose}
    >
      <QueryContent query={merchantsQuery}>
        {(merchants) => (
          <PreviewLayout
            settings={
              <ProductSaleFields control={control} merchants={merchants} isNew={!product} />
            }
            preview={<ProductPreview control={control} />}
          >
            <ProductFields control={control} merchants={merchants} />
          </PreviewLayout>
        )}
      </QueryContent>
    </FormDrawer>
  );
}
