import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NextInstalmentCard } from '../../components/orders/NextInstalmentCard';
import { Screen, ScrollContent } from '../../components/Screen';
import { AREA_TILES } from '../../constants/areaTiles';
import { useStoreValue } from '../../context/StoreContext';
import { sessionStore } from '../../stores/sessionStore';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { SignOutRow } from './components/SignOutRow';
import { SuspensionCard } from './components/SuspensionCard';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation();
  const suspension = useStoreValue(sessionStore, (session) => session.suspension);

  const footer = !suspension.appeal && (
    <Button label={t('auth.appeal.title')} onPress={() => navigation.navigate('Appeal')} />
  );

  return (
    <Screen footer={footer} offlineMessage={t('auth.suspended.offlineMessage')}>
      <ScrollContent>
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title={t('auth.suspended.title')}
          message={t('auth.suspended.message')}
        />
        <SuspensionCard suspension={suspension} />
        <NextInstalmentCard />
        <RowGroup>
          <ListRow
            {...AREA_TILES.orders}
            title={t('auth.suspended.orders')}
            onPress={() => navigation.navigate('Orders')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
