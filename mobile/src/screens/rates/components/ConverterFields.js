import { translateFieldError } from '@mapire/domain/errors';
import {
  convertUsdToVes,
  convertVesToUsd,
  formatAmount,
  typedAmountSchema,
} from '@mapire/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { TextField } from '../../../components/TextField';
import { FONTS, MAX_FONT_SCALES, TEXT_STYLES } from '../../../constants/theme';

const CONVERTERS_BY_CURRENCY = { usd: convertUsdToVes, ves: convertVesToUsd };
const COMMON_USD_AMOUNTS = ['1', '5', '10', '20'];
const MAX_TEXT_LENGTH = 18;

/** Returns `{ text }` for the other currency, or `{ issue }` when the entry is not an amount. */
function convertEntry({ currency, text }, usdToVes) {
  if (text === '') return { text };
  const { data: cents, error } = typedAmountSchema.safeParse(text);
  if (error) return { text: '', issue: error.issues[0] };
  const convertedCents = CONVERTERS_BY_CURRENCY[currency](cents, usdToVes);
  return Number.isSafeInteger(convertedCents)
    ? { text: formatAmount(convertedCents) }
    : { text: '', issue: { message: 'amount_too_large' } };
}

/** Two amounts. The user types either, and the other follows. */
export function ConverterFields({ usdToVes }) {
  const { t } = useTranslation();
  const [entry, setEntry] = useState({ currency: 'usd', text: '1' });
  const result = convertEntry(entry, usdToVes);

  return (
    <Card>
      {Object.keys(CONVERTERS_BY_CURRENCY).map((currency) => (
        <TextField
          key={currency}
          label={t(`rates.converter.${currency}.label`)}
          placeholder={formatAmount(0)}
          value={currency === entry.currency ? entry.text : result.text}
          error={currency === entry.currency ? translateFieldError(t, result.issue) : undefined}
          onChangeText={(text) => setEntry({ currency, text })}
          inputMode="decimal"
          selectTextOnFocus
          inputStyle={styles.input}
          maxFontSizeMultiplier={MAX_FONT_SCALES.display}
          maxLength={MAX_TEXT_LENGTH}
          trailing={<Badge tone="primary" label={t(`rates.converter.${currency}.symbol`)} />}
        />
      ))}
      <ChipGroup
        isStretched
        label={t('rates.converter.commonAmounts')}
        options={COMMON_USD_AMOUNTS.map((value) => ({ value, label: `$${value}` }))}
        value={entry.currency === 'usd' ? entry.text : null}
        onChange={(text) => setEntry({ currency: 'usd', text })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.bold, fontSize: TEXT_STYLES.title.fontSize },
});
