import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';

/** `discount` comes from `useDiscountCode`. */
export function DiscountCodeField({ discount, totals }) {
  const { t } = useTranslation();
  const applyCode = () => discount.apply(totals.subtotalUsdCents);

  if (discount.appliedCode) {
    return (
      <RowGroup>
        <ListRow
          aria-live="polite"
          leading={<Icon name="pricetag" color="success" />}
          title={discount.appliedCode.code}
          subtitle={t('checkout.code.saving', { amount: formatUsd(totals.discountUsdCents) })}
          trailing={<TextButton label={t('checkout.code.remove')} onPress={discount.remove} />}
        />
      </RowGroup>
    );
  }

  const applyLabel = t(discount.isValidating ? 'checkout.code.validating' : 'checkout.code.apply');
  return (
    <TextField
      label={t('checkout.code.label')}
      labelNote={t('common.optional')}
      placeholder={t('checkout.code.placeholder')}
      value={discount.text}
      onChangeText={discount.changeText}
      onSubmitEditing={discount.hasUnappliedText ? applyCode : undefined}
      error={discount.errorMessage}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={discount.hasUnappliedText && <TextButton label={applyLabel} onPress={applyCode} />}
    />
  );
}
