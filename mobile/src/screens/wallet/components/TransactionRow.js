import { formatRelativeDay, formatWeekdayDate } from '@mapire/domain/formats';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { AmountLines } from '../../../components/wallet/AmountLines';
import { RADII, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useNow } from '../../../hooks/useNow';
import { useOpenDeepLink } from '../../../hooks/useOpenDeepLink';
import { listAmountLines } from '../listAmountLines';

const APPEARANCES_BY_TYPE = {
  cashback: { icon: 'arrow-down', tone: 'success' },
  spend: { icon: 'bag-handle', tone: 'primary' },
  topup: { icon: 'phone-portrait', tone: 'info' },
  bill: { icon: 'receipt', tone: 'warning' },
  refund: { icon: 'return-up-back', tone: 'success' },
};

function getAppearance({ type, amountUsdCents, pointsDelta }) {
  const isPointsOnly = pointsDelta !== 0 && amountUsdCents === 0;
  return isPointsOnly ? { icon: 'star', tone: 'warning' } : APPEARANCES_BY_TYPE[type];
}

function DayHeading({ instant }) {
  const now = useNow();
  const isRecent = getCaracasDate(instant) >= getCaracasDate(now - DAY_MS);
  const text = isRecent ? formatRelativeDay(instant, now) : formatWeekdayDate(instant, now);
  return (
    <AppText variant="label" color="textSecondary" role="heading" style={styles.dayHeading}>
      {text[0].toUpperCase() + text.slice(1)}
    </AppText>
  );
}

/** A transaction that opens its source. The rows of one day join into one card. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  isAmountHidden,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const openDeepLink = useOpenDeepLink();
  const isNarrowWindow = useIsNarrowWindow();
  const { icon, tone } = getAppearance(transaction);
  const lines = isAmountHidden ? [t('wallet.hiddenAmount')] : listAmountLines(t, transaction);
  const isCredit = lines[0].startsWith('+');

  return (
    <View>
      {isFirstOfDay && <DayHeading instant={transaction.createdAt} />}
      <View
        style={[
          styles.frame,
          isFirstOfDay && styles.firstFrame,
          isLastOfDay && styles.lastFrame,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <ListRow
          icon={isNarrowWindow ? undefined : icon}
          tone={tone}
          title={transaction.title}
          subtitle={transaction.subtitle}
          trailing={<AmountLines lines={lines} color={isCredit ? 'success' : 'text'} />}
          onPress={() => openDeepLink(transaction.deepLink)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  frame: { borderWidth: 1, borderTopWidth: 0 },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastFrame: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
