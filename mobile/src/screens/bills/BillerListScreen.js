import { BILLER_CATEGORIES } from '@mapire/domain/bills';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BILLERS_QUERY, defineBillerQuery } from '../../api/servicePayments';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { ServiceUnavailable } from '../../components/payment/ServiceUnavailable';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SkeletonRowGroup } from '../../components/Skeleton';
import { useIsProviderAvailable } from '../../hooks/useCapabilities';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSavedRecipients } from '../../hooks/useSavedRecipients';

/** A biller, or with `contract` one of its saved contracts. */
function BillerRow({ biller, contract }) {
  const navigation = useNavigation();
  const { icon, tone, label } = BILLER_CATEGORIES[biller.category];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={contract?.nickname ?? biller.name}
      subtitle={contract ? `${biller.name} · ${contract.accountNumber}` : label}
      onPress={() =>
        navigation.navigate('Bill', {
          billerId: biller.id,
          contractNumber: contract?.accountNumber,
        })
      }
    />
  );
}

/** Reads the contract's biller when it is inactive, or on a page after `listedBillers`. */
function SavedContractRow({ contract, listedBillers }) {
  const listedBiller = listedBillers.find(({ id }) => id === contract.providerId);
  const query = useLiveQuery(defineBillerQuery(contract.providerId), { isEnabled: !listedBiller });
  const biller = listedBiller ?? query.data;
  if (biller) return <BillerRow biller={biller} contract={contract} />;
  return <ListRow icon="receipt" title={contract.nickname} subtitle={contract.accountNumber} />;
}

function BillerSections({ billersQuery }) {
  const { t } = useTranslation();
  const billers = billersQuery.data;
  const savedContracts = useSavedRecipients('bill').data ?? [];

  return (
    <>
      {savedContracts.length > 0 && (
        <Section title={t('bills.savedContracts')}>
          <RowGroup>
            {savedContracts.map((contract) => (
              <SavedContractRow key={contract.id} contract={contract} listedBillers={billers} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('bills.billers')}>
        <RowGroup>
          {billers.map((biller) => (
            <BillerRow key={biller.id} biller={biller} />
          ))}
        </RowGroup>
      </Section>
      <ErrorBanner error={billersQuery.nextPageError} />
      {billersQuery.hasNextPage && (
        <Button
          variant="plain"
          label={t('bills.moreBillers')}
          isBusy={billersQuery.isFetchingNextPage}
          onPress={billersQuery.fetchNextPage}
        />
      )}
    </>
  );
}

export function BillerListScreen() {
  const { t } = useTranslation();
  const billersQuery = usePagedQuery(BILLERS_QUERY);
  const hasProvider = useIsProviderAvailable('billProvider');

  return (
    <Screen
      header={<ScreenHeader title={t('bills.title')} />}
      offlineMessage={t('payments.offline')}
    >
      <ScrollContent onRefresh={billersQuery.refetch}>
        {!hasProvider || billersQuery.data?.length === 0 ? (
          <ServiceUnavailable icon="receipt-outline" title={t('bills.unavailable')} />
        ) : (
          <QueryContent query={billersQuery} skeleton={<SkeletonRowGroup count={5} />}>
            {() => <BillerSections billersQuery={billersQuery} />}
          </QueryContent>
        )}
      </ScrollContent>
    </Screen>
  );
}
