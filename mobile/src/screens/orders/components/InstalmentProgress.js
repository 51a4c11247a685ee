import { formatUsd } from '@mapire/domain/money';
import { calculateOwedAmount, countPaidInstalments } from '@mapire/domain/orders';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StepProgress } from '../../../components/StepProgress';
import { SummaryRow } from '../../../components/SummaryRow';
import { SPACING } from '../../../constants/theme';

export function InstalmentProgress({ order }) {
  const { t } = useTranslation();
  const { instalmentCount } = order;
  const paidCount = countPaidInstalments(order);
  const owedUsdCents = calculateOwedAmount(order);

  return (
    <View style={styles.progress}>
      <SummaryRow
        isTotal
        label={t(owedUsdCents > 0 ? 'orders.instalments.owed' : 'orders.instalments.allPaid')}
        caption={t('orders.instalments.progress', { paidCount, count: instalmentCount })}
        value={owedUsdCents > 0 && formatUsd(owedUsdCents)}
      />
      <StepProgress stepCount={instalmentCount} completedCount={paidCount} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, padding: SPACING.lg },
});
