import { useTranslation } from 'react-i18next';
import { defineReportListQuery } from '../../api/reports';
import { NextInstalmentCard } from '../../components/orders/NextInstalmentCard';
import { RateBanner } from '../../components/rates/RateBanner';
import { ParishOutageNotices } from '../../components/reports/ParishOutageNotices';
import { Screen, ScrollContent } from '../../components/Screen';
import { WalletCard } from '../../components/wallet/WalletCard';
import { useUserId } from '../../context/UserContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { HomeHeader } from './components/HomeHeader';
import { LatestReport } from './components/LatestReport';
import { QuickReportTiles } from './components/QuickReportTiles';
import { ServiceTiles } from './components/ServiceTiles';

export function HomeScreen() {
  const { t } = useTranslation();
  const reportsQuery = usePagedQuery(defineReportListQuery(useUserId(), 'all'));

  return (
    <Screen header={<HomeHeader />} offlineMessage={t('home.offlineMessage')}>
      <ScrollContent onRefresh={reportsQuery.refetch}>
        <WalletCard />
        <RateBanner />
        <ServiceTiles />
        <QuickReportTiles />
        <ParishOutageNotices />
        <LatestReport reportsQuery={reportsQuery} />
        <NextInstalmentCard />
      </ScrollContent>
    </Screen>
  );
}
