import { Anchor, Code, Group, Text, ThemeIcon, VisuallyHidden } from '@mantine/core';
import { formatContact } from '@mapire/domain/accounts';
import { formatElapsedTime } from '@mapire/domain/formats';
import { formatVes } from '@mapire/domain/money';
import { IoCalendar, IoCube, IoPhonePortrait, IoReceipt, IoSchool } from 'react-icons/io5';
import { Link } from 'react-router';
import { RetryPaymentButton } from './RetryPaymentButton.jsx';

const ICONS_BY_KIND = {
  order: IoCube,
  instalment: IoCalendar,
  course: IoSchool,
  topup: IoPhonePortrait,
  bill: IoReceipt,
};

function CaptionedText({ caption, children, ...textProps }) {
  return (
    <div>
      <Text size="sm" {...textProps}>
        {children}
      </Text>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </div>
  );
}

function renderPayment({ kind, title, subtitle, orderId }) {
  const Icon = ICONS_BY_KIND[kind];
  const orderLink = orderId && (
    <Anchor component={Link} to={`/orders?orderId=${orderId}`} inherit>
      {subtitle}
    </Anchor>
  );
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon variant="light" color="warning" size={40}>
        <Icon aria-hidden size={20} />
      </ThemeIcon>
      <CaptionedText fw={600} caption={orderLink ?? subtitle}>
        {title}
      </CaptionedText>
    </Group>
  );
}

export function buildPaymentColumns(t, now) {
  return [
    { accessor: 'title', title: t('payments.columns.payment'), render: renderPayment },
    {
      accessor: 'payer',
      title: t('payments.columns.payer'),
      render: ({ payer }) => (
        <CaptionedText caption={payer && formatContact(payer.contact)}>
          {payer?.fullName ?? t('payments.withoutProfile')}
        </CaptionedText>
      ),
    },
    {
      accessor: 'amountVesCents',
      title: t('payments.columns.amount'),
      textAlign: 'right',
      noWrap: true,
      render: ({ amountVesCents, method }) => (
        <CaptionedText fw={600} caption={t(`payments.methods.${method}`)}>
          {formatVes(amountVesCents)}
        </CaptionedText>
      ),
    },
    {
      accessor: 'pendingStep',
      title: t('payments.columns.step'),
      noWrap: true,
      render: ({ kind, pendingStep, pendingSince }) => (
        <CaptionedText
          caption={t('payments.waitTime', { elapsedTime: formatElapsedTime(now - pendingSince) })}
        >
          {t(`payments.steps.${pendingStep}`, { context: kind })}
        </CaptionedText>
      ),
    },
    {
      accessor: 'id',
      title: t('payments.columns.reference'),
      render: ({ id }) => <Code style={{ userSelect: 'all' }}>{id}</Code>,
    },
    {
      accessor: 'action',
      title: <VisuallyHidden>{t('payments.columns.action')}</VisuallyHidden>,
      textAlign: 'right',
      render: (payment) => <RetryPaymentButton payment={payment} />,
    },
  ];
}
