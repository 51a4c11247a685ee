import { formatUsd } from '@mapire/domain/money';
import { isInstalmentOverdue, isInstalmentUnpaid } from '@mapire/domain/orders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { defineInstalmentsQuery } from '../../../api/orders';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { describeInstalment } from '../../../components/orders/describeInstalment';
import { PaymentUnavailableBanner } from '../../../components/payment/PaymentUnavailableBanner';
import { QueryContent } from '../../../components/QueryContent';
import { Section } from '../../../components/Section';
import { SkeletonRowGroup } from '../../../components/Skeleton';
import { SIZES } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { InstalmentProgress } from './InstalmentProgress';
import { PayInstalmentSheet } from './PayInstalmentSheet';

const COLLAPSED_ROW_COUNT = 2;

/** Returns the next unpaid instalments, or the last ones when fewer remain. */
function selectCollapsedRows(instalments) {
  const paidCount = instalments.filter((instalment) => !isInstalmentUnpaid(instalment)).length;
  return instalments.slice(0, paidCount + COLLAPSED_ROW_COUNT).slice(-COLLAPSED_ROW_COUNT);
}

export function InstalmentSection({ order, usdToVes, now }) {
  const { t } = useTranslation();
  const instalmentsQuery = useLiveQuery(defineInstalmentsQuery(order.userId, order.id));
  const isNarrowWindow = useIsNarrowWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  const [instalmentToPay, setInstalmentToPay] = useState(null);
  const nextInstalment = instalmentsQuery.data?.find(isInstalmentUnpaid);
  const isOverdue = Boolean(nextInstalment) && isInstalmentOverdue(nextInstalment, now);

  const toggleAction = order.instalmentCount > COLLAPSED_ROW_COUNT && {
    label: isExpanded
      ? t('orders.instalments.showLess')
      : t('orders.instalments.showAll', { instalmentCount: order.instalmentCount }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  const payButton = (
    <Button
      variant={isOverdue ? 'primary' : 'secondary'}
      label={t('orders.instalments.pay')}
      isDisabled={!usdToVes}
      onPress={() => setInstalmentToPay(nextInstalment)}
      style={styles.payButton}
    />
  );
  const nextRowProps = order.pendingPaymentId
    ? { icon: 'hourglass', tone: 'warning', subtitle: t('orders.stages.confirming.title') }
    : { trailing: payButton };

  function renderRow(instalment) {
    const { index, amountUsdCents } = instalment;
    const { icon, ...rowProps } = {
      ...describeInstalment(t, instalment, now),
      ...(instalment === nextInstalment && nextRowProps),
    };
    return (
      <ListRow
        key={index}
        title={t('orders.instalments.rowTitle', { index, amount: formatUsd(amountUsdCents) })}
        icon={isNarrowWindow ? undefined : icon}
        {...rowProps}
      />
    );
  }

  return (
    <Section title={t('orders.instalments.title')} action={toggleAction}>
      {isOverdue && (
        <Banner tone="error" icon="alert-circle-outline" message={t('errors.financing_overdue')} />
      )}
      {nextInstalment && <PaymentUnavailableBanner />}
      <QueryContent query={instalmentsQuery} skeleton={<SkeletonRowGroup count={1} />} isCompact>
        {(instalments) => (
          <RowGroup>
            <InstalmentProgress order={order} />
            {(isExpanded ? instalments : selectCollapsedRows(instalments)).map(renderRow)}
          </RowGroup>
        )}
      </QueryContent>
      <PayInstalmentSheet
        order={order}
        instalment={instalmentToPay}
        usdToVes={usdToVes}
        onClose={() => setInstalmentToPay(null)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  payButton: { minHeight: SIZES.touchTarget },
});
