import { Badge, Progress, Stack, Text, ThemeIcon } from '@mantine/core';
import { getDiscountCodeStatus } from '@mapire/domain/catalogue';
import { formatInteger, formatNumericDate } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { IoTicket, IoTicketOutline } from 'react-icons/io5';
import { DISCOUNT_CODES_QUERY } from '../../api/catalogue.js';
import { RecordsPage } from '../../components/RecordsPage.jsx';
import { TitleCell } from '../../components/TitleCell.jsx';
import { useNow } from '../../hooks/useNow.js';
import { DiscountCodeForm } from './components/DiscountCodeForm.jsx';

const STATUS_TONES = {
  active: 'success',
  scheduled: 'info',
  paused: 'warning',
  expired: 'neutral',
  exhausted: 'error',
};

const formatDay = (isoDate) => formatNumericDate(getCaracasDayStart(isoDate));

function CodeCell({ code, pctOff, amountOffUsdCents, minTotalUsdCents }) {
  const { t } = useTranslation();
  const terms = t(`catalogue.codes.${minTotalUsdCents > 0 ? 'discountWithMinimum' : 'discount'}`, {
    discount: pctOff === null ? formatUsd(amountOffUsdCents) : `${pctOff}%`,
    minTotal: formatUsd(minTotalUsdCents),
  });
  return (
    <TitleCell
      title={code}
      subtitle={terms}
      leading={
        <ThemeIcon variant="light" color="pink" size={40}>
          <IoTicket aria-hidden size={20} />
        </ThemeIcon>
      }
    />
  );
}

function UsesCell({ usesCount, maxUses }) {
  const { t } = useTranslation();
  return (
    <Stack gap={4} maw={160}>
      <Text size="sm">
        {t('catalogue.codes.useCount', {
          usesCount: formatInteger(usesCount),
          maxUses: formatInteger(maxUses),
        })}
      </Text>
      <Progress aria-hidden size="sm" value={(100 * usesCount) / maxUses} />
    </Stack>
  );
}

function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge color={STATUS_TONES[status]}>{t(`catalogue.codes.statuses.${status}`)}</Badge>;
}

export function DiscountCodesPage() {
  const { t } = useTranslation();
  const now = useNow();

  const columns = [
    {
      accessor: 'code',
      title: t('catalogue.codes.fields.code'),
      render: (discountCode) => <CodeCell {...discountCode} />,
    },
    {
      accessor: 'validFrom',
      title: t('catalogue.codes.columns.validity'),
      render: ({ validFrom, validTo }) => `${formatDay(validFrom)} – ${formatDay(validTo)}`,
    },
    {
      accessor: 'usesCount',
      title: t('catalogue.codes.columns.uses'),
      render: (discountCode) => <UsesCell {...discountCode} />,
    },
    { accessor: 'perUserLimit', title: t('catalogue.codes.fields.perUserLimit') },
    {
      accessor: 'active',
      title: t('catalogue.status'),
      render: (discountCode) => <StatusBadge status={getDiscountCodeStatus(discountCode, now)} />,
    },
  ];

  return (
    <RecordsPage
      keyPrefix="catalogue.codes"
      icon={IoTicketOutline}
      definition={DISCOUNT_CODES_QUERY}
      columns={columns}
      renderForm={(formProps) => <DiscountCodeForm {...formProps} />}
    />
  );
}
