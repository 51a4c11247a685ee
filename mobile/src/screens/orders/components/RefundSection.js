import { listRefundRows } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { SummaryRows } from '../../../components/orders/SummaryRows';
import { Section } from '../../../components/Section';

/** What a cancelled or refunded order gave back. */
export function RefundSection({ order: { refund, pendingPaymentId } }) {
  const { t } = useTranslation();
  const rows = listRefundRows(refund);
  return (
    <>
      {pendingPaymentId && (
        <Banner tone="warning" icon="time-outline" message={t('orders.refund.pendingPayment')} />
      )}
      {rows.length > 0 && (
        <Section title={t('orders.refund.title')}>
          <Card>
            <SummaryRows rows={rows} />
            {refund.cardRefunds.length > 0 && (
              <IconText icon="time-outline">{t('orders.refund.cardDelay')}</IconText>
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
