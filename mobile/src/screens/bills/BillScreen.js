import { useTranslation } from 'react-i18next';
import { BILLERS_QUERY, defineBillerQuery } from '../../api/servicePayments';
import { LoadError } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowGroup } from '../../components/Skeleton';
import { useListedDocument } from '../../hooks/useListedDocument';
import { BillForm } from './components/BillForm';

export function BillScreen({ route }) {
  const { billerId, contractNumber } = route.params;
  const { t } = useTranslation();
  const query = useListedDocument(defineBillerQuery(billerId), BILLERS_QUERY.queryKey, billerId);
  const header = <ScreenHeader title={t('bills.title')} />;

  if (query.data)
    return <BillForm header={header} biller={query.data} initialContractNumber={contractNumber} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        {query.error ? (
          <LoadError error={query.error} onRetry={query.refetch} />
        ) : (
          <SkeletonRowGroup count={1} />
        )}
      </ScrollContent>
    </Screen>
  );
}
