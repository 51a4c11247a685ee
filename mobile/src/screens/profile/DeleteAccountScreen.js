import { formatInteger } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SkeletonRowGroup } from '../../components/Skeleton';
import { AREA_TILES } from '../../constants/areaTiles';
import { useDisclosure } from '../../hooks/useDisclosure';
import { DeletionBlockers } from './components/DeletionBlockers';
import { useAccountDeletion } from './hooks/useAccountDeletion';

const CONSEQUENCES = [
  { name: 'erased', icon: 'trash', tone: 'error' },
  { name: 'reports', ...AREA_TILES.reports },
  { name: 'purchases', ...AREA_TILES.payments },
];

function WalletWarning({ status: { balanceUsdCents, points } }) {
  const { t } = useTranslation();
  if (balanceUsdCents === 0 && points === 0) return null;
  const titleKey =
    balanceUsdCents > 0 ? 'profile.deletion.walletTitle' : 'profile.deletion.pointsTitle';
  return (
    <Banner
      tone="warning"
      icon="wallet-outline"
      title={t(titleKey, {
        balance: formatUsd(balanceUsdCents),
        points: formatInteger(points),
        count: points,
      })}
      message={t('profile.deletion.walletMessage')}
    />
  );
}

function DeletionSummary({ status }) {
  const { t } = useTranslation();
  return (
    <>
      {status.blockers.length > 0 && <DeletionBlockers blockers={status.blockers} />}
      <WalletWarning status={status} />
      <Section title={t('profile.deletion.consequencesTitle')}>
        <RowGroup>
          {CONSEQUENCES.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`profile.deletion.consequences.${name}.title`)}
              subtitle={t(`profile.deletion.consequences.${name}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { statusQuery, confirmDeletion } = useAccountDeletion();
  const status = statusQuery.data;

  const footer = status && (
    <Button
      variant="destructive"
      label={t('profile.deletion.title')}
      isDisabled={status.blockers.length > 0}
      onPress={sheet.open}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('profile.deletion.title')} />}
      offlineMessage={t('auth.offlineMessage')}
      footer={footer}
    >
      <ScrollContent onRefresh={statusQuery.refetch}>
        <QueryContent query={statusQuery} skeleton={<SkeletonRowGroup count={3} />}>
          {() => <DeletionSummary status={status} />}
        </QueryContent>
      </ScrollContent>
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('profile.deletion.confirmTitle')}
        message={t('profile.deletion.confirmMessage')}
        confirmLabel={t('profile.deletion.confirm')}
        onConfirm={confirmDeletion}
      >
        <WalletWarning status={status} />
      </ConfirmSheet>
    </Screen>
  );
}
