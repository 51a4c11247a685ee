import { getRefusal, translateError } from '@mapire/domain/errors';
import { calculateWalletDebit, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card, Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { SummaryRow } from '../../../components/SummaryRow';
import { SPACING } from '../../../constants/theme';

const ICONS_BY_REASON = {
  contract_not_found: 'search-outline',
  biller_unreachable: 'time-outline',
};

function LookupError({ error, billerName }) {
  const { t } = useTranslation();
  const reason = getRefusal(error)?.reason;
  return (
    <EmptyState
      tone="warning"
      icon={ICONS_BY_REASON[reason] ?? 'alert-circle-outline'}
      title={t('bills.lookupFailed', { context: reason, billerName })}
      message={translateError(t, error)}
    />
  );
}

function RefundGuarantee() {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon="shield-checkmark-outline" message={t('bills.guarantee')} />;
}

function AmountDue({ bill: { amountVesCents, holderName }, usdToVes }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View accessible aria-live="polite">
          <AppText color="textSecondary">{t('bills.amountDue')}</AppText>
          <AppText variant="display">{formatVes(amountVesCents)}</AppText>
          {usdToVes && (
            <AppText color="textSecondary">
              {formatUsdReference(calculateWalletDebit(amountVesCents, usdToVes))}
            </AppText>
          )}
        </View>
        <Divider />
        <SummaryRow label={t('bills.holder')} value={holderName} />
      </Card>
      <RefundGuarantee />
    </>
  );
}

/** The outcome of `lookup`, a result of `useBillLookup`. */
export function BillStatus({ lookup: { bill, error, isFetching }, billerName, usdToVes }) {
  const { t } = useTranslation();
  if (isFetching) {
    return (
      <Skeleton>
        <Card>
          <SkeletonBlock width="30%" />
          <SkeletonBlock width="65%" height={SPACING.xxl} />
          <SkeletonBlock width="25%" />
        </Card>
      </Skeleton>
    );
  }
  if (error) return <LookupError error={error} billerName={billerName} />;
  if (!bill) return <RefundGuarantee />;
  if (bill.amountVesCents > 0) return <AmountDue bill={bill} usdToVes={usdToVes} />;
  return (
    <EmptyState
      tone="success"
      icon="checkmark-circle-outline"
      title={t('bills.nothingOwedTitle')}
      message={t('bills.nothingOwedMessage', { holderName: bill.holderName, billerName })}
    />
  );
}
