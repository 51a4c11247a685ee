import { formatRelativeDay, formatWeekdayDate } from '@mapire/domain/formats';
import { DAY_MS, getCaracasDate } from '@mapire/domain/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RADII, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { useNow } from '../../../hooks/useNow';
import { useOpenDeepLink } from '../../../hooks/useOpenDeepLink';
import { listAmountLines } from '../listAmountLines';

const ICONS_BY_TYPE = {
  cashback: { icon: 'arrow-down', tone: 'success' },
  spend: { icon: 'bag-handle', tone: 'primary' },
  topup: { icon: 'phone-portrait', tone: 'info' },
  bill: { icon: 'receipt', tone: 'warning' },
  refund: { icon: 'return-up-back', tone: 'success' },
};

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

function Amounts({ transaction, isHidden }) {
  const { t } = useTranslation();
  const [mainLine, ...otherLines] = isHidden
    ? [t('wallet.hiddenAmount')]
    : listAmountLines(t, transaction);
  return (
    <View style={styles.amounts}>
      <AppText weight="semibold" color={mainLine.startsWith('+') ? 'success' : 'text'} isNumeric>
        {mainLine}
      </AppText>
      {otherLines.map((line) => (
        <AppText key={line} variant="caption" color="textSecondary" isNumeric>
          {line}
        </AppText>
      ))}
    </View>
  );
}

/** A transaction that opens its source. The rows of one day join into one card. */
export const TransactionRow = memo(function TransactionRow({
  transaction,
  isFirstOfDay,
  isLastOfDay,
  isAmountHidden,
}) {
  const colors = useColors();
  const openDeepLink = useOpenDeepLink();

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
          {...ICONS_BY_TYPE[transaction.type]}
          title={transaction.title}
          subtitle={transaction.subtitle}
          trailing={<Amounts transaction={transaction} isHidden={isAmountHidden} />}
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
  amounts: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
});
