import { formatShortDate } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { formatDueDate, MAX_INSTALMENT_COUNT } from '@mapire/domain/orders';
import { getCaracasDayStart } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { IconText } from '../../../components/IconText';
import { NextInstalmentCard } from '../../../components/orders/NextInstalmentCard';
import { RADII, SPACING } from '../../../constants/theme';
import { useColor } from '../../../context/ThemeContext';
import { AmountOption } from './AmountOption';

const COUNT_OPTIONS = Array.from({ length: MAX_INSTALMENT_COUNT }, (_, offset) => ({
  value: offset + 1,
  label: String(offset + 1),
}));

function ScheduleTile({ instalment, now }) {
  const { t } = useTranslation();
  const backgroundColor = useColor('surfaceMuted');
  const amount = formatUsd(instalment.amountUsdCents);
  const date = formatDueDate(instalment, now);
  return (
    <View
      accessible
      aria-label={t('checkout.financing.instalment', { index: instalment.index, amount, date })}
      style={[styles.tile, { backgroundColor }]}
    >
      <AppText variant="caption" color="textSecondary">
        {formatShortDate(getCaracasDayStart(instalment.dueDate), now)}
      </AppText>
      <AppText weight="semibold" isNumeric>
        {amount}
      </AppText>
    </View>
  );
}

export function FinancingFields({ checkout: { cart, choices, quote, updateChoices } }) {
  const { t } = useTranslation();
  const { refusalReason, errorReason, minUsdCents } = quote.downPayment;
  const minDownPayment = formatUsd(minUsdCents);

  if (!cart.products.some(({ financingEligible }) => financingEligible)) return null;
  if (refusalReason) {
    return (
      <>
        <IconText icon="information-circle-outline">{t(`errors.${refusalReason}`)}</IconText>
        {refusalReason === 'financing_overdue' && <NextInstalmentCard />}
      </>
    );
  }

  return (
    <RowGroup>
      <AmountOption
        title={t('checkout.financing.title')}
        subtitle={t('checkout.financing.hint', { minDownPayment })}
        label={t('checkout.financing.downPayment')}
        inputMode="decimal"
        amount={quote.downPayment}
        error={errorReason && t(`errors.${errorReason}`, { minDownPayment })}
        onChange={(downPayment) => updateChoices({ downPayment })}
      >
        <View>
          <AppText aria-hidden>{t('checkout.financing.count')}</AppText>
          <ChipGroup
            isStretched
            label={t('checkout.financing.count')}
            options={COUNT_OPTIONS}
            value={choices.instalmentCount}
            onChange={(instalmentCount) => updateChoices({ instalmentCount })}
          />
        </View>
        <View style={styles.schedule}>
          {quote.schedule.map((instalment) => (
            <ScheduleTile key={instalment.index} instalment={instalment} now={cart.now} />
          ))}
        </View>
        <AppText variant="caption" color="textSecondary">
          {t('checkout.financing.rateNote')}
        </AppText>
      </AmountOption>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  schedule: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
});
