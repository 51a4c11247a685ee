import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';

function StoreOption({ store, isSelected, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={store.name}
      subtitle={store.address}
      trailing={isSelected && <Icon name="checkmark-circle" color="primary" />}
      onPress={onPress}
    />
  );
}

/** The chosen `store` of `merchant`. It opens the list of stores when there are several. */
export function StoreRow({ merchant, store, isForService, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const storeName = `${merchant.name}, ${store.name}`;

  function selectStore(storeId) {
    onChange(storeId);
    sheet.close();
  }

  return (
    <>
      <ListRow
        leading={<Icon name="storefront-outline" />}
        title={isForService ? t('checkout.store.forService', { storeName }) : storeName}
        subtitle={store.address}
        actionLabel={t('common.change')}
        onPress={merchant.stores.length > 1 ? sheet.open : undefined}
      />
      <Sheet
        title={t('checkout.store.title', { merchantName: merchant.name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <RowGroup>
          {merchant.stores.map((option) => (
            <StoreOption
              key={option.id}
              store={option}
              isSelected={option.id === store.id}
              onPress={() => selectStore(option.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
