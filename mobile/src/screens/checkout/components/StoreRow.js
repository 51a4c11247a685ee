import { createPrefixSearch } from '@mapire/domain/text';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SearchSheet } from '../../../components/SearchSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';

function buildSearchEntry({ id, name, address }) {
  return { name, context: address, value: { value: id, title: name, subtitle: address } };
}

/** The chosen `store` of `merchant`. It opens the list of stores when there are several. */
export function StoreRow({ merchant, store, isForService, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const storeName = `${merchant.name}, ${store.name}`;

  return (
    <>
      <ListRow
        leading={<Icon name="storefront-outline" />}
        title={isForService ? t('checkout.store.forService', { storeName }) : storeName}
        subtitle={store.address}
        actionLabel={t('common.change')}
        onPress={merchant.stores.length > 1 ? sheet.open : undefined}
      />
      <SearchSheet
        title={t('checkout.store.title', { merchantName: merchant.name })}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        searchLabel={t('checkout.store.search')}
        searchOptions={createPrefixSearch(() => merchant.stores.map(buildSearchEntry))}
        value={store.id}
        onChange={onChange}
      />
    </>
  );
}
