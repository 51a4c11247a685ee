import { Badge, Text, ThemeIcon } from '@mantine/core';
import { findGameInProgress, findNextGame } from '@mapire/domain/catalogue';
import { formatDateTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { IoStorefront, IoStorefrontOutline } from 'react-icons/io5';
import { MERCHANTS_QUERY } from '../../api/catalogue.js';
import { RecordsPage } from '../../components/RecordsPage.jsx';
import { TitleCell } from '../../components/TitleCell.jsx';
import { useNow } from '../../hooks/useNow.js';
import { MerchantForm } from './components/MerchantForm.jsx';

function NameCell({ merchant }) {
  const { t } = useTranslation();
  return (
    <TitleCell
      title={merchant.name}
      subtitle={t('catalogue.merchants.stores.count', { count: merchant.stores.length })}
      leading={
        <ThemeIcon variant="light" color="primary" size={40}>
          <IoStorefront aria-hidden size={20} />
        </ThemeIcon>
      }
    />
  );
}

function GameBadge({ merchant }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.merchants.games' });
  const now = useNow();
  if (findGameInProgress(merchant, now)) return <Badge color="success">{t('inProgress')}</Badge>;

  const nextGame = findNextGame(merchant, now);
  if (!nextGame) return <Badge color="warning">{t('none')}</Badge>;
  return (
    <Badge color="info">{t('next', { startTime: formatDateTime(nextGame.startsAt, now) })}</Badge>
  );
}

export function MerchantsPage() {
  const { t } = useTranslation();
  const columns = [
    {
      accessor: 'name',
      title: t('catalogue.merchants.columns.merchant'),
      render: (merchant) => <NameCell merchant={merchant} />,
    },
    {
      accessor: 'stores',
      title: t('catalogue.merchants.stores.title'),
      width: '40%',
      render: ({ stores }) => (
        <Text size="sm" lineClamp={2} style={{ overflowWrap: 'anywhere' }}>
          {stores.map(({ name }) => name).join(', ')}
        </Text>
      ),
    },
    {
      accessor: 'stadiumPartner',
      title: t('catalogue.merchants.columns.stadium'),
      render: (merchant) => merchant.stadiumPartner && <GameBadge merchant={merchant} />,
    },
  ];

  return (
    <RecordsPage
      keyPrefix="catalogue.merchants"
      icon={IoStorefrontOutline}
      definition={MERCHANTS_QUERY}
      columns={columns}
      renderForm={(formProps) => <MerchantForm {...formProps} />}
    />
  );
}
